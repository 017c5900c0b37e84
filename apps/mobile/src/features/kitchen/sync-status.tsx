import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useSignal } from "@/platform/signal";
import { Button } from "@/ui/button";
import { formatCount } from "@/ui/format";
import { Icon } from "@/ui/icon";
import { Inline } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { isWaiting, type Queue } from "./queue";

export function SyncStatus({ queue }: { queue: Queue }): ReactNode {
  const waiting = useSignal(queue.entries).filter(isWaiting).length;
  const tone = waiting > 0 ? "warn" : "muted";
  return (
    <Inline role="status" style={{ flexShrink: 1 }}>
      <Icon glyph={waiting > 0 ? CloudUpload : CloudCheck} tone={tone} />
      <Text variant={waiting > 0 ? "strong" : "body"} tone={tone}>
        {waiting > 0 ? `${formatCount(waiting, "change")} waiting` : "All changes sent"}
      </Text>
    </Inline>
  );
}

/** Stays until someone has read it. */
export function RefusedChanges({ queue }: { queue: Queue }): ReactNode {
  const reasons = useSignal(queue.entries).flatMap((entry) => entry.refusal ?? []);
  if (reasons.length === 0) return null;
  return (
    <Notice
      kind="error"
      title={`${formatCount(reasons.length, "change")} could not be saved`}
      message={[...new Set(reasons)].join(" ")}
    >
      <Button
        label="Dismiss"
        variant="secondary"
        onPress={() => queue.drop((entry) => entry.refusal !== undefined)}
      />
    </Notice>
  );
}
