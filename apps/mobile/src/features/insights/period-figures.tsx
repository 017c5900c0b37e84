import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { formatMoney, formatPercent } from "@/ui/format";
import { Column, Split } from "@/ui/layout";
import { Row } from "@/ui/row";
import { Stat } from "@/ui/stat";
import { Table } from "@/ui/table";
import type { Period } from "./insights";

export function useWholeMoney(): (money: number | null) => string {
  const { currency } = useStore();
  return (money) => formatMoney(money, currency, { whole: true });
}

export function PeriodFigures({ period }: { period: Period }): ReactNode {
  const money = useWholeMoney();
  const known = period.estimated ? "of sales, estimated" : "of sales";
  return (
    <Column>
      <Split always>
        <Stat
          large
          label="Waste"
          value={formatPercent(period.wastePercent)}
          note={period.wastePercent === null ? "Needs a sheet or a closing count" : known}
        />
        <Stat
          large
          label="Left on the table"
          value={money(period.moneyLost)}
          note="leftovers and missed sales"
        />
      </Split>
      <Column gap="none">
        <Row title="Sales" value={money(period.sales)} />
        <Row title="Leftovers, at cost" value={money(period.leftoverCost)} />
        <Row title="Missed sales, estimated" value={money(period.missedSales)} />
      </Column>
    </Column>
  );
}

interface PeriodTableProps {
  title: string;
  periods: Period[];
  nameOf: (period: Period) => string;
  onPress: (period: Period) => void;
}

/** A tilde marks an estimate. */
export function PeriodTable({ title, periods, nameOf, onPress }: PeriodTableProps): ReactNode {
  const money = useWholeMoney();
  return (
    <Table
      label={`Figures by ${title.toLowerCase()}`}
      items={periods}
      keyOf={({ from }) => from}
      onPress={onPress}
      columns={[
        { title, cell: nameOf, width: 1.2 },
        { title: "Sales", cell: ({ sales }) => money(sales) },
        {
          title: "Waste",
          cell: ({ estimated, wastePercent }) =>
            (estimated ? "~" : "") + formatPercent(wastePercent),
        },
        { title: "Lost", cell: ({ moneyLost }) => money(moneyLost) },
      ]}
    />
  );
}
