import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useIsActive } from "@/platform/app-state";
import { blankInSwitcher } from "@/platform/biometrics";
import { useSession } from "@/platform/session";
import { useSignal } from "@/platform/signal";
import { concealed } from "@/ui/concealed";
import { CoverPage } from "@/ui/cover-page";
import { lockAfterAbsence, unlocked } from "./lock";
import { LockScreen } from "./lock-screen";

/** Covers its children while the app is locked or out of use. They stay mounted, with all typed text. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const lockIsOn = useSession()?.lock === true;
  const locked = !useSignal(unlocked) && lockIsOn;
  const covered = (!useIsActive() && lockIsOn) || locked;

  useEffect(lockAfterAbsence, []);
  useEffect(() => (lockIsOn ? blankInSwitcher() : undefined), [lockIsOn]);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  useLayoutEffect(() => {
    concealed.set(covered);
    return () => concealed.set(false);
  }, [covered]);

  return (
    <>
      <View collapsable={false} aria-hidden={covered} style={{ flex: 1 }}>
        {children}
      </View>
      {covered && (
        <View style={StyleSheet.absoluteFill}>
          {locked ? <LockScreen /> : <CoverPage tagline="Hidden while you are away." />}
        </View>
      )}
    </>
  );
}
