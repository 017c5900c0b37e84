import { SplashScreen } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useIsActive } from "@/platform/app-state";
import { restoreSession, session } from "@/platform/session";
import { Button } from "@/ui/button";
import { CoverPage } from "@/ui/cover-page";
import { Column } from "@/ui/layout";

/** Reads the saved session. A locked phone refuses, so it tries again each time the app returns. */
export function RestoreSession(): ReactNode {
  const active = useIsActive();
  const [failed, setFailed] = useState(false);

  function restore(): void {
    restoreSession().catch(() => {
      setFailed(true);
      void SplashScreen.hideAsync();
    });
  }
  useEffect(restore, [active]);

  if (!failed) return null;
  return (
    <CoverPage tagline="Your saved sign-in could not be read.">
      <Column gap="sm">
        <Button label="Try again" onPress={restore} />
        <Button label="Use email code" variant="secondary" onPress={() => session.set(null)} />
      </Column>
    </CoverPage>
  );
}
