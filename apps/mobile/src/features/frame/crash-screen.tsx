import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { reportCrash } from "@/platform/monitoring";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import { Empty } from "@/ui/states";
import { useColors } from "@/ui/theme";

/** Stands in for the whole app when a screen fails to draw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Column role="main" grow justify="center" style={{ backgroundColor: useColors().paper }}>
      <Empty
        icon={TriangleAlert}
        title="This screen could not be shown."
        message="What you have saved is safe."
      >
        <Button label="Try again" onPress={retry} />
      </Empty>
    </Column>
  );
}
