import { WEEKDAYS } from "@daybake/core/days";
import { type OpeningHours, openingHoursSchema } from "@daybake/core/opening-hours";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TimeField, ToggleField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatWeekday } from "@/ui/format";
import { Column, Split } from "@/ui/layout";
import { OnceLoaded } from "@/ui/once-loaded";
import { useHours, useSaveHours } from "./calendar";

export function HoursScreen(): ReactNode {
  return (
    <OnceLoaded title="Opening hours" back="/account" query={useHours()}>
      {(hours) => <HoursForm hours={hours} />}
    </OnceLoaded>
  );
}

function HoursForm({ hours }: { hours: OpeningHours }): ReactNode {
  const form = useForm(openingHoursSchema, hours);
  const week = useWatch({ control: form.control, name: "week" });
  return (
    <FormScreen title="Opening hours" back="/account" form={form} onSubmit={useSaveHours().submit}>
      {WEEKDAYS.map((weekday) => (
        <Column key={weekday} role="group" aria-label={formatWeekday(weekday)}>
          <ToggleField form={form} name={`week.${weekday}.open`} label={formatWeekday(weekday)} />
          {week[weekday]?.open && (
            <Split always>
              <TimeField form={form} name={`week.${weekday}.opensAt`} label="Opens" />
              <TimeField form={form} name={`week.${weekday}.closesAt`} label="Closes" />
            </Split>
          )}
        </Column>
      ))}
      <TimeField
        form={form}
        name="sheetTime"
        label="Sheet ready at"
        hint="Before the first baker arrives."
      />
    </FormScreen>
  );
}
