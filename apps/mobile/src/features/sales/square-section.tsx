import { squareSchema } from "@daybake/core/till-links";
import Store from "lucide-react-native/icons/store";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { Dialog } from "@/ui/dialog";
import { ChoiceField, TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { formatDay } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { type TillLinks, useConnectSquare, useDisconnectSquare } from "./till-links";

export function SquareSection({ square, offersSquare }: TillLinks): ReactNode {
  const [isConnecting, setIsConnecting] = useState(false);
  const disconnect = useDisconnectSquare();
  const connect = (): void => setIsConnecting(true);

  async function askToDisconnect(): Promise<void> {
    const sure = await confirm({
      title: "Disconnect Square?",
      message: "No more sales arrive from it. Those that are here stay.",
      action: "Disconnect",
      destructive: true,
    });
    if (sure) await disconnect.run();
  }

  return (
    <>
      {square ? (
        <Section title="Square" note="Each night's sales arrive half an hour before the sheet.">
          <Row
            icon={Store}
            title={square.locationName}
            detail={
              square.pulledThrough
                ? `Sales up to ${formatDay(square.pulledThrough)}`
                : "Reading its history…"
            }
            action={<Button label="Disconnect" variant="quiet" writes onPress={askToDisconnect} />}
          />
        </Section>
      ) : (
        <Section title="Square" spaced>
          <Text tone="muted">
            {offersSquare
              ? "Daybake reads up to three years of sales now, and then each night's before the sheet."
              : "Square is switched off on this server. Whoever runs it can switch it on."}
          </Text>
          {offersSquare && <Button label="Connect Square" writes onPress={connect} />}
        </Section>
      )}
      {square?.problem && (
        <Notice kind="warn" message={`${square.problem} Daybake keeps trying.`}>
          <Button label="Enter a new token" variant="secondary" writes onPress={connect} />
        </Notice>
      )}
      {isConnecting && <ConnectDialog onClose={() => setIsConnecting(false)} />}
    </>
  );
}

function ConnectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm(squareSchema, { token: "" });
  const connect = useConnectSquare();
  const [locations, setLocations] = useState<{ id: string; name: string }[]>([]);

  async function submit(details: Parameters<typeof connect.submit>[0]): Promise<void> {
    const answer = await connect.submit(details);
    if (answer.locations.length === 0) return onClose();
    if (locations.length > 0) form.setError("locationId", { message: "Choose a location." });
    setLocations(answer.locations);
  }

  return (
    <Dialog title="Connect Square" onClose={onClose}>
      <Form form={form} submitLabel="Connect" onSubmit={submit}>
        <TextField
          form={form}
          name="token"
          label="Access token"
          hint="At developer.squareup.com, make an application and copy its production access token. Daybake stores it encrypted, and only reads with it."
          autoCapitalize="none"
          autoComplete="off"
        />
        {locations.length > 0 && (
          <ChoiceField
            form={form}
            name="locationId"
            label="Which location is this store?"
            options={locations.map(({ id, name }) => ({ value: id, label: name, detail: id }))}
          />
        )}
      </Form>
    </Dialog>
  );
}
