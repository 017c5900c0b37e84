import { weekOf } from "@daybake/core/days";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDayParam } from "@/features/calendar/use-day-param";
import { PlusGate } from "@/features/stores/plus-gate";
import { formatDay, formatDayRange, formatNumber } from "@/ui/format";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Table } from "@/ui/table";
import { useWeek } from "./insights";
import { PeriodFigures, PeriodTable, useLostColumn } from "./period-figures";

export function WeekScreen(): ReactNode {
  return (
    <PlusGate title="Insights">
      <Week />
    </PlusGate>
  );
}

function Week(): ReactNode {
  const date = useDayParam();
  const query = useWeek(date);
  const lost = useLostColumn();
  return (
    <Screen title={formatDayRange(weekOf(date))} back="/insights" query={query}>
      <QueryView query={query}>
        {(week) => (
          <>
            <PeriodFigures period={week} />
            <Section title="By day">
              <PeriodTable
                title="Day"
                periods={week.days}
                nameOf={({ from }) => formatDay(from)}
                onPress={({ from }) => router.push(`/days/${from}`)}
              />
            </Section>
            <Section title="By item">
              <Table
                label="Figures by item"
                items={week.items}
                keyOf={({ name }) => name}
                columns={[
                  { title: "Item", cell: ({ name }) => name, width: 2 },
                  { title: "Thrown away", cell: ({ discarded }) => formatNumber(discarded) },
                  { title: "Days sold out", cell: ({ sellOuts }) => formatNumber(sellOuts) },
                  lost,
                ]}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
