import { kitchenNoteSchema } from "@daybake/core/kitchen-events";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { OrderRow } from "@/features/orders/order-row";
import { useOrders } from "@/features/orders/orders";
import { useStore } from "@/features/stores/use-store";
import { IconButton } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useDiscardGuard } from "@/ui/form/use-discard-guard";
import { useForm } from "@/ui/form/use-form";
import { formatDay, formatMoney } from "@/ui/format";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { type DayDetail, useAddNote, useClosedChecks, useDay, useRemove } from "./calendar";
import { DayActions } from "./day-actions";
import { describeHours, type Happening, happeningsOn, MARKERS } from "./markers";
import { useDayParam } from "./use-day-param";

export function DayScreen(): ReactNode {
  const date = useDayParam();
  const query = useDay(date);
  const { today } = useStore();
  const wasAsked = useClosedChecks().data?.days.some((day) => day.date === date);
  return (
    <Screen title={formatDay(date, "long")} back="/calendar" query={query}>
      <QueryView query={query}>
        {(day) => (
          <>
            <Section title="The day" aside={describeHours(day)}>
              {happeningsOn(day).map((happening, index) => (
                <HappeningRow key={index} {...happening} />
              ))}
              {wasAsked && <Row title="Were you closed?" href={`/closed-check/${date}`} />}
              <Record {...day} />
            </Section>
            {day.orderIds.length > 0 && <DayOrders {...day} />}
            {date >= today && <DayActions day={day} />}
            <Section title="A year earlier" aside={formatDay(day.yearEarlier.date, "full")}>
              <Record {...day.yearEarlier} />
            </Section>
            {day.sameHoliday && (
              <Section
                title="This holiday last year"
                aside={formatDay(day.sameHoliday.date, "full")}
              >
                <Record {...day.sameHoliday} />
              </Section>
            )}
            <NoteForm date={date} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DayOrders({ orderIds, open }: Pick<DayDetail, "orderIds" | "open">): ReactNode {
  const orders = useOrders().data?.orders.filter(({ id, repeats }) => {
    return orderIds.includes(id) && (open || !repeats);
  });
  if (!orders?.length) return null;
  return (
    <Section title="Orders">
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Section>
  );
}

function HappeningRow({ marker, title, detail, entry, href }: Happening): ReactNode {
  const removal = useRemove(entry?.list ?? "hints");
  const remove = entry && (
    <IconButton
      label={`Remove ${title}`}
      icon={Trash}
      busy={removal.busy}
      onPress={() => removal.run(entry.id)}
    />
  );
  return <Row icon={MARKERS[marker]} title={title} detail={detail} action={remove} href={href} />;
}

function Record({ salesTotal, notes }: Pick<DayDetail, "salesTotal" | "notes">): ReactNode {
  return (
    <>
      <Row title="Sales" value={formatMoney(salesTotal, useStore().currency)} />
      {notes.map((note) => (
        <NoteRow key={note.id} {...note} />
      ))}
    </>
  );
}

function NoteRow({ id, text, author }: DayDetail["notes"][number]): ReactNode {
  const removal = useRemove("notes");
  async function remove(): Promise<void> {
    const question = { title: "Remove this note?", message: text, action: "Remove" };
    if (await confirm({ ...question, destructive: true })) await removal.run(id);
  }
  const action = (
    <IconButton
      label={`Remove the note by ${author}`}
      icon={Trash}
      tone="muted"
      busy={removal.busy}
      onPress={remove}
    />
  );
  return <Row title={text} detail={author} action={action} />;
}

function NoteForm({ date }: { date: string }): ReactNode {
  const form = useForm(kitchenNoteSchema, { text: "" });
  const add = useAddNote(date);
  useDiscardGuard(form.formState.isDirty);
  return (
    <Form
      form={form}
      submitLabel="Add note"
      onSubmit={(note) => add.submit(note).then(() => form.reset())}
    >
      <TextField form={form} name="text" label="Note for the team" multiline />
    </Form>
  );
}
