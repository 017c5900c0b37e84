import { type Href, router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Column, Inline } from "./layout";
import { Rule } from "./rule";
import { Tap, type TapProps } from "./tap";
import { Text } from "./text";
import { space, type Tone, useSize } from "./theme";

export interface RowProps {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  tone?: Tone;
  /** Before the title, in place of an icon. */
  leading?: ReactNode;
  /** At the right. Text is set as a figure. */
  value?: ReactNode;
  /** A control of its own, beside the part that is pressed. */
  action?: ReactNode;
  /** Opens this screen, and shows a chevron. */
  href?: Href;
  onPress?: () => unknown;
  /** What a screen reader says. For voice control, it must contain the row's texts in order. */
  spokenLabel?: string;
  /** For a row that is a switch, a checkbox or a radio button. */
  state?: Pick<TapProps, "role" | "aria-checked" | "disabled" | "legible">;
}

export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, tone, leading, value, action, href, spokenLabel } = props;
  const { target } = useSize();
  const onPress = href ? () => router.push(href) : props.onPress;
  const content = (
    <Inline gap="md" style={{ minHeight: target + space.xs, paddingVertical: space.sm }}>
      {icon ? <Icon glyph={icon} tone={tone ?? "muted"} /> : leading}
      <Column gap="none" grow>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {typeof value === "string" || typeof value === "number" ? (
        <Text variant="figure" align="right" style={{ maxWidth: "55%" }}>
          {value}
        </Text>
      ) : (
        value
      )}
      {href && <Icon glyph={ChevronRight} tone="muted" size={18} />}
    </Inline>
  );
  return (
    <View>
      <Inline>
        {onPress ? (
          <Tap {...props.state} aria-label={spokenLabel} onPress={onPress} style={{ flex: 1 }}>
            {content}
          </Tap>
        ) : (
          <View style={{ flex: 1 }}>{content}</View>
        )}
        {action}
      </Inline>
      <Rule />
    </View>
  );
}
