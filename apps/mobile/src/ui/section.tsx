import type { ReactNode } from "react";
import { View } from "react-native";
import { Column, Inline } from "./layout";
import { Rule } from "./rule";
import { Text } from "./text";
import { space } from "./theme";

interface SectionHeaderProps {
  title: string;
  /** At the right of the title: a count such as "3/8", or a quiet button. */
  aside?: ReactNode;
}

/** On its own, for a list that recycles its rows. */
export function SectionHeader({ title, aside }: SectionHeaderProps): ReactNode {
  return (
    <View>
      <Inline justify="space-between" align="baseline">
        <Text variant="label" level={2} style={{ paddingBottom: space.sm }}>
          {title}
        </Text>
        {typeof aside === "string" ? (
          <Text variant="label" tone="muted" align="right">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </Inline>
      <Rule solid />
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  /** Small print under it. */
  note?: string;
  /** For fields, figures and prose, which need air. Rows bring their own. */
  spaced?: boolean;
}

export function Section({ title, aside, note, spaced, children }: SectionProps): ReactNode {
  return (
    <Column gap={spaced ? "lg" : "none"}>
      <SectionHeader title={title} aside={aside} />
      {children}
      {note && (
        <Text variant="caption" tone="muted" style={!spaced && { paddingTop: space.sm }}>
          {note}
        </Text>
      )}
    </Column>
  );
}
