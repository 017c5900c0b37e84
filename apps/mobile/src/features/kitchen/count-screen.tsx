import { router, useLocalSearchParams } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatDay } from "@/ui/format";
import { goBack } from "@/ui/go-back";
import { Column, Inline } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { toast } from "@/ui/toast";
import { type CountLine, countLines, exceeded, useEnteredCounts } from "./count-lines";
import { CountRow } from "./count-row";
import { SectionList, useIsNarrow } from "./section-list";
import { SyncStatus } from "./sync-status";
import { useKitchen, useLastWorkDay, useWorkDay, type WorkDay } from "./use-kitchen";

/** Its address names the day, so a count stays with its day when the tablet moves to the next. */
export function CountScreen(): ReactNode {
  const { today } = useKitchen();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const named = useWorkDay(date < today ? date : today);
  const current = useWorkDay(today);
  const day = named ?? current;
  return day && <DayCount key={day.date} day={day} />;
}

function guidance(day: WorkDay, lines: CountLine[]): string {
  if (lines.every((line) => line.saved)) return "This day is counted. You can still correct it.";
  if (lines.every((line) => line.shelf.sold === null)) {
    return "Enter what is left. Leave 0 where nothing is.";
  }
  const until = day.salesUntil ? ` up to ${day.salesUntil}` : "";
  return `Filled in from the till's sales${until}. Correct what differs from the shelf.`;
}

function DayCount({ day }: { day: WorkDay }): ReactNode {
  const { view, query, queue } = useKitchen();
  const [entered, setEntered] = useEnteredCounts(day.date);
  const Bar = useIsNarrow() ? Column : Inline;
  const lines = countLines(day, view.products);

  const last = useLastWorkDay();
  const earlier = last && last.date < day.date && last.lines.length > 0 ? last.date : undefined;

  async function save(): Promise<void> {
    const doubted = lines.filter(
      ({ id, shelf }) => entered[id] && exceeded(shelf, entered[id]) !== null,
    );
    const question = {
      title: "More left than was made?",
      message: `Check the count of ${doubted.map(({ name }) => name).join(", ")}.`,
      action: "Save as it is",
      cancel: "Check",
    };
    if (doubted.length > 0 && !(await confirm(question))) return;
    day.record(
      ...lines.flatMap(({ id: productId, count, saved }) => {
        const typed = entered[productId];
        if (saved && !typed) return [];
        return { type: "count" as const, productId, ...(typed ?? count), prefilled: !typed };
      }),
    );
    setEntered({});
    toast.done("Count saved");
    goBack("/kitchen");
  }

  return (
    <Screen
      title="Closing count"
      subtitle={formatDay(day.date, "long")}
      back="/kitchen"
      width="wide"
      scroll={false}
      query={query}
      footer={
        lines.length > 0 && (
          <Bar gap="sm" justify="space-between">
            <SyncStatus queue={queue} />
            <Button label="Save count" onPress={save} />
          </Bar>
        )
      }
    >
      <SectionList
        items={lines}
        keyOf={(line) => line.id}
        header={lines.length > 0 && <Notice message={guidance(day, lines)} />}
        footer={
          earlier && (
            <Button
              label={`Open ${formatDay(earlier, "weekday")}'s count`}
              variant="quiet"
              onPress={() => router.setParams({ date: earlier })}
            />
          )
        }
        empty={
          <Empty
            icon={ClipboardCheck}
            title="Nothing to count."
            message="Nothing was on the sheet or kept from before."
          />
        }
        renderItem={(line) => (
          <CountRow
            line={line}
            count={entered[line.id] ?? line.count}
            onChange={(count) => setEntered({ ...entered, [line.id]: count })}
          />
        )}
      />
    </Screen>
  );
}
