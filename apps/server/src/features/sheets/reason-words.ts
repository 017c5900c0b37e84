import type { Day } from "@daybake/core/days";
import type { Reason, ReasonKind } from "@daybake/planner";
import type { Product } from "../../platform/database/tables/menu.ts";

const weekdayName = new Intl.DateTimeFormat("en", { weekday: "long", timeZone: "UTC" });

/** One of the planner's steps, as a baker would say it. */
export function reasonInWords(
  { kind, name = "", amount }: Reason,
  date: Day,
  { batchSize }: Pick<Product, "batchSize">,
): string {
  const more = amount > 0;
  const words: Record<ReasonKind, string> = {
    usual: `A usual ${weekdayName.format(new Date(date))}`,
    "starting-quantity": "Your starting quantity",
    "sells-like": `Sells like ${name}`,
    "no-history": "No sales to go by yet",
    closed: "Closed",
    "not-offered": "Not made on this day",
    "recent-sales": more ? "Selling better lately" : "Selling less lately",
    season: more ? "Busier at this time last year" : "Quieter at this time last year",
    holiday: name,
    "before-holiday": `Just before ${name}`,
    "after-holiday": `Just after ${name}`,
    "next-to-closure": "Next to a closed day",
    "school-holiday": "School holidays",
    event: name,
    weather: "The weather",
    hint: more ? "Your hint: busier" : "Your hint: slower",
    "partly-open": "Open part of the day",
    margin: more ? "Extra, against selling out" : "Fewer, against leftovers",
    "carried-in": "Kept from earlier days",
    batch: `In batches of ${batchSize}`,
    minimum: "Up to your minimum",
    trial: "A trial, to see if it sells again",
  };
  return words[kind];
}
