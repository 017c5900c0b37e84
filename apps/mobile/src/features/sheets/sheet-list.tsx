import { progressOf } from "@daybake/core/sheets";
import type { ReactNode } from "react";
import { View } from "react-native";
import { List } from "@/ui/list";
import { SectionHeader } from "@/ui/section";
import { space } from "@/ui/theme";
import { LineRow } from "./line-row";
import type { Sheet, SheetLine } from "./sheets";

type Entry = { key: string } & ({ line: SheetLine } | { title: string; count?: string });

interface SheetListProps {
  sheet: Sheet;
  /** Leaves out what is checked off. */
  remainingOnly?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

function sectionOf(heading: Entry, lines: SheetLine[]): Entry[] {
  if (lines.length === 0) return [];
  return [heading, ...lines.map((line) => ({ key: `${line.productId} ${line.kind}`, line }))];
}

/** Items with nothing to make wait at the end, where their quantity can still be raised. */
function entriesOf({ sections, status }: Sheet, remainingOnly = false): Entry[] {
  const isIdle = (line: SheetLine): boolean => line.quantity === 0 && !line.changed;
  const isDone = (line: SheetLine): boolean => line.checked || line.quantity === 0;
  const work = sections.flatMap(({ name, lines }) => {
    const { done, total } = progressOf(lines);
    const count = status === "ready" ? `${done} of ${total}` : undefined;
    const shown = lines.filter((line) => !(remainingOnly ? isDone(line) : isIdle(line)));
    return sectionOf({ key: `section ${name}`, title: name, count }, shown);
  });
  const idle = remainingOnly ? [] : sections.flatMap(({ lines }) => lines.filter(isIdle));
  return [...work, ...sectionOf({ key: "idle", title: "None to make" }, idle)];
}

export function SheetList({ sheet, remainingOnly, ...around }: SheetListProps): ReactNode {
  return (
    <List
      {...around}
      data={entriesOf(sheet, remainingOnly)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => ("line" in entry ? "line" : "heading")}
      renderItem={({ item, index }) =>
        "line" in item ? (
          <LineRow line={item.line} date={sheet.date} ready={sheet.status === "ready"} />
        ) : (
          <View style={{ paddingTop: index > 0 || around.header ? space.xl : space.lg }}>
            <SectionHeader title={item.title} aside={item.count} />
          </View>
        )
      }
    />
  );
}
