import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";
import type { CalendarDay } from "./calendar";

type Day = Pick<CalendarDay, "date"> & Partial<CalendarDay>;

export function DayActions({ day: { date, open, closure } }: { day: Day }): ReactNode {
  const usuallyClosed = open === false && !closure;
  const actions: [label: string, href: Href][] = [
    usuallyClosed
      ? ["Open this day", `/closure?date=${date}&open=1`]
      : ["Mark closed / partial", `/closure?date=${date}`],
    ["Busier / slower", `/hint?date=${date}`],
    ["Add an event", `/events/new?date=${date}`],
    ["Add an order", `/orders/new?date=${date}`],
  ];
  return (
    <Column gap="sm">
      {actions.map(([label, href]) => (
        <Button key={label} label={label} variant="secondary" onPress={() => router.push(href)} />
      ))}
    </Column>
  );
}
