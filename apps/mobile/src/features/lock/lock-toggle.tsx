import { useQuery } from "@tanstack/react-query";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import type { ReactNode } from "react";
import { useSavePrefs } from "@/features/account/profile";
import { rememberOnDevice } from "@/features/sign-in/known-users";
import { readSensor, recognizeUser, type Sensor } from "@/platform/biometrics";
import { updateSession, useSession } from "@/platform/session";
import { toast } from "@/ui/toast";
import { Toggle } from "@/ui/toggle";
import { unlocked } from "./lock";

const EXPLANATIONS: Record<Sensor, string> = {
  ready: "Asks for your fingerprint or face on opening, and after 5 minutes away.",
  "not-enrolled": "No fingerprint or face is set up on this phone. Add one in its settings first.",
  missing:
    "This phone has no fingerprint reader, or Face ID is turned off for Daybake in Settings.",
  browser: "A browser cannot read your fingerprint. Turn this on in the phone app.",
};

export function LockToggle(): ReactNode {
  const session = useSession();
  const savePrefs = useSavePrefs();
  // Read again whenever the app returns, perhaps from the phone's settings.
  const { data: sensor } = useQuery({ queryKey: ["sensor"], queryFn: readSensor, staleTime: 0 });
  if (!session) return null;
  const { email, lock: isOn = false } = session;

  async function change(lock: boolean): Promise<void> {
    // One success first, so that nobody locks themself out.
    if (lock && !(await recognizeUser("Turn on the lock"))) {
      return toast.error("You were not recognised, so the lock stays off.");
    }
    unlocked.set(true);
    await updateSession({ lock });
    // The lock belongs to this phone, so it changes offline too.
    await Promise.allSettled([
      rememberOnDevice(email, { lock }),
      savePrefs({ biometricLock: lock }),
    ]);
  }

  return (
    <Toggle
      icon={FingerprintPattern}
      label="Fingerprint lock"
      detail={sensor && EXPLANATIONS[sensor]}
      value={isOn}
      disabled={!isOn && sensor !== "ready"}
      onChange={(lock) => void change(lock)}
    />
  );
}
