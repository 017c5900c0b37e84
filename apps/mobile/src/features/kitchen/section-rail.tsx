import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Inline } from "@/ui/layout";
import { Tap } from "@/ui/tap";
import { Text } from "@/ui/text";
import { RADIUS, space, useColors } from "@/ui/theme";

interface SectionRailProps {
  /** A `section` of null stands for the whole sheet. */
  choices: { section: string | null; progress: string }[];
  chosen: string | null;
  onChoose: (section: string | null) => void;
}

/** Beside the sheet on a wide screen, so that each bench can keep to its own section. */
export function SectionRail({ choices, chosen, onChoose }: SectionRailProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Section"
      style={{ flexGrow: 0, width: 256 }}
      contentContainerStyle={{ paddingLeft: space.xxl, paddingVertical: space.xl + space.xs }}
    >
      {choices.map(({ section, progress }) => {
        const on = section === chosen;
        return (
          <Tap
            key={section ?? ""}
            role="radio"
            aria-checked={on}
            filled={on}
            onPress={() => onChoose(section)}
            style={{
              padding: space.md,
              borderRadius: RADIUS,
              backgroundColor: on ? colors.kraft : undefined,
            }}
          >
            <Inline justify="space-between">
              <Text variant={on ? "strong" : "body"}>{section ?? "Everything"}</Text>
              <Text variant="label" tone={on ? "accent" : "muted"} style={{ flexShrink: 0 }}>
                {progress}
              </Text>
            </Inline>
          </Tap>
        );
      })}
    </ScrollView>
  );
}
