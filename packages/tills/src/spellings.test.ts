import { addDays } from "@daybake/core/days";
import * as fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { read } from "./testing/read.ts";

const ITEMS = [
  "Croissant",
  "Éclair café",
  "Käsestange",
  'Tart, 8"',
  "Baker's dozen; mixed",
  "7 grain",
];

const sale = fc.record({
  date: fc.nat(400).map((days) => addDays("2026-01-01", days)),
  minutes: fc.integer({ min: 1, max: 1439 }),
  item: fc.constantFrom(...ITEMS),
  quantity: fc.integer({ min: -3, max: 40 }).filter(Boolean),
  cents: fc.integer({ min: 1, max: 250_000 }),
});

// A file needs one date that shows its order.
const SETTLING = { date: "2026-03-25", minutes: 480, item: "Éclair café", quantity: 1, cents: 250 };
const sales = fc.array(sale, { maxLength: 12 }).map((some) => [...some, SETTLING]);

const pad = (number) => String(number).padStart(2, "0");
const inLocale = (locale, options) => (date) => {
  return new Date(date).toLocaleDateString(locale, { ...options, timeZone: "UTC" });
};

const DATES = {
  iso: (date) => date,
  compact: (date) => date.replaceAll("-", ""),
  serial: (date) => String(Date.parse(date) / 86_400_000 + 25_569),
  ...Object.fromEntries(
    ["en-US", "en-GB", "de", "fr", "nl", "es", "it", "da", "sv", "pl"].flatMap((locale) => {
      return ["short", "medium", "full"].map((dateStyle) => {
        return [`${locale} ${dateStyle}`, inLocale(locale, { dateStyle })];
      });
    }),
  ),
};

const TIMES = {
  plain: (minutes) => `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`,
  seconds: (minutes) => `${Math.floor(minutes / 60)}:${pad(minutes % 60)}:00`,
  twelve: (minutes) => {
    return `${Math.floor(minutes / 60) % 12 || 12}:${pad(minutes % 60)} ${minutes < 720 ? "AM" : "PM"}`;
  },
};

const money = (locale, options) => (amount) => {
  return amount.toLocaleString(locale, { style: "currency", currency: "EUR", ...options });
};

const AMOUNTS = {
  point: (amount) => amount.toFixed(2),
  comma: (amount) => amount.toFixed(2).replace(".", ","),
  accounting: money("en-US", { currency: "USD", currencySign: "accounting" }),
  german: money("de"),
  dutch: money("nl"),
  french: (amount) => money("fr")(amount).replaceAll("\u202f", "\u00a0"),
  swiss: money("de-CH", { currency: "CHF" }),
};

const HEADERS = [
  ["Date", "Time", "Item", "Quantity", "Total", "Unit price"],
  ["sale_date", "sale_time", "product_name", "qty", "net_sales", "unit_price"],
  ["Datum", "Uhrzeit", "Artikel", "Menge", "Umsatz (EUR)", "Einzelpreis"],
  ["Date", "Heure", "Désignation", "Quantité", "Montant TTC", "Prix unitaire"],
];

const oneOf = (choices) => fc.constantFrom(...Object.keys(choices));

const layout = fc.record({
  header: fc.constantFrom(...HEADERS),
  letters: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  isPerUnit: fc.boolean(),
  hasTitle: fc.boolean(),
  hasGaps: fc.boolean(),
  hasTotals: fc.boolean(),
});

const text = fc.record({
  date: oneOf(DATES),
  time: oneOf(TIMES),
  amount: oneOf(AMOUNTS),
  delimiter: fc.constantFrom(",", ";", "\t", "|"),
  newline: fc.constantFrom("\n", "\r\n", "\r"),
  quotes: fc.boolean(),
  encoding: fc.constantFrom("utf8", "utf16le", "utf16be", "cp1252"),
  addBOM: fc.boolean(),
});

function table(sold, how, cellsOf) {
  const { header, letters, order, isPerUnit } = how;
  const names = header.toSpliced(isPerUnit ? 4 : 5, 1).map((name) => name[letters]());
  const amountOf = ({ cents, quantity }) => (isPerUnit ? cents : cents * quantity) / 100;
  const rows = [names, ...sold.map((one) => cellsOf(one, amountOf(one)))];
  if (how.hasTotals) rows.push(["Total", "", "", "99", ""]);
  const placed = rows.map((cells) => order.map((column) => cells[column]));
  const spaced = how.hasGaps ? placed.flatMap((cells) => [cells, [""]]) : placed;
  return how.hasTitle ? [["Sales report"], ["Printed", "2027-03-01"], ...spaced] : spaced;
}

async function expectToReadBack(bytes, sold) {
  const { sales: lines, unread } = await read(bytes);
  expect(unread).toEqual([]);
  expect(
    lines.map(({ date, seconds, item, quantity, revenue }) => {
      const cents = Math.round((100 * revenue) / quantity);
      return { date, minutes: seconds / 60, item, quantity, cents };
    }),
  ).toEqual(sold.map((one) => ({ ...one })));
}

test("sales written as text in any supported spelling read back the same", async () => {
  await fc.assert(
    fc.asyncProperty(sales, layout, text, async (sold, how, { encoding, addBOM, ...style }) => {
      const rows = table(sold, how, ({ date, minutes, item, quantity }, amount) => [
        DATES[style.date](date),
        TIMES[style.time](minutes),
        item,
        String(quantity),
        AMOUNTS[style.amount](amount),
      ]);
      const csv = Papa.unparse(rows, style);
      const bytes = iconv.encode(csv, encoding, {
        addBOM: encoding.startsWith("utf16") || (addBOM && encoding === "utf8"),
      });
      // A code page lacks some letters, and its "é|" is also a letter of Shift JIS.
      fc.pre(iconv.decode(bytes, encoding) === csv);
      fc.pre(encoding !== "cp1252" || style.delimiter !== "|");
      await expectToReadBack(bytes, sold);
    }),
    { numRuns: 300 },
  );
});

test("sales in a workbook's own date, time and number cells read back the same", async () => {
  await fc.assert(
    fc.asyncProperty(sales, layout, async (sold, how) => {
      const rows = table(sold, how, ({ date, minutes, item, quantity }, amount) => [
        { value: new Date(date), format: "mm/dd/yyyy" },
        { value: minutes / 1440, format: "h:mm" },
        item,
        quantity,
        { value: amount, format: "#,##0.00" },
      ]);
      await expectToReadBack(await writeExcelFile(rows).toBuffer(), sold);
    }),
    { numRuns: 40 },
  );
});

test("any bytes give a reading or a refusal, never a crash", async () => {
  const cell = fc.oneof(
    fc.constantFrom("Date", "Item", "Qty", "Total", "2027-03-15", "1/2/27", "1,234", '"', "Bun"),
    fc.string({ maxLength: 6, unit: "binary" }),
  );
  const file = fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 6 }).map((rows) => rows.map(String)),
  );
  await fc.assert(
    fc.asyncProperty(file, async (content) => {
      const outcome = await read(content).then(
        () => "Reading",
        (error) => error.name,
      );
      expect(["Reading", "Refusal"]).toContain(outcome);
    }),
    { numRuns: 300 },
  );
});
