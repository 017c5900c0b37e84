import AlarmClockCheck from "lucide-react-native/icons/alarm-clock-check";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import DoorOpen from "lucide-react-native/icons/door-open";
import type { ReactNode } from "react";
import { formatHours } from "@/ui/format";
import { type Glyph, Icon } from "@/ui/icon";
import { Column, Inline } from "@/ui/layout";
import { Text } from "@/ui/text";
import type { Sheet } from "./sheets";

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Inline align="flex-start">
      <Icon glyph={icon} tone="muted" size={18} />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Inline>
  );
}

/** When the sheet was ready, the day's hours and its weather: those that are known. */
export function DayFacts({ sheet: { readyAt, hours, weather } }: { sheet: Sheet }): ReactNode {
  return (
    <Column gap="xs">
      {readyAt && <Fact icon={AlarmClockCheck} text={`Ready ${readyAt}`} />}
      {hours && <Fact icon={DoorOpen} text={`Open ${formatHours(hours)}`} />}
      {weather && <Fact icon={CloudSun} text={weather} />}
    </Column>
  );
}
