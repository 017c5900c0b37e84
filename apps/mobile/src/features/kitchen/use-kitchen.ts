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

function eventsOf(day: DayView, entries: Entry[]): KitchenEvent[] {
  const own = entries.flatMap(({ event, refusal }) => {
    return event.date === day.date && refusal === undefined ? [event] : [];
  });
  // Where both have an event, the server's copy has the time that counts.
  return [...new Map([...own, ...day.events].map((event) => [event.id, event])).values()];
}

/** Nothing for a day that the tablet has not been told about. */
export function useWorkDay(date: Day): WorkDay | undefined {
  const { view, queue } = useKitchen();
  const entries = useSignal(queue.entries);
  return useMemo(() => {
    const day = view.days.find((each) => each.date === date);
    if (!day) return undefined;
    const { products, notes } = foldDay(eventsOf(day, entries));
    return {
      ...day,
      recordOf: (productId) => products.get(productId) ?? NOTHING_RECORDED,
      noteChanges: notes,
      record(...actions) {
        const { at, turn } = nextStamp(eventsOf(day, queue.entries.get()), serverNow(view));
        queue.add(actions.map((action) => ({ ...action, id: newId(), date, at, turn })));
      },
      timeOf: (at) => timeFromMinutes(MINUTES_PER_DAY * 1.5 + (at - day.noonAt) / 60_000),
    };
  }, [view, date, entries, queue]);
}
