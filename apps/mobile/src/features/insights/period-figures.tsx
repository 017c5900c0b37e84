import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { formatMoney, formatPercent } from "@/ui/format";
import { Column, Split } from "@/ui/layout";
import { Row } from "@/ui/row";
import { Stat } from "@/ui/stat";
import { Table, type TableColumn } from "@/ui/table";
import type { Period } from "./insights";

export function useWholeMoney(): (money: number | null) => string {
  const { currency } = useStore();
  return (money) => formatMoney(money, currency, { whole: true });
}

function isPartial({
  leftoverCost,
  moneyLost,
}: Pick<Period, "leftoverCost" | "moneyLost">): boolean {
  return leftoverCost === null && moneyLost !== null;
}

/** A loss whose leftovers are unknown is a lower bound. */
export function useLostColumn(): TableColumn<Pick<Period, "leftoverCost" | "moneyLost">> {
  const money = useWholeMoney();
  return { title: "Lost", cell: (row) => (isPartial(row) ? "≥" : "") + money(row.moneyLost) };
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
          note={isPartial(period) ? "missed sales alone" : "leftovers and missed sales"}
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
  const lost = useLostColumn();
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
        lost,
      ]}
    />
  );
}
