export { memo } from "./cells/memo.ts";
export { itemKey, nameList, tidyText, wordKey } from "./cells/names.ts";
export { decimalMarkOf, parseNumber } from "./cells/numbers.ts";
export { isoMomentReader } from "./cells/zone-labels.ts";
export { DailyTotals, exactSum } from "./daily-totals.ts";
export { Items, nameWithVariant, type SoldItem } from "./items.ts";
export { describeUnread, type Reading, readSales } from "./read-sales.ts";
export * from "./sale-line.ts";
export { readTable } from "./table/read-table.ts";
