import { WEEKDAYS } from "@daybake/core/days";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "@/features/stores/use-store";
import { formatDay, formatWeekday } from "@/ui/format";
import { Icon } from "@/ui/icon";
import { Column, Inline } from "@/ui/layout";
import { Rule } from "@/ui/rule";
import { Tap } from "@/ui/tap";
import { Text } from "@/ui/text";
import { space, useColors } from "@/ui/theme";
import type { CalendarDay } from "./calendar";
import { happeningsOn, MARKERS } from "./markers";

/** `days` start on a Monday. `month` is `YYYY-MM`. */
export function MonthGrid({ days, month }: { days: CalendarDay[]; month: string }): ReactNode {
  const weeks = Array.from({ length: days.length / 7 }, (_, week) =>
    days.slice(7 * week, 7 * week + 7),
  );
  return (
    <Column gap="none">
      <Inline gap="none" style={{ paddingBottom: space.sm }}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" tone="muted" align="center" style={{ flex: 1 }}>
            {formatWeekday(weekday, "short")}
          </Text>
        ))}
      </Inline>
      <Rule solid />
      {weeks
        .filter((week) => week.some(({ date }) => date.startsWith(month)))
        .map((week) => (
          <View key={week[0]?.date}>
            <Inline gap="none" align="stretch">
              {week.map((day) => (
                <View key={day.date} style={{ flex: 1 }}>
                  {day.date.startsWith(month) && <Cell day={day} />}
                </View>
              ))}
            </Inline>
            <Rule />
          </View>
        ))}
      <Inline wrap gap="md" style={{ paddingTop: space.md }}>
        {Object.entries(MARKERS).map(([name, glyph]) => (
          <Inline key={name} gap="xs">
            <Icon glyph={glyph} size={14} />
            <Text variant="caption" tone="muted">
              {name}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Column>
  );
}

function Cell({ day }: { day: CalendarDay }): ReactNode {
  const isToday = day.date === useStore().today;
  const { accent } = useColors();
  const markers = [
    ...new Set([
      ...(day.open ? [] : ["Closed" as const]),
      ...happeningsOn(day).map(({ marker }) => marker),
    ]),
  ];
  return (
    <Tap
      aria-label={[formatDay(day.date, "long"), ...markers].join(", ")}
      onPress={() => router.push(`/days/${day.date}`)}
      style={{ minHeight: 56, borderWidth: 2, borderColor: isToday ? accent : "transparent" }}
    >
      <Text variant="figure" align="center" tone={isToday ? "accent" : "ink"}>
        {Number(day.date.slice(8))}
      </Text>
      <Inline gap="none" justify="center" wrap style={{ minHeight: 16 }}>
        {markers.map((marker) => (
          <Icon key={marker} glyph={MARKERS[marker]} size={14} />
        ))}
      </Inline>
    </Tap>
  );
}
