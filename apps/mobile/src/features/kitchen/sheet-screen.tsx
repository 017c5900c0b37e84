import { progressOf } from "@daybake/core/sheets";
import { router, useIsFocused } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import DoorClosed from "lucide-react-native/icons/door-closed";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { loadNewerBuild } from "@/platform/offline-shell";
import { useSignal } from "@/platform/signal";
import { Button, IconButton } from "@/ui/button";
import { formatDay } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { useIsLaptop } from "@/ui/theme";
import { BakeDialog } from "./bake-dialog";
import type { Line } from "./kitchen-view";
import { keyOfLine } from "./line-face";
import { isChecked, LineRow } from "./line-row";
import { bySection, SectionList, useIsNarrow } from "./section-list";
import { SectionRail } from "./section-rail";
import { SheetFooter } from "./sheet-footer";
import { RefusedChanges } from "./sync-status";
import { TabletDialog } from "./tablet-dialog";
import { useKitchen, useLastWorkDay, useWorkDay, type WorkDay } from "./use-kitchen";

export function SheetScreen(): ReactNode {
  const { today } = useKitchen();
  const day = useWorkDay(today);
  // A reload disturbs nobody as the day turns, or on coming back to the sheet after that.
  const [openedOn] = useState(today);
  const stale = useIsFocused() && today !== openedOn;
  useEffect(() => {
    if (stale) void loadNewerBuild();
  }, [stale, today]);
  return day && <DaySheet key={today} day={day} />;
}

/** A crew that counts is offered the count that it missed, as after a very late close. */
function useMissedCount(day: WorkDay): WorkDay | undefined {
  const last = useLastWorkDay();
  const begun = day.lines.some((line) => isChecked(day, line));
  const worked = last?.lines.some((line) => isChecked(last, line));
  const counted = last?.lines.some((line) => last.recordOf(line.productId).count);
  return worked && !counted && !begun ? last : undefined;
}

function DaySheet({ day }: { day: WorkDay }): ReactNode {
  const { view, query, queue } = useKitchen();
  const [chosen, setChosen] = useState<string | null>(null);
  const [editing, setEditing] = useState<Line | null>(null);
  const [managing, setManaging] = useState(false);
  const missed = useMissedCount(day);
  const refused = useSignal(queue.entries).some((entry) => entry.refusal !== undefined);

  const narrow = useIsNarrow();
  const sections = bySection(day.lines);
  const railed = useIsLaptop() && sections.size > 1;
  const section = railed && chosen !== null && sections.has(chosen) ? chosen : null;
  const doneOf = (lines: Line[]): string => {
    const { done, total } = progressOf(
      lines.map((line) => ({ ...line, checked: isChecked(day, line) })),
    );
    return `${done}/${total}`;
  };
  const progress = day.lines.length > 0 ? `${doneOf(day.lines)} done` : "";
  const isDraft = day.status === "draft" && day.lines.length > 0;

  const notices = (refused || isDraft) && (
    <>
      <RefusedChanges queue={queue} />
      {isDraft && (
        <Notice
          kind="warn"
          title="This is the draft"
          message="The final sheet takes its place as soon as it arrives. Check-offs are kept."
        />
      )}
    </>
  );

  return (
    <Screen
      title={formatDay(day.date, narrow ? "medium" : "long")}
      subtitle={[narrow ? "" : view.storeName, progress].filter(Boolean).join(" · ")}
      back={false}
      width="wide"
      scroll={false}
      query={query}
      actions={<IconButton label="This tablet" icon={Settings} onPress={() => setManaging(true)} />}
      footer={
        <>
          {missed && (
            <Button
              label={`${formatDay(missed.date, "weekday")} wasn't counted. Count it now`}
              variant="quiet"
              onPress={() => router.push(`/kitchen/count?date=${missed.date}`)}
            />
          )}
          <SheetFooter day={day} />
        </>
      }
    >
      <View
        style={{
          flex: 1,
          flexDirection: "row",
          alignSelf: "center",
          width: "100%",
          maxWidth: 1184,
        }}
      >
        {railed && (
          <SectionRail
            chosen={section}
            onChoose={setChosen}
            choices={[
              { section: null, progress: doneOf(day.lines) },
              ...[...sections].map(([name, lines]) => ({
                section: name,
                progress: doneOf(lines),
              })),
            ]}
          />
        )}
        <View style={{ flex: 1 }}>
          <SectionList
            key={section}
            items={day.lines.filter((line) => section === null || line.section === section)}
            keyOf={keyOfLine}
            aside={doneOf}
            header={notices}
            empty={<NoSheet closed={day.status === "closed"} />}
            renderItem={(line) => <LineRow day={day} line={line} onEdit={() => setEditing(line)} />}
          />
        </View>
      </View>
      {editing && <BakeDialog day={day} line={editing} onClose={() => setEditing(null)} />}
      {managing && <TabletDialog onClose={() => setManaging(false)} />}
    </Screen>
  );
}

function NoSheet({ closed }: { closed: boolean }): ReactNode {
  if (closed) {
    return (
      <Empty icon={DoorClosed} title="Closed today." message="Open Tomorrow for the next draft." />
    );
  }
  return (
    <Empty
      icon={Clock}
      title="Today's sheet isn't ready yet."
      message="It will appear here by itself."
    />
  );
}
