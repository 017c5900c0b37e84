import { COLUMN_ROLES, type FileAnswers } from "@daybake/core/till-files";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/ui/button";
import { formatCount, formatPercent } from "@/ui/format";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { toast } from "@/ui/toast";
import { Toggle } from "@/ui/toggle";
import { ColumnsForm } from "./columns-form";
import { Question } from "./file-question";
import {
  type Upload,
  useAnswer,
  useCancelUpload,
  useConfirmUpload,
  useUploadStatus,
} from "./sales";
import { UploadPreview } from "./upload-preview";

interface ReviewProps {
  upload: Upload;
  /** With nothing once the upload is dropped. */
  onChange: (upload?: Upload) => void;
}

export function UploadReview({ upload, onChange }: ReviewProps): ReactNode {
  const client = useQueryClient();
  const cancel = useCancelUpload(upload.id);
  const { status, progress = 0, error } = useUploadStatus(upload.id).data ?? {};
  useEffect(() => {
    if (status !== "done") return;
    toast.done("Imported. The sheets now follow these sales.");
    void client.invalidateQueries();
    onChange();
  }, [status, client, onChange]);

  if (status === "importing" || status === "done") {
    const message = `${formatPercent(100 * progress, 0)} done. You can leave this screen.`;
    return <Notice title="Importing…" message={message} />;
  }
  return (
    <>
      {error ? (
        <Notice kind="error" title="Not imported" message={error} />
      ) : (
        <Decision upload={upload} onChange={onChange} />
      )}
      <Button
        label="Cancel"
        variant="quiet"
        onPress={() => {
          onChange();
          // If this fails, the server erases the file within the hour.
          cancel.submit().catch(() => {});
        }}
      />
    </>
  );
}

function Decision({ upload: { id, question, preview }, onChange }: ReviewProps): ReactNode {
  const answer = useAnswer(id);
  const confirmation = useConfirmUpload(id);
  const [isChanging, setIsChanging] = useState(false);
  const [replace, setReplace] = useState(false);

  async function onAnswer(answers: FileAnswers): Promise<void> {
    const next = await answer.run(answers);
    if (!next) return;
    setIsChanging(false);
    onChange(next);
  }

  const asking = { onAnswer, busy: answer.busy };
  if (question) return <Question key={question.message} question={question} {...asking} />;
  if (isChanging) return <ColumnsForm file={preview} roles={COLUMN_ROLES} {...asking} />;
  const { overlappingDays, isRepeat, unreadCount } = preview;
  return (
    <>
      <UploadPreview preview={preview} onChangeColumns={() => setIsChanging(true)} />
      <Column>
        {overlappingDays > 0 && (
          <Toggle
            label="Replace what is here"
            detail={`${formatCount(overlappingDays, "day")} would keep only this file's sales.`}
            value={replace}
            onChange={setReplace}
          />
        )}
        {isRepeat && !replace ? (
          <Notice message="These sales are here already, so there is nothing to import." />
        ) : (
          <Button
            label={unreadCount > 0 ? "Import the other rows" : "Import"}
            writes
            busy={confirmation.busy}
            onPress={() => confirmation.run(replace)}
          />
        )}
      </Column>
    </>
  );
}
