import { addDays, weekOf } from "@daybake/core/days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useStore } from "@/features/stores/use-store";
import { IconButton } from "@/ui/button";
import { formatDay } from "@/ui/format";
import { Column, Inline, Split } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { useWeeks } from "./calendar";
import { ClosedCheckBanner } from "./closed-check-banner";
import { DayActions } from "./day-actions";
import { describeHours, MARKERS, startingOn } from "./markers";
import { MonthGrid } from "./month-grid";

export function CalendarScreen(): ReactNode {
  const { today, name } = useStore();
  const [month, setMonth] = useState(today.slice(0, 7));
  const first = `${month}-01`;
  const query = useWeeks(weekOf(first).from);
  const move = (days: number): void => setMonth(addDays(first, days).slice(0, 7));
  return (
    <Screen title="Calendar" subtitle={name} query={query} width="wide">
      <ClosedCheckBanner />
      <Split>
        <Column>
          <Inline justify="space-between">
            <IconButton label="Previous month" icon={ChevronLeft} onPress={() => move(-1)} />
            <Text variant="heading" level={2}>
              {formatDay(first, "month")}
            </Text>
            <IconButton label="Next month" icon={ChevronRight} onPress={() => move(31)} />
          </Inline>
          <QueryView query={query}>
            {({ days }) => <MonthGrid days={days} month={month} />}
          </QueryView>
        </Column>
        <Column gap="xl">
          <ComingUp />
          <DayActions day={{ date: today }} />
        </Column>
      </Split>
    </Screen>
  );
}

function ComingUp(): ReactNode {
  const days = useWeeks(useStore().today).data?.days ?? [];
  const [today] = days;
  if (!today) return null;
  return (
    <Section title="Coming up">
      <Row title="Today" value={describeHours(today)} href={`/days/${today.date}`} />
      {days.flatMap((day, at) =>
        startingOn(day, days[at - 1]).map(({ marker, title }, index) => (
          <Row
            key={`${day.date} ${index}`}
            icon={MARKERS[marker]}
            title={title}
            value={formatDay(day.date)}
            href={`/days/${day.date}`}
          />
        )),
      )}
    </Section>
  );
}
