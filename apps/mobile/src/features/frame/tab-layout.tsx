import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/ui/icon";
import { InTabsContext } from "@/ui/page";
import { Tap } from "@/ui/tap";
import { Text } from "@/ui/text";
import { space, useColors, useIsLaptop } from "@/ui/theme";
import { TABS } from "./tabs";

export function TabLayout(): ReactNode {
  const isLaptop = useIsLaptop();
  return (
    <InTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => !isLaptop && <TabBar current={state.routes[state.index]?.name} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}

function TabBar({ current }: { current: string | undefined }): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={{ flexDirection: "row", paddingBottom: bottom, backgroundColor: colors.kraft }}
    >
      {TABS.map(({ name, href, label, icon }) => {
        const selected = name === current;
        const tone = selected ? "accent" : "muted";
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => router.navigate(href)}
            style={{
              flex: 1,
              minHeight: 60,
              alignItems: "center",
              gap: space.xs,
              borderTopWidth: 3,
              borderColor: selected ? colors.accent : colors.kraft,
            }}
          >
            <Icon glyph={icon} tone={tone} size={22} />
            <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
