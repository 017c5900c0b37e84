import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { formatDay } from "@/ui/format";
import { Notice } from "@/ui/notice";
import { useClosedChecks } from "./calendar";

/** One day at a time, the newest first. */
export function ClosedCheckBanner(): ReactNode {
  const day = useClosedChecks().data?.days.find(({ closedCheck }) => closedCheck === "asked");
  if (!day) return null;
  return (
    <Notice
      kind="warn"
      title="Were you closed?"
      message={`Sales on ${formatDay(day.date, "long")} were far below normal.`}
    >
      <Button
        label="Answer"
        variant="secondary"
        onPress={() => router.push(`/closed-check/${day.date}`)}
      />
    </Notice>
  );
}
