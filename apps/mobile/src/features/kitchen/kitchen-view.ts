import type { Day } from "@daybake/core/days";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { InferResponseType } from "hono/client";
import { useEffect, useState } from "react";
import { json } from "@/platform/api-client";
import { KEPT } from "@/platform/query-cache";
import { kitchenApi } from "./pairing";

const POLL_MS = 20_000;
const DAY_CHECK_MS = 5000;

export type KitchenView = InferResponseType<typeof kitchenApi.$get> & {
  /** What to add to this device's clock to get the server's. */
  clockOffset: number;
};
export type DayView = KitchenView["days"][number];
export type Line = DayView["lines"][number];
export type Product = KitchenView["products"][number];

async function readKitchen(): Promise<KitchenView> {
  const view = await json(kitchenApi.$get());
  return { ...view, clockOffset: view.now - Date.now() };
}

export function useKitchenView(): UseQueryResult<KitchenView> {
  return useQuery({
    queryKey: ["kitchen"],
    queryFn: readKitchen,
    refetchInterval: POLL_MS,
    ...KEPT,
  });
}

/** The time by the server's clock, however wrong the device's own is. */
export function serverNow(view: KitchenView): number {
  return Math.max(Date.now() + view.clockOffset, view.now);
}

function dateNow(view: KitchenView): Day | null {
  const now = serverNow(view);
  return view.days.find((day) => now < day.endsAt)?.date ?? null;
}

/** The trading day, which turns by itself. Null once the device has outlived the days it knows. */
export function useTradingDate(view: KitchenView): Day | null {
  const [checked, setChecked] = useState(() => ({ view, date: dateNow(view) }));
  if (checked.view !== view) setChecked({ view, date: dateNow(view) });
  useEffect(() => {
    const timer = setInterval(() => {
      const date = dateNow(view);
      setChecked((last) => (last.date === date ? last : { view, date }));
    }, DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, [view]);
  return checked.date;
}
