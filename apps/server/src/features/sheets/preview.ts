import type { Day } from "@daybake/core/days";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { catchUpFigures } from "../changes/refresh.ts";
import { planSheets } from "./planning/plan-sheets.ts";
import { reasonInWords } from "./reason-words.ts";

/** What the planner would put on any day's sheet, from the sales before it. It is not stored. */
export async function previewSheet(services: Services, store: Store, date: Day) {
  await catchUpFigures(services, store.id);
  const [plan] = await planSheets(services, store, { from: date, to: date });
  const items = (plan?.lines ?? []).map((line) => {
    const { productId, section, name, quantity, unit, kind, batchSize, batchName, why } = line;
    const reasons = (why?.reasons ?? []).map((reason) => {
      return { text: reasonInWords(reason, date, line), amount: reason.amount };
    });
    const demand = why && { expected: why.expected, low: why.low, high: why.high };
    return {
      section,
      name,
      quantity,
      unit,
      kind,
      productId,
      batchSize,
      batchName,
      ...demand,
      reasons,
    };
  });
  return { date, closed: plan?.closed ?? false, weather: plan?.weatherSummary ?? null, items };
}
