import { type Href, router, usePathname } from "expo-router";
import { type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/ui/icon";
import { Column, Inline } from "@/ui/layout";
import { Logo } from "@/ui/logo";
import { Tap } from "@/ui/tap";
import { Text } from "@/ui/text";
import { space, useColors } from "@/ui/theme";
import { TABS } from "./tabs";

/** The tabs on a laptop. It stays beside pushed screens, marking the tab that they came from. */
export function Sidebar(): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const [current, setCurrent] = useState<string>();
  const onTab = TABS.some(({ href }) => href === pathname);
  if (onTab && current !== pathname) setCurrent(pathname);
  const open = (href: Href): void => (onTab ? router.navigate(href) : router.dismissTo(href));

  return (
    <Column gap="sm" style={{ width: 220, paddingTop: top, backgroundColor: colors.kraft }}>
      <Inline style={{ height: 84, paddingHorizontal: space.xl }}>
        <Logo size={32} />
        <Text variant="heading">Daybake</Text>
      </Inline>
      <Column gap="none" role="tablist" aria-orientation="vertical">
        {TABS.map(({ href, label, icon }) => {
          const selected = href === current;
          const tone = selected ? "accent" : "ink";
          return (
            <Tap
              key={href}
              role="tab"
              aria-selected={selected}
              filled={selected}
              onPress={() => open(href)}
              style={[
                { paddingHorizontal: space.xl + space.xs },
                selected && { backgroundColor: colors.paper },
              ]}
            >
              <Inline gap="md">
                <Icon glyph={icon} tone={tone} />
                <Text variant={selected ? "strong" : "body"} tone={tone}>
                  {label}
                </Text>
              </Inline>
            </Tap>
          );
        })}
      </Column>
    </Column>
  );
}
