import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useSavedPairing } from "@/features/kitchen/use-saved-pairing";
import { GestureRoot } from "@/platform/gesture-root";
import { resumeMonitoring } from "@/platform/monitoring";
import { watchNetwork } from "@/platform/network";
import { keepShellOffline } from "@/platform/offline-shell";
import { useSession } from "@/platform/session";
import { ConfirmHost } from "@/ui/confirm";
import { useFontsReady } from "@/ui/fonts";
import { useColors } from "@/ui/theme";
import { ToastHost } from "@/ui/toast";
import { RestoreSession } from "./restore-session";

export function RootLayout(): ReactNode {
  const { paper } = useColors();
  const session = useSession();
  const paired = useSavedPairing();
  useEffect(resumeMonitoring, []);
  useEffect(keepShellOffline, []);
  const fontsReady = useFontsReady();
  useEffect(watchNetwork, []);

  if (session === undefined) return <RestoreSession />;
  if (paired === undefined || !fontsReady) return null;
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }}
    >
      <GestureRoot>
        <StatusBar style="auto" />
        {/* Whole groups are guarded, since a guard on a mistyped screen name lets everyone in. */}
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected
            guard={session !== null}
            redirectTo={paired ? "kitchen" : "(signed-out)"}
          >
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={session === null} redirectTo="(signed-in)">
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
          <Stack.Screen name="kitchen" />
        </Stack>
        <ConfirmHost />
        <ToastHost />
      </GestureRoot>
    </ThemeProvider>
  );
}
