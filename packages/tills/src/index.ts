export { memo } from "./cells/memo.ts";
export { itemKey, nameList, tidyText, wordKey } from "./cells/names.ts";
export { decimalMarkOf, parseNumber } from "./cells/numbers.ts";
export { isoMomentReader } from "./cells/zone-labels.ts";
export { type DailyTotal, DailyTotals, exactSum } from "./daily-totals.ts";
export { Items, nameWithVariant, type SoldItem } from "./items.ts";
export {
  describeUnread,
  type Reading,
  type ReadOptions,
  readSales,
  type UnreadRow,
} from "./read-sales.ts";
export * from "./sale-line.ts";
export { readTable, type Table } from "./table/read-table.ts";
