import { Refusal } from "@daybake/core/refusal";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, CODE_SENT } from "@daybake/core/sign-in";
import { Redirect } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { messageOf } from "@/platform/failure";
import { useSignal } from "@/platform/signal";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { toast } from "@/ui/toast";
import { CodeBoxes } from "./code-boxes";
import { type CodeRequest, codeRequest, requestCode, verifyCode } from "./sign-in";

export function CodeScreen(): ReactNode {
  const request = useSignal(codeRequest);
  return request ? <CodeEntry {...request} /> : <Redirect href="/sign-in" />;
}

function CodeEntry({ email, resendAt }: CodeRequest): ReactNode {
  const [code, setCode] = useState("");
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const wait = useSecondsUntil(resendAt);

  async function attempt(work: () => Promise<void>): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    await work().catch((error: unknown) => {
      setFailure(messageOf(error));
      // After a lost connection the code may still be right, so it stays.
      if (error instanceof Refusal) setCode("");
    });
    setBusy(false);
  }

  function type(digits: string): void {
    if (busy || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) void attempt(() => verifyCode(email, digits));
  }

  const resend = (): Promise<void> =>
    attempt(async () => {
      await requestCode(email);
      toast.done("Only the newest code works.");
    });

  return (
    <Screen title="Enter your code" back="/sign-in" width="narrow">
      <Column gap="xs">
        <Text variant="strong">{email}</Text>
        <Text>{CODE_SENT}</Text>
      </Column>
      <Column>
        <CodeBoxes value={code} onChange={type} />
        {failure ? (
          <Notice kind="error" message={failure} />
        ) : (
          <Text variant="caption" tone="muted">
            A code works for {CODE_LIFETIME_MINUTES} minutes.
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <Button
          label="Sign in"
          busy={busy}
          disabled={code.length < CODE_LENGTH}
          onPress={() => attempt(() => verifyCode(email, code))}
        />
        <Button
          label={wait > 0 ? `Resend in ${wait} s` : "Resend"}
          variant="quiet"
          disabled={wait > 0 || busy}
          onPress={resend}
        />
      </Column>
    </Screen>
  );
}

// Read from the clock each time, since timers stop while the user is in their mail app.
function useSecondsUntil(instant: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return Math.ceil((instant - now) / 1000);
}
