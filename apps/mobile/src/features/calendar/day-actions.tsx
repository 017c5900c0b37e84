import type { Day } from "@daybake/core/days";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";

export function DayActions({ date }: { date: Day }): ReactNode {
  return (
    <Column gap="sm">
      <Button
        label="Mark closed / partial"
        variant="secondary"
        onPress={() => router.push(`/closure?date=${date}`)}
      />
      <Button
        label="Busier / slower"
        variant="secondary"
        onPress={() => router.push(`/hint?date=${date}`)}
      />
    </Column>
  );
}
