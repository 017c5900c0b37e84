import { eventKindSchema, type EventKind } from "@daybake/core/events";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import Flag from "lucide-react-native/icons/flag";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button, IconButton } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatCount, formatDay, formatDayRange, joined } from "@/ui/format";
import { GroupedList } from "@/ui/grouped-list";
import { Column } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { Text } from "@/ui/text";
import { toast } from "@/ui/toast";
import { KindFields } from "./event-form";
import { KIND_NAMES, type LocalEvent, useEvents, useImportEvents, useRemoveEvent } from "./events";

function when({ date, lastDate, yearly }: LocalEvent): string {
  if (date === lastDate) return formatDay(date, yearly ? "short" : "full");
  return formatDayRange({ from: date, to: lastDate }, { withYear: !yearly });
}

export function EventsScreen(): ReactNode {
  const { name, today } = useStore();
  const query = useEvents();
  const [importing, setImporting] = useState(false);
  const [removing, setRemoving] = useState<LocalEvent>();
  const events = query.data?.events ?? [];

  function groupOf({ yearly, lastDate }: LocalEvent): string {
    if (yearly) return "Every year";
    return lastDate < today ? "Past" : "Coming";
  }
  const group = (title: string): LocalEvent[] => events.filter((event) => groupOf(event) === title);

  return (
    <Screen
      title="Events"
      subtitle={name}
      back="/account"
      query={query}
      scroll={!query.data}
      actions={
        <IconButton
          label="Import a calendar file"
          icon={FileUp}
          onPress={() => setImporting(true)}
        />
      }
      footer={
        <Button
          label="Add an event"
          icon={Plus}
          writes
          onPress={() => router.push("/events/new")}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <GroupedList
            items={[...group("Every year"), ...group("Coming"), ...group("Past").reverse()]}
            groupOf={groupOf}
            keyOf={({ id }) => id}
            row={(event) => (
              <Row
                title={event.title}
                detail={joined(
                  when(event),
                  KIND_NAMES[event.kind],
                  event.kind !== "school_holiday" && event.effect,
                )}
                onPress={() => router.push(`/events/${event.id}`)}
                action={
                  <IconButton
                    label={`Remove ${event.title}`}
                    icon={Trash}
                    tone="muted"
                    onPress={() => setRemoving(event)}
                  />
                }
              />
            )}
            empty={
              <Empty
                icon={Flag}
                title="No local events."
                message="Public holidays are built in. Add markets, festivals and school holidays, and the sheet counts them too."
              >
                <Button
                  label="Import an .ics file"
                  variant="secondary"
                  writes
                  onPress={() => setImporting(true)}
                />
              </Empty>
            }
          />
        )}
      </QueryView>
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
      {removing && (
        <RemoveDialog
          event={removing}
          namesakes={events.filter(({ title }) => title === removing.title).length}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}

function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm(eventKindSchema, { kind: "school_holiday", effect: "busier" });
  const send = useImportEvents();

  async function choose(kind: EventKind): Promise<void> {
    const result = await send.submit(kind);
    if (!result) return;
    onClose();
    toast.done(`${formatCount(result.count, "event")} brought in`);
  }

  return (
    <Dialog title="Import a calendar file" onClose={onClose}>
      <Text>Schools and towns publish their dates as .ics files. What does this one hold?</Text>
      <Form form={form} submitLabel="Choose the file" onSubmit={choose}>
        <KindFields form={form} />
      </Form>
    </Dialog>
  );
}

interface RemoveDialogProps {
  event: LocalEvent;
  namesakes: number;
  onClose: () => void;
}

function RemoveDialog({ event, namesakes, onClose }: RemoveDialogProps): ReactNode {
  const removal = useRemoveEvent(event.id);
  const remove = (all: boolean) => () => removal.run(all).then(onClose);
  return (
    <Dialog title={`Remove ${event.title}?`} onClose={onClose}>
      <Text>{when(event)}</Text>
      <Column gap="sm">
        <Button label="Remove" variant="danger" writes onPress={remove(false)} />
        {namesakes > 1 && (
          <Button
            label={`Remove all ${namesakes} of this name`}
            variant="danger"
            writes
            onPress={remove(true)}
          />
        )}
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
