// Works out which column is which, and asks where the names do not say.
import { Refusal } from "@daybake/core/refusal";
import {
  COLUMN_ROLES,
  type ColumnRole,
  type FileAnswers,
  type FileColumns,
  FileNeedsAnswer,
  type FileShape,
  NO_COLUMN,
} from "@daybake/core/till-files";
import { parseDate } from "../cells/moments.ts";
import { itemKey, nameList, tidyText, wordKey } from "../cells/names.ts";
import { columnsNamed } from "../table/header.ts";
import type { Row } from "../table/sheet.ts";
import { COLUMN_NAMES } from "./column-names.ts";
import { choosePricing, type Pricing } from "./prices.ts";
import { ColumnProfile } from "./profile.ts";
import { type Role, type Till, TILLS } from "./tills.ts";

export type Columns = Partial<Record<Role, number>>;

export interface Layout {
  till: Till | undefined;
  shape: FileShape;
  header: Row;
  labels: string[];
  columns: Columns;
  statuses: number[];
  undone: number[];
  pricing: Pricing | undefined;
  /** Whether the date column's cells carry real times. */
  datesHaveClock: boolean;
  /** In a grid: the columns that each hold one item's, or one day's, quantities. */
  grid: number[];
}

const NUMBER_ROLES: Role[] = ["quantity", "netTotal", "total", "gross", "unitPrice", "price"];
const PRICE_ROLES = NUMBER_ROLES.slice(1);
// These mean a count in one file and money in the next.
const COUNT_OR_MONEY = new Set(["amount", "sales", "total", "value", "sum", "ventas", "ventes"]);
const SHOWN_ROWS = 5;

export function findLayout(header: Row, sample: Row[], answers: FileAnswers): Layout {
  const till = TILLS.find(({ knownBy }) => {
    return knownBy.some((names) => {
      return nameList(names).every((name) => columnsNamed(header.cells, [name]).length > 0);
    });
  });
  const profiles = header.cells.map((_, column) => new ColumnProfile(column, header.cells, sample));
  const names = { ...COLUMN_NAMES, ...till?.columns };
  const columns = assignColumns(header, profiles, names, answers);
  const dateColumns = profiles.filter(({ column }) => parseDate(header.cells[column] ?? ""));
  const spare = profiles.filter(({ column, isAside }) => {
    return !isAside && !Object.values(columns).includes(column);
  });

  const shape = answers.shape ?? shapeOf(columns, spare, dateColumns.length, sample);
  let grid: ColumnProfile[] = [];
  if (shape === "item-columns") grid = spare.filter((one) => one.holdsNumbers || !one.holdsWords);
  if (shape === "item-columns") requireOwnNames(header, grid);
  if (shape === "date-columns") {
    grid = dateColumns;
    columns.item ??= profiles.find(({ holdsWords }) => holdsWords)?.column;
  }

  const layout: Layout = {
    till,
    shape,
    header,
    labels: profiles.map(({ label }) => label),
    columns,
    statuses: columnsNamed(header.cells, names.status),
    undone: columnsNamed(header.cells, names.undone).filter((column) => {
      // A column of refunded amounts or counts is not a mark on the row.
      return profiles[column]?.values.every((value) => !/^[\d.,$€£-]{2,}$|^[2-9]$/.test(value));
    }),
    pricing: shape === "lines" ? choosePricing(columns, sample) : undefined,
    datesHaveClock: profiles[columns.date ?? -1]?.hasClock ?? false,
    grid: grid.map(({ column }) => column),
  };

  const unclear: ColumnRole[] = [];
  if (shape === "date-columns" ? grid.length === 0 : columns.date === undefined)
    unclear.push("date");
  if (shape === "item-columns" ? grid.length === 0 : columns.item === undefined)
    unclear.push("item");
  if (shape === "lines" && columns.quantity === undefined && !till && !answers.columns?.quantity) {
    if (holdsReceipts(header, profiles[columns.item ?? -1])) throw receiptsRefusal();
    const price = profiles[layout.pricing?.column ?? -1];
    const mayBeCount = price?.holdsCounts && COUNT_OR_MONEY.has(wordKey(price.label));
    const hasCounts = spare.some((one) => one.holdsCounts && !one.isSerial);
    // Otherwise each row is one piece, as in a plain list of what was rung up.
    if (mayBeCount || hasCounts || isOneRowPerDayAndItem(layout, sample)) unclear.push("quantity");
  }
  if (unclear.length > 0) throw columnsQuestion(layout, sample, unclear);
  return layout;
}

function assignColumns(
  header: Row,
  profiles: ColumnProfile[],
  names: Partial<Record<Role, string[]>>,
  answers: FileAnswers,
): Columns {
  const columns: Columns = {};
  const settled = new Set<Role>();
  for (const role of COLUMN_ROLES) {
    const answer = answers.columns?.[role];
    if (!answer) continue;
    const chosen = profiles.find(({ label }) => itemKey(label) === itemKey(answer));
    if (!chosen && answer !== NO_COLUMN) {
      const labels = profiles.map(({ label }) => label).join(", ");
      throw new Refusal("invalid", `This file has no column "${answer}". It has: ${labels}.`);
    }
    if (chosen) columns[role === "total" ? "netTotal" : role] = chosen.column;
    settled.add(role);
    if (role === "total") settled.add("netTotal").add("gross");
    if (chosen && role === "unitPrice") PRICE_ROLES.forEach((other) => settled.add(other));
  }

  const isFree = ({ column }: ColumnProfile): boolean => !Object.values(columns).includes(column);
  for (const [role, roleNames] of Object.entries(names) as [Role, string[]][]) {
    if (settled.has(role)) continue;
    const named = columnsNamed(header.cells, roleNames).flatMap((at) => profiles[at] ?? []);
    const found = named.filter(isFree).find((profile) => fits(role, profile));
    if (found) columns[role] = found.column;
  }

  if (/^net/i.test(profiles[columns.quantity ?? -1]?.label ?? "")) delete columns.refunded;

  // Dates and times are known by their look, so a lone column of them needs no known name.
  const lone = (test: (profile: ColumnProfile) => boolean): number | undefined => {
    const found = profiles.filter((one) => isFree(one) && !one.holdsNumbers && test(one));
    return found.length === 1 ? found[0]?.column : undefined;
  };
  if (!settled.has("date")) columns.date ??= lone((profile) => profile.holdsDates);
  if (!settled.has("time") && !profiles[columns.date ?? -1]?.hasClock) {
    columns.time ??= lone((profile) => profile.holdsTimes && !profile.holdsDates);
  }
  return columns;
}

/** Keeps `Day` full of weekdays from being the date, and `Time` full of "Morning" the time. */
function fits(role: Role, profile: ColumnProfile): boolean {
  if (role === "date") return profile.holdsDates;
  if (role === "time") return profile.holdsTimes;
  if (role === "quantity") return true;
  if (role === "item")
    return (
      profile.values.length > 0 && !(wordKey(profile.label) === "items" && profile.holdsCounts)
    );
  return !NUMBER_ROLES.includes(role) || profile.holdsNumbers;
}

function shapeOf(
  columns: Columns,
  spare: ColumnProfile[],
  datesInHeader: number,
  sample: Row[],
): FileShape {
  if (columns.date === undefined) return datesInHeader > 1 ? "date-columns" : "lines";
  if (columns.item !== undefined) return "lines";
  const counted = spare.filter(({ holdsNumbers }) => holdsNumbers);
  // A column full of words is more likely the items, under a name that is not known.
  const hasWords = spare.some((one) => one.holdsWords && one.values.length > sample.length / 2);
  const dates = new Set(sample.map(({ cells }) => cells[columns.date ?? -1]));
  const isRowPerDay = dates.size === sample.length && sample.length > 1;
  const mayBeItems = hasWords && !(isRowPerDay && counted.length > 2);
  const isGrid = counted.some(({ holdsCounts }) => holdsCounts) && !mayBeItems;
  return isGrid && (columns.quantity === undefined || counted.length > 2)
    ? "item-columns"
    : "lines";
}

/** Such as Made and Sold under each item, whose own name stands in a row above. */
function requireOwnNames({ cells }: Row, grid: ColumnProfile[]): void {
  const byName = Map.groupBy(cells, itemKey);
  const twice = grid.find(({ label }) => (byName.get(itemKey(label))?.length ?? 0) > 1);
  if (!twice) return;
  const advice = "Keep one column for each item, with its name over the units sold.";
  throw new Refusal("invalid", `The header has "${twice.label}" more than once. ${advice}`);
}

/** A row per receipt, its items run together in one cell, as in `Latte, 2 x Scone`. */
function holdsReceipts(header: Row, items: ColumnProfile | undefined): boolean {
  if (columnsNamed(header.cells, ["Total collected"]).length > 0) return true;
  const lists = items?.values.filter((value) => /(^|, ?)\d+ ?[x×] \p{L}/u.test(value)) ?? [];
  return lists.length > (items?.values.length ?? 0) / 10;
}

function receiptsRefusal(): Refusal {
  const cause = "This file has a row for each receipt, and Daybake needs one for each item sold.";
  const advice = "In Square, export the item details; in Loyverse, the receipts by item.";
  return new Refusal("invalid", `${cause} ${advice}`);
}

/** Daily totals whose quantities were not found, rather than single sales. */
function isOneRowPerDayAndItem(layout: Layout, sample: Row[]): boolean {
  const { date = -1, item = -1, time, receipt } = layout.columns;
  if (time !== undefined || receipt !== undefined || layout.datesHaveClock) return false;
  const pairs = new Set(sample.map(({ cells }) => `${cells[date]} ${cells[item]}`));
  return sample.length > 20 && pairs.size === sample.length;
}

export function fileColumns(layout: Layout, sample: Row[]): FileColumns {
  const { shape, columns, pricing, labels } = layout;
  const priced = pricing?.isPerUnit ? { unitPrice: pricing.column } : { total: pricing?.column };
  const shown: Columns = { ...columns, total: undefined, unitPrice: undefined, ...priced };
  const named = COLUMN_ROLES.map((role) => [role, labels[shown[role] ?? -1]]);
  const rows = sample.slice(0, SHOWN_ROWS).map(({ cells }) => {
    return labels.map((_, column) => tidyText(cells[column] ?? "").slice(0, 100));
  });
  return {
    shape,
    columns: Object.fromEntries(named.filter(([, label]) => label)),
    firstRows: { header: labels, rows },
  };
}

function columnsQuestion(layout: Layout, sample: Row[], unclear: ColumnRole[]): FileNeedsAnswer {
  const wanted = new Intl.ListFormat("en").format(unclear.map((role) => `the ${role}`));
  const needed = unclear.includes("date") ? " Each row needs a day, a month and a year." : "";
  const message = `It is not clear which column holds ${wanted}.${needed}`;
  return new FileNeedsAnswer({ kind: "columns", message, unclear, ...fileColumns(layout, sample) });
}
