import { type ClosedAnswer, closedCheckSchema } from "@daybake/core/calendar";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { TimeField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatDay, formatMoney } from "@/ui/format";
import { goBack } from "@/ui/go-back";
import { Column, Split } from "@/ui/layout";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stat } from "@/ui/stat";
import { Empty } from "@/ui/states";
import { Text } from "@/ui/text";
import { type ClosedCheck, useAnswerClosedCheck, useClosedChecks } from "./calendar";
import { useDayParam } from "./use-day-param";

export function ClosedCheckScreen(): ReactNode {
  const date = useDayParam();
  return (
    <Screen title="Were you closed?" subtitle={formatDay(date, "long")} back="/insights">
      <QueryView query={useClosedChecks()}>
        {({ days }) => {
          const day = days.find((each) => each.date === date);
          return day ? (
            <Question day={day} />
          ) : (
            <Empty icon={CircleCheck} title="Nothing to answer for this day." />
          );
        }}
      </QueryView>
    </Screen>
  );
}

function Question({ day }: { day: ClosedCheck }): ReactNode {
  const { currency } = useStore();
  const write = useAnswerClosedCheck(day.date);
  const form = useForm(closedCheckSchema, { answer: "partial", opensAt: null, closesAt: null });
  const [partly, setPartly] = useState(false);

  async function send(answer: ClosedAnswer): Promise<void> {
    if (await write.run(answer)) goBack("/insights");
  }

  return (
    <>
      <Split always>
        <Stat
          label="Sales"
          value={formatMoney(day.salesTotal, currency, { whole: true })}
          tone="accent"
        />
        <Stat label="Usual sales" value={formatMoney(day.usualSales, currency, { whole: true })} />
      </Split>
      <Text tone="muted">
        Your answer keeps later sheets accurate. You can change it from the calendar.
      </Text>
      <Column gap="sm">
        <Button
          label="Yes, closed all day"
          variant="secondary"
          writes
          onPress={() => send({ answer: "closed" })}
        />
        <Button label="Partly closed" variant="secondary" writes onPress={() => setPartly(true)} />
        <Button
          label="No, we were open"
          variant="secondary"
          writes
          onPress={() => send({ answer: "open" })}
        />
      </Column>
      {partly && (
        <Form form={form} onSubmit={send}>
          <Split always>
            <TimeField form={form} name="opensAt" label="Opened at" />
            <TimeField form={form} name="closesAt" label="Closed at" />
          </Split>
        </Form>
      )}
    </>
  );
}
