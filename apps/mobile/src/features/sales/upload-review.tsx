import { type ReactNode, useEffect } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { formatCount, formatDay, formatMoney, formatNumber, formatPercent } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { Question } from "./file-question";
import { type Upload, useAnswer, useConfirmUpload, useUploadStatus } from "./sales";

const NEW_ITEMS_NAMED = 12;

interface ReviewProps {
  upload: Upload;
  onChange: (upload: Upload) => void;
  onImported: () => unknown;
}

export function UploadReview({ upload, onChange, onImported }: ReviewProps): ReactNode {
  const answer = useAnswer(upload.id);
  const confirmation = useConfirmUpload(upload.id);
  const { status, progress = 0, error } = useUploadStatus(upload.id).data ?? {};
  useEffect(() => {
    if (status === "done") onImported();
  }, [status, onImported]);

  if (upload.question) {
    return (
      <Question
        question={upload.question}
        onAnswer={(answers) => answer.run(answers).then((next) => next && onChange(next))}
      />
    );
  }
  if (status === "done")
    return <Notice kind="good" title="Imported" message="The sheets now follow these sales." />;
  if (status === "importing")
    return (
      <Notice
        title="Importing…"
        message={`${formatPercent(100 * progress, 0)} done. You can leave this screen.`}
      />
    );
  if (upload.preview.isRepeat)
    return <Notice message="These sales are here already, so there is nothing to import." />;
  return (
    <>
      <Preview preview={upload.preview} />
      {error && <Notice kind="error" message={error} />}
      <Button
        label={upload.preview.unreadCount > 0 ? "Import the other rows" : "Import"}
        writes
        busy={confirmation.busy}
        onPress={() => confirmation.run()}
      />
    </>
  );
}

function Preview({ preview }: { preview: NonNullable<Upload["preview"]> }): ReactNode {
  const { from, to, days, units, revenue, repeatedLines, newItems, unread, unreadCount } = preview;
  const named =
    newItems.slice(0, NEW_ITEMS_NAMED).join(", ") +
    (newItems.length > NEW_ITEMS_NAMED ? ", …" : "");
  return (
    <>
      <Section title="In this file" note="Nothing is saved yet.">
        <Row
          title="Days"
          detail={from && to && `${formatDay(from, "full")} – ${formatDay(to, "full")}`}
          value={formatNumber(days)}
        />
        <Row title="Units" value={formatNumber(units)} />
        <Row title="Revenue" value={formatMoney(revenue, useStore().currency)} />
        <Row title="New items" detail={named} value={formatNumber(newItems.length)} />
        {repeatedLines > 0 && (
          <Row title="Lines already here, counted once" value={formatNumber(repeatedLines)} />
        )}
      </Section>
      {unreadCount > 0 && (
        <Section title={`${formatCount(unreadCount, "row")} not read`}>
          {unread.map(({ line, reason }, index) => (
            <Row key={index} title={`Line ${line}`} detail={reason} />
          ))}
        </Section>
      )}
    </>
  );
}
