import { newTabletSchema, PAIRING_MINUTES, spacedCode } from "@daybake/core/tablets";
import { type ReactNode, useState } from "react";
import { SERVER_ADDRESS } from "@/platform/server-address";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { useIssueCode } from "./tablets";

interface PairDialogProps {
  tablets: { id: string; name: string }[];
  onClose: () => void;
}

export function PairDialog({ tablets, onClose }: PairDialogProps): ReactNode {
  const [before] = useState(tablets);
  const name = before.length === 0 ? "Kitchen" : `Kitchen ${before.length + 1}`;
  const form = useForm(newTabletSchema, { name });
  const issue = useIssueCode();
  const [code, setCode] = useState<string | null>(null);
  const paired = tablets.find((tablet) => !before.some(({ id }) => id === tablet.id));

  return (
    <Dialog title="Pair a tablet" onClose={onClose}>
      {code === null && (
        <Form
          form={form}
          submitLabel="Get a code"
          onSubmit={async (tablet) => setCode((await issue.submit(tablet)).code)}
        >
          <TextField
            form={form}
            name="name"
            label="Name"
            hint="Where it stands. It signs the crew's notes."
          />
        </Form>
      )}
      {code !== null && !paired && (
        <>
          <Text>
            On the tablet, open the Daybake app and choose “Set up a kitchen tablet”, or go to{" "}
            <Text variant="strong" selectable>{`${SERVER_ADDRESS}/app/kitchen`}</Text>. Then enter:
          </Text>
          <Text variant="quantity" align="center" selectable>
            {spacedCode(code)}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {`It works once, within ${PAIRING_MINUTES} minutes.`}
          </Text>
        </>
      )}
      {code !== null && paired && (
        <>
          <Notice kind="good" message={`“${paired.name}” is paired.`} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
