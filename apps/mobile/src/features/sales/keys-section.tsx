import { newKeySchema } from "@daybake/core/till-links";
import { setStringAsync } from "expo-clipboard";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { SERVER_ADDRESS } from "@/platform/server-address";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { Dialog } from "@/ui/dialog";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatDay } from "@/ui/format";
import { Column } from "@/ui/layout";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { type TillLinks, useAddKey, useRevokeKey } from "./till-links";

export function KeysSection({ keys }: Pick<TillLinks, "keys">): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const revoke = useRevokeKey();

  async function askToRevoke(id: string, name: string): Promise<void> {
    const sure = await confirm({
      title: `Revoke “${name}”?`,
      message: "Whatever uses it can send no more sales. Those that are here stay.",
      action: "Revoke",
      destructive: true,
    });
    if (sure) await revoke.run(id);
  }

  return (
    <Column gap="lg">
      <Section title="Any other till" spaced={keys.length === 0}>
        {keys.length === 0 && (
          <Text tone="muted">
            With a key, your till's maker or a small script can send sales here. A key can do
            nothing else.
          </Text>
        )}
        {keys.map(({ id, name, lastUsed }) => (
          <Row
            key={id}
            icon={KeyRound}
            title={name}
            detail={
              lastUsed ? `Last used ${formatDay(lastUsed.day)} at ${lastUsed.time}` : "Not used yet"
            }
            action={
              <Button
                label="Revoke"
                spokenLabel={`Revoke ${name}`}
                variant="quiet"
                writes
                onPress={() => askToRevoke(id, name)}
              />
            }
          />
        ))}
      </Section>
      <Button label="Make a key" variant="secondary" writes onPress={() => setIsAdding(true)} />
      {isAdding && <KeyDialog onClose={() => setIsAdding(false)} />}
    </Column>
  );
}

function KeyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm(newKeySchema, { name: "Counter till" });
  const add = useAddKey();
  const [key, setKey] = useState<string>();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Dialog title="A key for your till" onClose={onClose}>
      {key === undefined ? (
        <Form
          form={form}
          submitLabel="Show the key"
          onSubmit={async (details) => setKey((await add.submit(details)).key)}
        >
          <TextField
            form={form}
            name="name"
            label="Name"
            hint="One for each till: sales under different names add up."
          />
        </Form>
      ) : (
        <>
          <Text>Copy it now: it is shown only once.</Text>
          <Text variant="figure" selectable>
            {key}
          </Text>
          <Text variant="caption" tone="muted" selectable>
            {`Send it as a bearer token, with an export to ${SERVER_ADDRESS}/till/file or with sale lines to ${SERVER_ADDRESS}/till/sales.`}
          </Text>
          <Button
            label={isCopied ? "Copied" : "Copy the key"}
            onPress={async () => setIsCopied(await setStringAsync(key))}
          />
          <Button label="Done" variant="secondary" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
