import { closureSchema, plannableDays } from "@daybake/core/calendar";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useOrders } from "@/features/orders/orders";
import { useStore } from "@/features/stores/use-store";
import { ChoiceField, DateField, TextField, TimeField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatDay } from "@/ui/format";
import { Split } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { useAddClosure } from "./calendar";
import { useDayParam } from "./use-day-param";

const KINDS = [
  { value: "full", label: "Closed all day" },
  { value: "partial", label: "Partly open" },
];

/** Special hours on a day that is usually closed are a partial closure too: `?open` starts there. */
export function ClosureForm(): ReactNode {
  const opening = useLocalSearchParams().open !== undefined;
  const { today } = useStore();
  const { from, to } = plannableDays(today);
  const form = useForm(closureSchema(today), {
    date: useDayParam(),
    lastDate: null,
    kind: opening ? "partial" : "full",
    opensAt: null,
    closesAt: null,
    reason: "",
  });
  const [kind, date, lastDate] = useWatch({
    control: form.control,
    name: ["kind", "date", "lastDate"],
  });
  const stranded = useOrders().data?.orders.filter(({ repeats, firstDate }) => {
    return kind === "full" && !repeats && firstDate >= date && firstDate <= (lastDate ?? date);
  });
  return (
    <FormScreen
      title={opening ? "Open this day" : "Mark closed / partial"}
      back="/calendar"
      form={form}
      onSubmit={useAddClosure(opening ? "Day opened" : "Closure saved").submit}
    >
      <DateField form={form} name="date" label="Date" min={from} max={to} />
      <DateField
        form={form}
        name="lastDate"
        label="Last day"
        hint="Only for several days in a row."
        min={from}
        max={to}
        clearable
      />
      {!opening && <ChoiceField form={form} name="kind" label="Kind" options={KINDS} />}
      {stranded && stranded.length > 0 && (
        <Notice
          kind="warn"
          title="A closed day has no sheet, so nobody will make these orders"
          message={stranded
            .map(({ customer, firstDate }) => `${customer}, ${formatDay(firstDate)}`)
            .join("\n")}
        />
      )}
      {kind === "partial" && (
        <Split always>
          <TimeField form={form} name="opensAt" label="Opening time" />
          <TimeField form={form} name="closesAt" label="Closing time" />
        </Split>
      )}
      <TextField form={form} name="reason" label="Reason" hint="Optional." />
    </FormScreen>
  );
}
