import { MAX_TILL_FILE_BYTES } from "@daybake/core/till-files";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { exported, read } from "./testing/read.ts";

const HEADER = "Date,Item,Quantity";

async function questionAbout(file, options) {
  return (await read(file, options).catch((error) => error)).question;
}

test.each(["01/02/2027", "01.02.2027", "1-2-27"])(
  "%s is asked about unless another date or an answer settles it",
  async (date) => {
    const file = [HEADER, `${date},Bun,4`];
    expect(await questionAbout(file)).toMatchObject({ kind: "dateOrder", line: 2, value: date });
    const answers = { dateOrder: "month-first" };
    expect((await read(file, { answers })).totals).toEqual(["2027-01-02 Bun: 4"]);
    const { totals } = await read([...file, "13/02/2027,Bun,1"], { answers });
    expect(totals).toEqual(["2027-02-01 Bun: 4", "2027-02-13 Bun: 1"]);
  },
);

test("1.200 is asked about unless another number settles it", async () => {
  const file = ["Date;Item;Quantity;Total", "2027-02-15;Roll;1.200;600"];
  expect(await questionAbout(file)).toMatchObject({ kind: "decimalMark", value: "1.200" });
  const { totals } = await read([...file, "2027-02-16;Roll;1;0,50"]);
  expect(totals[0]).toBe("2027-02-15 Roll: 1200 for 600");
});

test("unclear columns are shown with a few rows, and the answer serves the next such file", async () => {
  const header = "Date,What,How many";
  const file = [header, "2027-02-15,Bun,4", "2027-02-15,Tart,2"];
  expect(await questionAbout(file)).toMatchObject({
    kind: "columns",
    unclear: ["item", "quantity"],
    columns: { date: "Date" },
    firstRows: {
      header: ["Date", "What", "How many"],
      rows: [
        ["2027-02-15", "Bun", "4"],
        ["2027-02-15", "Tart", "2"],
      ],
    },
  });
  const columns = { item: "What", quantity: "How many" };
  const { layoutKey, answers } = await read(file, { answers: { columns } });
  const next = await read(["HOW MANY;DATE;WHAT", "7;2027-02-16;Bun"], {
    remembered: new Map([[layoutKey, answers]]),
  });
  expect(next.totals).toEqual(["2027-02-16 Bun: 7"]);
});

test("of several locations, only the chosen one is read", async () => {
  const file = [`${HEADER},Store`, "2027-02-15,Bun,4,Quay", "2027-02-15,Bun,9,Hill"];
  const at = (location) => read(file, { answers: { location } });
  expect(await questionAbout(file)).toMatchObject({ locations: ["Quay", "Hill"] });
  expect(await at("quay")).toMatchObject({
    totals: ["2027-02-15 Bun: 4"],
    notes: ["Rows of other locations left out: 1."],
  });
  expect(await at("all")).toMatchObject({
    totals: ["2027-02-15 Bun: 13"],
    notes: ["These locations were added together: Quay, Hill."],
  });
  await expect(at("Mill")).rejects.toThrow(/no sales for "Mill"/);
});

test("every row is read, listed as unread with its line and reason, or noted", async () => {
  const file = [
    HEADER,
    '2027-02-15,"Bun\nglazed",4',
    "yesterday,Bun,1",
    "2027-02-15,Bun,a few",
    "2027-02-15,Bun, glazed,2",
    HEADER,
    "2031-02-15,Bun,1",
    "Total,,8",
  ];
  const { totals, unread, notes } = await read(file, { latest: "2027-03-01" });
  expect(totals).toEqual(["2027-02-15 Bun glazed: 4"]);
  expect(unread).toEqual([
    { line: 4, reason: '"yesterday" is not a date.' },
    { line: 5, reason: 'The quantity "a few" is not a number.' },
    { line: 6, reason: "It has more cells than the header." },
    { line: 8, reason: "Its date, 2031-02-15, is in the future." },
  ]);
  expect(notes).toEqual([
    "Line 7 was left out as a repeated header.",
    "Line 9 was left out as a totals row.",
  ]);
});

test("a file that is cut short has its last row unread", async () => {
  const { unread } = await read([`${HEADER},Total`, "2027-02-15,Bun,14,7.00", "2027-02-16,Bun,1"]);
  expect(unread).toEqual([{ line: 3, reason: "It ends before its price." }]);
});

test("a quotation mark that swallows rows is refused with its line", async () => {
  const file = [HEADER, '2027-02-15,"Bun,4', "2027-02-16,Bun,5"];
  await expect(read(file)).rejects.toThrow(/Line 2 has a quotation mark/);
});

test("one name in several spellings is one item", async () => {
  const names = ["Baker’s Tart,Large", "baker's  tart.,LARGE", "BAKER'S TART ,large"];
  const file = ["Date,Item,Variant,Qty", ...names.map((name) => `2027-02-15,${name},1`)];
  expect((await read(file)).totals).toEqual(["2027-02-15 Baker’s Tart (Large): 3"]);
});

test("a day's refunded items come off, unless its quantity is net already", async () => {
  const totalsWith = async (quantity) => {
    return (await read([`Date,Item,${quantity},Items refunded`, "2027-02-15,Bun,10,1"])).totals;
  };
  expect(await totalsWith("Items sold")).toEqual(["2027-02-15 Bun: 9"]);
  expect(await totalsWith("Net quantity")).toEqual(["2027-02-15 Bun: 10"]);
});

test("a column per item is told from columns about the day", async () => {
  const { totals, notes } = await read([
    "Date,Day of week,Soup of the day,Quarter loaf,Bun,Max temp,Takings,Offer",
    "2027-02-15,1,4,5,6,12,120,none",
    "2027-02-16,2,0,0,7,9,99,two for one",
  ]);
  expect(totals).toEqual([
    "2027-02-15 Bun: 6",
    "2027-02-15 Quarter loaf: 5",
    "2027-02-15 Soup of the day: 4",
    "2027-02-16 Bun: 7",
  ]);
  expect(notes).toEqual([
    "These columns were not taken as items: Day of week, Max temp, Takings, Offer.",
  ]);
});

test("a workbook with a sheet a month is read whole, and its other sheets are named", async () => {
  const month = (sheet, date) => ({
    sheet,
    data: [
      ["Date", "Bun", "Tart"],
      [{ value: new Date(date), format: "d-mmm" }, 4, 1.125],
    ],
  });
  const sheets = [
    { sheet: "Read me", data: [["Count at closing"]] },
    month("January", "2027-01-02"),
    month("February", "2027-02-01"),
  ];
  expect(await read(await writeExcelFile(sheets).toBuffer())).toMatchObject({
    totals: [
      "2027-01-02 Bun: 4",
      "2027-01-02 Tart: 1.125",
      "2027-02-01 Bun: 4",
      "2027-02-01 Tart: 1.125",
    ],
    notes: ['The sheet "Read me" was not read.'],
  });
});

test("a Japanese export in Shift JIS is read", async () => {
  const text = '日付,商品名,数量,金額\n2027/02/15,あんパン,6,"1,080円"\n';
  expect((await read(iconv.encode(text, "cp932"))).totals).toEqual([
    "2027-02-15 あんパン: 6 for 1080",
  ]);
});

test("a zipped export reads like the export", async () => {
  const file = exported("toast.csv");
  expect((await read(zipSync({ "sales.csv": file }))).totals).toEqual((await read(file)).totals);
});

test("a file over the limit is refused, also where only its unpacked size is", async () => {
  const tooLarge = { code: "too_large", message: expect.stringContaining("200 MB") };
  await expect(read(new Uint8Array(MAX_TILL_FILE_BYTES + 1))).rejects.toMatchObject(tooLarge);

  const stating = (size) => {
    const zip = Buffer.from(zipSync({ "sales.csv": exported("toast.csv") }));
    zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
    return zip;
  };
  await expect(read(stating(MAX_TILL_FILE_BYTES + 1))).rejects.toMatchObject(tooLarge);
  await expect(read(stating(10))).rejects.toThrow(/damaged/);
});

test.each([
  ["an empty file", [], /empty/],
  ["a header alone", [HEADER], /no rows/],
  ["a period's summary", ["Item,Quantity", "Bun,4"], /holds the date/],
  [
    "a header of two rows",
    [",Bun,,Tart,", "Date,Made,Sold,Made,Sold", "2027-02-15,9,8,5,4", "2027-02-16,9,7,5,3"],
    /"Made" more than once/,
  ],
  ["an old workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), /old Excel file/],
  ["a cut-off workbook", zipSync({ "xl/workbook.xml": Buffer.of(1) }).slice(0, 40), /cut short/],
  ["a picture", Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), /not a CSV/],
])("%s is refused with its cause", async (_, file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test("a date that is merged down its rows counts for each of them", async () => {
  const date = { value: new Date("2027-02-15"), format: "d-mmm", rowSpan: 2 };
  const rows = [HEADER.split(","), [date, "Bun", 4], [null, "Tart", 2], [null, "Pie", 1]];
  expect(await read(await writeExcelFile(rows).toBuffer())).toMatchObject({
    totals: ["2027-02-15 Bun: 4", "2027-02-15 Tart: 2"],
    unread: [{ line: 4, reason: "It has no date." }],
  });
});

test("a formula's error, or one without a result, leaves its row unread", async () => {
  const formula = { type: "Formula", value: "1+1" };
  const rows = [HEADER.split(","), ["2027-02-15", "#N/A", 4], ["2027-02-15", "Bun", formula]];
  const { unread } = await read(
    await writeExcelFile([...rows, ["2027-02-15", "Pie", 1]]).toBuffer(),
  );
  expect(unread.map(({ reason }) => reason)).toEqual([
    "Its item is the error #N/A.",
    'The quantity "a formula without its result" is not a number.',
  ]);
});
