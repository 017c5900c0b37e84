import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { signOut } from "@/features/sign-in/sign-in";
import { useIsActive } from "@/platform/app-state";
import { recognizeUser } from "@/platform/biometrics";
import { Button } from "@/ui/button";
import { CoverPage } from "@/ui/cover-page";
import { Column } from "@/ui/layout";
import { Notice } from "@/ui/notice";
import { unlocked } from "./lock";

export function LockScreen(): ReactNode {
  const active = useIsActive();
  const [failed, setFailed] = useState(false);
  const prompted = useRef(false);

  async function unlock(): Promise<void> {
    if (await recognizeUser("Unlock Daybake")) unlocked.set(true);
    else setFailed(true);
  }

  // Only in front, where a prompt can show, and only once, since closing it makes the app active.
  useEffect(() => {
    if (!active || prompted.current) return;
    prompted.current = true;
    void unlock();
  }, [active]);

  return (
    <CoverPage tagline="Locked on this phone.">
      {failed && (
        <Notice kind="warn" message="Not unlocked. Try again, or sign in with a code by email." />
      )}
      <Column gap="sm">
        <Button label="Unlock" icon={FingerprintPattern} onPress={() => void unlock()} />
        <Button label="Use email code" variant="secondary" onPress={signOut} />
      </Column>
    </CoverPage>
  );
}
