import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { exported, read } from "./testing/read.ts";

// Each file's till, then its totals.
const EXPORTS = {
  // A refund, a discount, a thousands mark, and an item renamed under one token.
  "square.csv": [
    "Square",
    "2027-02-15 Latte (Large): 1 for 6.25",
    "2027-02-15 Morning Bun: 2 for 9",
    "2027-02-15 Wedding Cake: 1 for 1200",
    "2027-02-16 Morning Bun: 2 for 7.65",
  ],
  // The menu's price includes the tax that Net Sales leaves out.
  "square-uk.csv": ["Square", "2027-02-15 Flat White: 2 for 7.2", "2027-02-15 Tin Loaf: 1 for 3.8"],
  // Month first with no date that settles it, a void, and an order sent a day after it was made.
  "toast.csv": [
    "Toast",
    "2027-02-03 Bagel: 6 for 16.2",
    "2027-02-04 Bagel: 1 for 3",
    "2027-02-04 Rye Loaf: 1 for 8",
  ],
  // An order's discount, refund and cancellation stand on its first row.
  "shopify.csv": [
    "Shopify",
    "2027-02-15 Brioche: 2 for 9",
    "2027-02-15 Canelé: 5 for 9",
    "2027-02-16 Brioche: 1 for 5",
  ],
  "zettle.csv": [
    "Zettle",
    "2027-02-15 Scone (Cheese): 2 for 5",
    "2027-02-15 Scone (Fruit): 1 for 2",
    "2027-02-16 Bloomer: 2 for 7",
  ],
  "sumup-2023.csv": ["SumUp", "2023-03-05 Gipfeli: 2 for 3.6", "2023-03-05 Zopf: 2 for 14"],
  "sumup-german.csv": [
    "SumUp",
    "2027-02-03 Käsekuchen: 2 for 6.3",
    "2027-02-03 Laugenbrötchen: 4 for 3.6",
    "2027-02-04 Käsekuchen: -1 for -3.15",
  ],
  "sumup-italian.csv": ["SumUp", "2027-01-03 Cornetto: 2 for 3"],
  // Quantities such as 12.000, which the prices settle.
  "loyverse.csv": [
    "Loyverse",
    "2027-02-15 Ube Cake (Slice): 2 for 190",
    "2027-02-16 Pandesal: 10 for 44",
  ],
  // A refund without a minus.
  "loyverse-spanish.csv": ["Loyverse", "2027-02-15 Concha: 3 for 30"],
  "clover.csv": [
    "Clover",
    "2027-02-15 Butter Cookies: 0.75 for 9",
    "2027-02-15 Cruller: 2 for 4.05",
  ],
  "sale-lines.csv": [
    null,
    "2027-02-15 FICELLE: 2 for 1.6",
    "2027-02-15 ÉCLAIR: 1 for 2.4",
    "2027-02-16 ÉCLAIR: 3 for 7.2",
  ],
  "a-row-a-piece.csv": [
    null,
    "2027-02-15 Oatcake: 2",
    "2027-02-15 Tablet: 1",
    "2027-02-16 Oatcake: 1",
  ],
  "daily-totals.csv": [
    null,
    "2027-02-15 Pretzel: 1204 for 1806",
    "2027-02-15 Seeded roll: 85 for 76.5",
    "2027-02-16 Pretzel: 990 for 1485",
  ],
  "item-columns.csv": [
    null,
    "2027-02-15 Croissant: 40",
    "2027-02-15 Rye loaf: 12",
    "2027-02-16 Cinnamon bun: 18",
    "2027-02-16 Croissant: 44",
    "2027-02-16 Rye loaf: 9",
  ],
  "date-columns.csv": [
    null,
    "2027-02-15 Croissant: 40",
    "2027-02-15 Rye loaf: 12",
    "2027-02-16 Croissant: 44",
    "2027-02-16 Rye loaf: 9",
    "2027-02-17 Rye loaf: 11",
  ],
};

test.each(readdirSync(new URL("testing/exports", import.meta.url)))(
  "%s gives its totals with no question, and nothing about any person",
  async (name) => {
    const { till, totals, unread, sales } = await read(exported(name));
    expect([till, ...totals]).toEqual(EXPORTS[name]);
    expect(unread).toEqual([]);
    expect(JSON.stringify(sales)).not.toMatch(/private|example\.com/i);
  },
);

test.each([
  ["square.csv", "Europe/London", "2027-02-16", "17:12:40"],
  ["shopify.csv", "Pacific/Honolulu", "2027-02-15", "23:00:00"],
  ["clover.csv", "America/Chicago", "2027-02-15", "06:34:00"],
  ["zettle.csv", "Asia/Tokyo", "2027-02-15", "08:05:00"],
])("the first sale of %s, for a store in %s, is on %s at %s", async (name, zone, date, time) => {
  const [sale] = (await read(exported(name), { zone })).sales;
  expect(new Date(sale.seconds * 1000).toISOString()).toContain(time);
  expect(sale.date).toBe(date);
});

test("a zone's label is known in any letter case", async () => {
  const file = exported("square-uk.csv");
  const shouted = await read([file.toString().replaceAll("London", "LONDON.")]);
  expect(shouted.totals).toEqual((await read(file)).totals);
});

test("a refund without its quantity is not taken for one piece", async () => {
  const { unread } = await read([exported("loyverse.csv").toString().replace("-2.000", "")]);
  expect(unread).toEqual([{ line: 2, reason: "It has no quantity." }]);
});

test("a report of receipts is refused with the name of the right one", async () => {
  const receipts = [
    "Date,Receipt number,Net sales,Description",
    '2027-02-15 08:00,1-1,7.00,"2 x Scone, 1 x Tea"',
  ];
  await expect(read(receipts)).rejects.toThrow(/row for each receipt.*receipts by item/);
});

test("a Toast export without its items is not read by its menus", async () => {
  const text = exported("toast.csv").toString().replace("Menu Item", "Something");
  await expect(read([text])).rejects.toThrow(/which column holds the item/);
});
