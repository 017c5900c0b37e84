import { type ReactNode, useState } from "react";
import { messageOf } from "@/platform/failure";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { formatCount, formatNumber } from "@/ui/format";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { Text } from "@/ui/text";
import { type Sheet, useAcceptUpdate, useDeclineUpdate } from "./sheets";

type Change = Sheet["update"][number];

function ChangeRow({
  change: { name, kind, from, to, formerName },
}: {
  change: Change;
}): ReactNode {
  const relabelled = formerName === name ? "New section or unit" : `Was ${formerName}`;
  const notes = [kind === "order" && "For orders", formerName !== undefined && relabelled];
  const value = from === to ? formatNumber(to) : `${formatNumber(from)} → ${formatNumber(to)}`;
  return <Row title={name} detail={notes.filter(Boolean).join(" · ")} value={value} />;
}

export function UpdateReview({
  changes,
  onClose,
}: {
  changes: Change[];
  onClose: () => void;
}): ReactNode {
  const accept = useAcceptUpdate();
  const decline = useDeclineUpdate();
  const [failure, setFailure] = useState<string>();
  const answer = (write: typeof accept) => () => {
    return write.submit().then(onClose, (error: unknown) => setFailure(messageOf(error)));
  };
  // The buttons come first, since a hint can change a hundred lines.
  return (
    <Dialog title="Update today's sheet?" onClose={onClose}>
      <Text tone="muted">
        Check-offs and quantities set by hand stay. The tablet marks what changed.
      </Text>
      {failure && <Notice kind="error" message={failure} />}
      <Column gap="sm">
        <Button label="Update the sheet" writes busy={accept.busy} onPress={answer(accept)} />
        <Button
          label="Keep it as it is"
          variant="secondary"
          writes
          busy={decline.busy}
          onPress={answer(decline)}
        />
      </Column>
      <Column gap="none">
        {changes.map((change) => (
          <ChangeRow key={`${change.productId} ${change.kind}`} change={change} />
        ))}
      </Column>
    </Dialog>
  );
}

/** A ready sheet never changes by itself, so this asks. With nothing to offer it draws nothing. */
export function UpdateOffer({
  changes,
  onReview,
}: {
  changes: Change[];
  onReview: () => void;
}): ReactNode {
  if (changes.length === 0) return null;
  return (
    <Notice
      kind="warn"
      title="Things have changed since this sheet was made"
      message={`An update would change ${formatCount(changes.length, "line")}.`}
    >
      <Button label="Review the update" variant="secondary" onPress={onReview} />
    </Notice>
  );
}
