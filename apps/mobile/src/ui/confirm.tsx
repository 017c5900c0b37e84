import type { ReactNode } from "react";
import { createSignal, useSignal } from "@/platform/signal";
import { Button } from "./button";
import { Dialog } from "./dialog";
import { Column } from "./layout";
import { Text } from "./text";

interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead: "Remove". */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

const asked = createSignal<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Asks before going on. `Alert.alert` would do nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      asked.set(null);
      resolve(yes);
    };
    asked.set({ ...question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const question = useSignal(asked);
  if (!question) return null;
  const { title, message, action, cancel = "Cancel", destructive, answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text>{message}</Text>
      <Column gap="sm">
        <Button
          label={action}
          variant={destructive ? "danger" : "primary"}
          onPress={() => answer(true)}
        />
        <Button label={cancel} variant="secondary" onPress={() => answer(false)} />
      </Column>
    </Dialog>
  );
}
