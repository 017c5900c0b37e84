import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { messageOf } from "@/platform/failure";
import { Button } from "./button";
import { type Glyph, Icon } from "./icon";
import { Column, Inline } from "./layout";
import { Rule } from "./rule";
import { Text } from "./text";
import { space, useColors } from "./theme";

interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" style={{ paddingVertical: space.xxl }}>
      <View
        style={{
          padding: space.lg,
          marginBottom: space.sm,
          borderWidth: 1.5,
          borderStyle: "dashed",
          borderColor: colors.edge,
          transform: [{ rotate: "-4deg" }],
        }}
      >
        <Icon glyph={icon} size={32} tone="accent" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="muted" align="center" style={{ maxWidth: 400 }}>
          {message}
        </Text>
      )}
      {children && (
        <Column gap="sm" style={{ paddingTop: space.sm }}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const BLANK_LINES = ["55%", "40%", "62%", "35%", "48%"] as const;

/** A docket that is not printed yet. */
export function Loading(): ReactNode {
  const blank = { height: 16, backgroundColor: useColors().wash };
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {BLANK_LINES.map((width) => (
        <View key={width}>
          <Inline justify="space-between" style={{ height: 52 }}>
            <View style={[blank, { width }]} />
            <View style={[blank, { width: 40 }]} />
          </Inline>
          <Rule />
        </View>
      ))}
    </View>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  return (
    <Empty icon={CircleAlert} title={messageOf(error)}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </Empty>
  );
}
