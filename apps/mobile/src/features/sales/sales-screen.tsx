import Cable from "lucide-react-native/icons/cable";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactNode, useState } from "react";
import { messageOf } from "@/platform/failure";
import { pickDocument } from "@/platform/pick-document";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { formatCount, formatDay } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { type Upload, useImports, useSendFile, useUndoImport } from "./sales";
import { UploadReview } from "./upload-review";

export function SalesScreen(): ReactNode {
  const query = useImports();
  const send = useSendFile();
  const undo = useUndoImport();
  const [upload, setUpload] = useState<Upload>();
  const [failure, setFailure] = useState<string>();
  const past = query.data?.imports ?? [];

  async function choose(): Promise<void> {
    const file = await pickDocument();
    if (!file) return;
    setFailure(undefined);
    await send.submit(file).then(setUpload, (error: unknown) => setFailure(messageOf(error)));
  }

  async function takeBack(id: number, name: string): Promise<void> {
    const message = "Sales go back to how they would be without this import.";
    if (!(await confirm({ title: `Undo ${name}?`, message, action: "Undo", destructive: true })))
      return;
    await undo.run(id);
  }

  if (upload) {
    return (
      <Screen title="Bring in sales" back="/account">
        <UploadReview upload={upload} onChange={setUpload} />
      </Screen>
    );
  }
  return (
    <Screen title="Bring in sales" back="/account" query={query}>
      <Text tone="muted">
        Export the items sold from your till, as CSV or Excel. Your own spreadsheet works too. Sales
        that are here already count once.
      </Text>
      <Button label="Choose a file" icon={FileUp} writes busy={send.busy} onPress={choose} />
      {failure && <Notice kind="error" message={failure} />}
      <Section title="Every night">
        <Row
          icon={Cable}
          title="Connect your till"
          detail="Sales then arrive by themselves."
          href="/till"
        />
      </Section>
      {past.length > 0 && (
        <Section title="Latest imports">
          {past.map(({ id, name, days, to, importedAt, isUndone }) => (
            <Row
              key={id}
              title={name}
              detail={`${formatCount(days, "day")}${to ? ` to ${formatDay(to)}` : ""} · imported ${formatDay(importedAt.day)}`}
              action={
                isUndone ? (
                  <Badge label="Undone" />
                ) : (
                  <Button
                    label="Undo"
                    spokenLabel={`Undo ${name}`}
                    variant="quiet"
                    writes
                    onPress={() => takeBack(id, name)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
