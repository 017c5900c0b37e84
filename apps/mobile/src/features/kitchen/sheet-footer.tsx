import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Sunrise from "lucide-react-native/icons/sunrise";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/ui/button";
import { Column, Inline } from "@/ui/layout";
import { notesOf } from "./notes";
import { useIsNarrow } from "./section-list";
import { SyncStatus } from "./sync-status";
import { useKitchen, type WorkDay } from "./use-kitchen";

export function SheetFooter({ day }: { day: WorkDay }): ReactNode {
  const { queue, view } = useKitchen();
  const narrow = useIsNarrow();
  const notes = notesOf(day, view.tabletName).length;
  const Bar = narrow ? Column : Inline;
  const Side = narrow ? IconButton : SecondaryButton;
  return (
    <Bar gap="sm" justify="space-between">
      <SyncStatus queue={queue} />
      <Inline gap={narrow ? "xs" : "md"} justify="space-between">
        <Side
          label={notes > 0 ? `Notes (${notes})` : "Notes"}
          icon={NotebookPen}
          onPress={() => router.push("/kitchen/note")}
        />
        <Side label="Tomorrow" icon={Sunrise} onPress={() => router.push("/kitchen/tomorrow")} />
        <View style={{ flexShrink: 1 }}>
          <Button
            label="Closing count"
            icon={narrow ? undefined : ClipboardCheck}
            onPress={() => router.push(`/kitchen/count?date=${day.date}`)}
          />
        </View>
      </Inline>
    </Bar>
  );
}

function SecondaryButton(props: Parameters<typeof IconButton>[0]): ReactNode {
  return <Button {...props} variant="secondary" />;
}
