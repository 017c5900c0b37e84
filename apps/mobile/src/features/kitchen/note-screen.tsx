import { kitchenNoteSchema } from "@daybake/core/kitchen-events";
import { type ReactNode, useState } from "react";
import { newId } from "@/platform/new-id";
import { Button } from "@/ui/button";
import { TextField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatDay } from "@/ui/format";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { toast } from "@/ui/toast";
import { notesOf } from "./notes";
import { useKitchen, useWorkDay } from "./use-kitchen";

export function NoteScreen(): ReactNode {
  const { today, view } = useKitchen();
  // A note that is being typed as the day turns stays with the day that it is about.
  const [openedOn] = useState(today);
  const earlier = useWorkDay(openedOn);
  const current = useWorkDay(today);
  const form = useForm(kitchenNoteSchema, { text: "" });
  const day = earlier ?? current;
  if (!day) return null;
  const notes = notesOf(day, view.tabletName);

  return (
    <FormScreen
      title="Notes"
      subtitle={formatDay(day.date, "long")}
      back="/kitchen"
      form={form}
      submitLabel="Save note"
      local
      onSubmit={({ text }) => {
        day.record({ type: "note", noteId: newId(), text });
        toast.done("Note saved");
      }}
    >
      <TextField
        form={form}
        name="text"
        label="New note"
        hint="Anything that made the day unusual. It shows in the calendar, also a year from now."
        multiline
      />
      {notes.length > 0 && (
        <Section title="So far">
          {notes.map(({ id, text, author, fromKitchen }) => (
            <Row
              key={id}
              title={text}
              detail={author}
              action={
                fromKitchen && (
                  <Button
                    label="Remove"
                    spokenLabel={`Remove note: ${text}`}
                    variant="quiet"
                    onPress={() => day.record({ type: "note", noteId: id, text: "" })}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
    </FormScreen>
  );
}
