import { HINT_SIZES, hintSchema, plannableDays } from "@daybake/core/calendar";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useStore } from "@/features/stores/use-store";
import { ChoiceField, DateField, TextField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatPercent } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { useAddHint, useDay } from "./calendar";
import { useDayParam } from "./use-day-param";

const DIRECTIONS = [
  { value: "busier", label: "Busier" },
  { value: "slower", label: "Slower" },
];
const SIZES = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
];

export function HintForm(): ReactNode {
  const { today } = useStore();
  const { from, to } = plannableDays(today);
  const form = useForm(hintSchema(today), {
    date: useDayParam(),
    direction: "busier",
    size: "medium",
    note: "",
  });
  const day = useDay(useWatch({ control: form.control, name: "date" }) || today).data;
  const size = useWatch({ control: form.control, name: "size" });
  const counted = [day?.holiday, ...(day?.events ?? []).map(({ title }) => title)].filter(Boolean);
  return (
    <FormScreen title="Busier / slower" back="/calendar" form={form} onSubmit={useAddHint().submit}>
      <DateField form={form} name="date" label="Date" min={from} max={to} />
      {counted.length > 0 && (
        <Notice
          kind="warn"
          message={`The sheet already counts ${counted.join(" and ")}. A hint comes on top.`}
        />
      )}
      <ChoiceField form={form} name="direction" label="Direction" options={DIRECTIONS} />
      <ChoiceField
        form={form}
        name="size"
        label="Size"
        options={SIZES}
        hint={`About ${formatPercent(100 * HINT_SIZES[size], 0)}.`}
      />
      <TextField
        form={form}
        name="note"
        label="Note"
        multiline
        hint="Optional, up to 200 characters."
      />
    </FormScreen>
  );
}
