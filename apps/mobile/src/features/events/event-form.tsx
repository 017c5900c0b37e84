import { type EventKind, eventSchema } from "@daybake/core/events";
import type { ReactNode } from "react";
import { type Path, useWatch } from "react-hook-form";
import { useDayParam } from "@/features/calendar/use-day-param";
import { EditOne } from "@/features/frame/edit-one";
import { ChoiceField, DateField, TextField, ToggleField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { type FormOf, useForm } from "@/ui/form/use-form";
import { KIND_NAMES, type LocalEvent, useEvents, useSaveEvent } from "./events";

const KINDS = Object.entries(KIND_NAMES).map(([value, label]) => ({ value, label }));
const EFFECTS = [
  { value: "busier", label: "Busier" },
  { value: "slower", label: "Slower" },
];

export function KindFields<Values extends EventKind>({
  form,
}: {
  form: FormOf<Values>;
}): ReactNode {
  const [kind, effect] = ["kind" as Path<Values>, "effect" as Path<Values>];
  const isSchool = useWatch({ control: form.control, name: kind }) === "school_holiday";
  return (
    <>
      <ChoiceField
        form={form}
        name={kind}
        label="Kind"
        options={KINDS}
        hint={
          isSchool
            ? "Daybake learns their effect from your sales, so add past ones too."
            : undefined
        }
      />
      {!isSchool && (
        <ChoiceField
          form={form}
          name={effect}
          label="You expect"
          options={EFFECTS}
          hint="Daybake corrects this from your sales on events of the same name."
        />
      )}
    </>
  );
}

export function EventForm({ event }: { event?: LocalEvent }): ReactNode {
  const date = useDayParam();
  const form = useForm(eventSchema, {
    title: event?.title ?? "",
    date: event?.date ?? date,
    lastDate: event && event.lastDate !== event.date ? event.lastDate : null,
    yearly: event?.yearly ?? false,
    kind: event?.kind ?? "event",
    effect: event?.effect ?? "busier",
  });
  return (
    <FormScreen
      title={event ? "Edit event" : "Add an event"}
      back="/events"
      form={form}
      onSubmit={useSaveEvent(event?.id).submit}
    >
      <TextField form={form} name="title" label="Name" placeholder="Such as Farmers' market" />
      <DateField form={form} name="date" label="Date" />
      <DateField
        form={form}
        name="lastDate"
        label="Last day"
        hint="Only for several days in a row."
        clearable
      />
      <ToggleField form={form} name="yearly" label="Every year" hint="On the same dates." />
      <KindFields form={form} />
    </FormScreen>
  );
}

export function EditEvent(): ReactNode {
  return (
    <EditOne title="Event" back="/events" query={useEvents()} among={({ events }) => events}>
      {(event) => <EventForm event={event} />}
    </EditOne>
  );
}
