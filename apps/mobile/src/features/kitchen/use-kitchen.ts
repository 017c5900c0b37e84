import type { Day } from "@daybake/core/days";
import {
  foldDay,
  type KitchenDay,
  nextStamp,
  NOTHING_RECORDED,
  type ProductRecord,
} from "@daybake/core/kitchen-day";
import type { KitchenAction, KitchenEvent } from "@daybake/core/kitchen-events";
import { MINUTES_PER_DAY, type Time, timeFromMinutes } from "@daybake/core/times";
import type { UseQueryResult } from "@tanstack/react-query";
import { createContext, use, useMemo } from "react";
import { newId } from "@/platform/new-id";
import { useSignal } from "@/platform/signal";
import { type DayView, type KitchenView, type Product, serverNow } from "./kitchen-view";
import type { Entry, Queue } from "./queue";

export interface Kitchen {
  view: KitchenView;
  query: UseQueryResult<KitchenView>;
  queue: Queue;
  today: Day;
  products: Map<string, Product>;
}

export const KitchenContext = createContext<Kitchen | null>(null);

export function useKitchen(): Kitchen {
  const kitchen = use(KitchenContext);
  if (!kitchen) throw new Error("Only the screens of a paired tablet have a kitchen.");
  return kitchen;
}

/** A day as the server last gave it, with this tablet's own changes laid over it. */
export interface WorkDay extends DayView {
  recordOf: (productId: string) => ProductRecord;
  noteChanges: KitchenDay["notes"];
  record: (...actions: KitchenAction[]) => void;
  /** What the store's clock showed at an instant of this day. */
  timeOf: (at: number) => Time;
}

/** The server's events, and those of the tablet's own that were not saved by the time of `view`. */
function eventsOf(view: KitchenView, day: DayView, entries: Entry[]): KitchenEvent[] {
  const own = entries.flatMap(({ event, refusal, receivedAt = Infinity }) => {
    const counts = event.date === day.date && refusal === undefined && receivedAt >= view.now;
    // The server brings a time from the future back to the present, and so must this.
    return counts ? [{ ...event, at: Math.min(event.at, receivedAt) }] : [];
  });
  return [...day.events, ...own];
}

/** The last day before today on which the store was open, if the tablet knows it. */
export function useLastWorkDay(): WorkDay | undefined {
  const { view, today } = useKitchen();
  return useWorkDay(
    view.days.findLast(({ date, status }) => date < today && status !== "closed")?.date,
  );
}

/** Nothing for a day that the tablet has not been told about. */
export function useWorkDay(date: Day | undefined): WorkDay | undefined {
  const { view, queue } = useKitchen();
  const entries = useSignal(queue.entries);
  return useMemo(() => {
    const day = view.days.find((each) => each.date === date);
    if (!day) return undefined;
    const { products, notes } = foldDay(eventsOf(view, day, entries));
    return {
      ...day,
      recordOf: (productId) => products.get(productId) ?? NOTHING_RECORDED,
      noteChanges: notes,
      record(...actions) {
        const { at, turn } = nextStamp(eventsOf(view, day, queue.entries.get()), serverNow(view));
        queue.add(actions.map((action) => ({ ...action, id: newId(), date: day.date, at, turn })));
      },
      timeOf: (at) => timeFromMinutes(MINUTES_PER_DAY * 1.5 + (at - day.noonAt) / 60_000),
    };
  }, [view, date, entries, queue]);
}
