import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { messageOf } from "@/platform/failure";
import { useSession } from "@/platform/session";
import { useSignal } from "@/platform/signal";
import { Button } from "@/ui/button";
import { Dialog } from "@/ui/dialog";
import { Notice } from "@/ui/notice";
import { Text } from "@/ui/text";
import { unpair } from "./pairing";
import { isWaiting } from "./queue";
import { useKitchen } from "./use-kitchen";

export function TabletDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { view, queue } = useKitchen();
  const signedIn = Boolean(useSession());
  const unsent = useSignal(queue.entries).some(isWaiting);
  const unpairing = useMutation({ mutationFn: unpair });

  function leave(): void {
    onClose();
    router.push(signedIn ? "/" : "/sign-in");
  }

  return (
    <Dialog title="This tablet" onClose={onClose}>
      <Text>{`Paired with ${view.storeName} as “${view.tabletName}”.`}</Text>
      {Platform.OS === "web" && !isSecureContext && (
        <Notice
          kind="warn"
          message="Without HTTPS, this page cannot reload offline or keep the screen on. Your changes are still kept."
        />
      )}
      <Button
        label={signedIn ? "Open the owner's app" : "Sign in as owner or manager"}
        variant="secondary"
        onPress={leave}
      />
      {unpairing.error && <Notice kind="error" message={messageOf(unpairing.error)} />}
      <Button
        label="Unpair this tablet"
        variant="danger"
        disabled={unsent}
        busy={unpairing.isPending}
        onPress={() => unpairing.mutate()}
      />
      <Text variant="caption" tone="muted">
        {unsent
          ? "It can be unpaired once its changes are sent."
          : "To use it in the kitchen again, it will need a new pairing code."}
      </Text>
    </Dialog>
  );
}
