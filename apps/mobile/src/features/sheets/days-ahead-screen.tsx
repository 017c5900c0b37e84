import { addDays } from "@daybake/core/days";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Badge } from "@/ui/badge";
import { formatCount, formatDay, formatHours, formatNumber } from "@/ui/format";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Table } from "@/ui/table";
import { useIsLaptop } from "@/ui/theme";
import { type Sheet, type SheetLine, useDaysAhead } from "./sheets";

function linesOf(sheet: Sheet): SheetLine[] {
  return sheet.sections.flatMap((section) => section.lines);
}

function DayRow({ sheet }: { sheet: Sheet }): ReactNode {
  const { date, status, hours, progress } = sheet;
  const isTomorrow = date === addDays(useStore().today, 1);
  const title = isTomorrow ? `Tomorrow, ${formatDay(date)}` : formatDay(date, "long");
  if (status === "closed")
    return <Row title={title} tone="muted" value={<Badge label="Closed" />} />;
  const ordered = linesOf(sheet).filter((line) => line.kind === "order").length;
  const notes = [hours && formatHours(hours), ordered > 0 && `${formatNumber(ordered)} for orders`];
  return (
    <Row
      title={title}
      detail={notes.filter(Boolean).join(" · ")}
      value={formatCount(progress.total, "item")}
      href={`/sheets/${date}`}
    />
  );
}

/** Each product across the week, orders included: what doughs and supplies are planned from. */
function Week({ days }: { days: Sheet[] }): ReactNode {
  const entries = days.flatMap(({ date, sections }) =>
    sections.flatMap(({ name: section, lines }) =>
      lines.map((line) => ({ ...line, date, section })),
    ),
  );
  const sections = new Map<string, Map<string, typeof entries>>();
  for (const entry of entries) {
    const products = sections.get(entry.section) ?? new Map<string, typeof entries>();
    products.set(entry.name, [...(products.get(entry.name) ?? []), entry]);
    sections.set(entry.section, products);
  }
  const sum = (lines: SheetLine[]): string => {
    return lines.length > 0
      ? formatNumber(lines.reduce((all, line) => all + line.quantity, 0))
      : "";
  };

  return [...sections].map(([section, products]) => (
    <Section key={section} title={section}>
      <Table
        label={section}
        items={[...products]}
        keyOf={([name]) => name}
        columns={[
          { title: "Item", width: 4, cell: ([name]) => name },
          ...days.map(({ date }) => ({
            title: formatDay(date, "shortWeekday"),
            cell: ([, lines]: [string, typeof entries]) =>
              sum(lines.filter((line) => line.date === date)),
          })),
          { title: "Week", width: 1.5, cell: ([, lines]) => sum(lines) },
        ]}
      />
    </Section>
  ));
}

export function DaysAheadScreen(): ReactNode {
  const query = useDaysAhead();
  const isLaptop = useIsLaptop();
  return (
    <Screen title="The days ahead" subtitle={useStore().name} query={query}>
      <QueryView query={query}>
        {({ days }) => (
          <>
            <Section
              title="Drafts"
              note="A draft follows sales, hints and orders until its morning. Quantities set by hand stay."
            >
              {days.map((sheet) => (
                <DayRow key={sheet.date} sheet={sheet} />
              ))}
            </Section>
            {isLaptop && <Week days={days} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
