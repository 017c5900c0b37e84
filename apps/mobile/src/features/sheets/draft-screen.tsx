import { isDay } from "@daybake/core/days";
import { useLocalSearchParams } from "expo-router";
import DoorClosed from "lucide-react-native/icons/door-closed";
import Printer from "lucide-react-native/icons/printer";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { NotFoundScreen } from "@/features/frame/not-found-screen";
import { useStore } from "@/features/stores/use-store";
import { Badge } from "@/ui/badge";
import { IconButton } from "@/ui/button";
import { formatDay } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { DayFacts } from "./day-facts";
import { SheetList } from "./sheet-list";
import { usePrintSheet, useSheet } from "./sheets";

export function DraftScreen(): ReactNode {
  const { day } = useLocalSearchParams<{ day: string }>();
  return isDay(day) ? <Draft date={day} /> : <NotFoundScreen />;
}

function Draft({ date }: { date: string }): ReactNode {
  const query = useSheet(date);
  const print = usePrintSheet();
  const sheet = query.data?.sections.length ? query.data : null;
  return (
    <Screen
      title={formatDay(date, "long")}
      subtitle={useStore().name}
      back="/sheets"
      query={query}
      scroll={!sheet}
      actions={
        sheet && (
          <IconButton
            label="Print"
            icon={Printer}
            busy={print.busy}
            onPress={() => print.run(date)}
          />
        )
      }
    >
      {sheet ? (
        <SheetList
          sheet={sheet}
          header={
            <Inline align="flex-start">
              <Column grow>
                <DayFacts sheet={sheet} />
              </Column>
              {sheet.status === "draft" && <Badge label="Draft" tone="accent" />}
            </Inline>
          }
        />
      ) : (
        <QueryView query={query}>
          {({ status }) =>
            status === "closed" ? (
              <Empty icon={DoorClosed} title="Closed on this day." />
            ) : (
              <Empty
                icon={ReceiptText}
                title="No sheet for this day."
                message="The next seven days have drafts, once the store has sales or a menu."
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
