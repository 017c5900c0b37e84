// What a till's own script sends under the store's key.
import { decimal, flag, text, whole } from "@daybake/core/fields";
import { toMajorUnits } from "@daybake/core/money";
import { Refusal } from "@daybake/core/refusal";
import { fileAnswers } from "@daybake/core/till-files";
import {
  isoMomentReader,
  MAX_ITEM_NAME,
  MAX_QUANTITY,
  MAX_REVENUE,
  type SaleLine,
  tidyText,
} from "@daybake/tills";
import * as yup from "yup";
import type { ImportResult } from "../../platform/database/tables/sales.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { importSales, latestSaleDate } from "../sales/import-sales.ts";

const MAX_SENT_LINES = 2000;

const sentLine = yup.object({
  soldAt: text("soldAt", 40).required(),
  item: text("item", MAX_ITEM_NAME).required(),
  quantity: decimal("quantity", -MAX_QUANTITY, MAX_QUANTITY).required(),
  total: whole(
    "total, in the smallest unit of the currency,",
    -MAX_REVENUE,
    MAX_REVENUE,
  ).nullable(),
  receipt: text("receipt", 200).nullable(),
  category: text("category", MAX_ITEM_NAME).nullable(),
});

export const sentSales = yup.object({
  lines: yup
    .array(sentLine.required())
    .required()
    .max(MAX_SENT_LINES, `Send up to ${MAX_SENT_LINES} lines at a time, or a file.`),
  replace: flag("replace"),
});

export const sentFile = fileAnswers.omit(["columns"]).shape({
  replace: flag("replace"),
  skipUnread: flag("skipUnread"),
});

type SentSales = yup.InferType<typeof sentSales>;

export function receiveSales(
  services: Services,
  store: Store,
  keyName: string,
  { lines, replace }: SentSales,
): Promise<ImportResult> {
  const readMoment = isoMomentReader(store.timezone);
  const latest = latestSaleDate(store, services.clock);

  const sales = lines.map(({ soldAt, quantity, total, receipt, ...names }, index): SaleLine => {
    const refusal = (field: string, fault: string): Refusal => {
      return new Refusal("invalid", `${field} ${fault}.`, `lines[${index}].${field}`);
    };
    const moment = readMoment(soldAt);
    const item = tidyText(names.item);
    if (!moment) throw refusal("soldAt", "must be like 2027-03-31 or 2027-03-31T08:15:00Z");
    if (moment.date > latest) throw refusal("soldAt", "is in the future");
    if (item === "") throw refusal("item", "is required");
    // Two requests could not otherwise tell a second sale in that minute from a repeat.
    if (moment.seconds !== null && !receipt) throw refusal("receipt", "is required with a time");
    const category = tidyText(names.category ?? "") || undefined;
    const revenue = total == null ? null : toMajorUnits(total, store.currency);
    return { ...moment, item, quantity, revenue, category, receipt: receipt ?? "" };
  });
  const origin = { name: keyName, keyName, source: "api", replace, isLatest: true } as const;
  return importSales(services, store, sales, origin);
}
