import { REPLY_WITHIN_HOURS, supportSchema } from "@daybake/core/support";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useDiscardGuard } from "@/ui/form/use-discard-guard";
import { useForm } from "@/ui/form/use-form";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

export function SupportScreen(): ReactNode {
  const query = useQuery({ queryKey: ["support"], queryFn: () => json(api.support.$get()) });
  const send = useWrite((message: { body: string }) => json(api.support.$post({ json: message })));
  const form = useForm(supportSchema, { body: "" });
  const [receipt, setReceipt] = useState<string>();
  useDiscardGuard(form.formState.isDirty);

  async function submit(message: { body: string }): Promise<void> {
    setReceipt((await send.submit(message)).receiptNo);
    form.reset();
  }

  return (
    <Screen title="Contact support" back="/account" query={query}>
      {receipt && (
        <Notice
          kind="good"
          title="We have your message"
          message={`Your receipt number is ${receipt}.`}
        />
      )}
      <Form form={form} onSubmit={submit} submitLabel="Send">
        <TextField
          form={form}
          name="body"
          label="Message"
          multiline
          hint={`We reply within ${REPLY_WITHIN_HOURS} hours, here and by email.`}
        />
      </Form>
      {query.data?.messages.map(({ receiptNo, body, reply }) => (
        <Section key={receiptNo} title={receiptNo} aside={reply ? "Answered" : "Waiting"} spaced>
          <Text>{body}</Text>
          {reply && <Notice title="Our reply" message={reply} />}
        </Section>
      ))}
    </Screen>
  );
}
