import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { daysOf, storeThatSold } from "../../testing/trade.ts";

async function menu(units) {
  const daybake = await setup();
  const store = await storeThatSold(daybake, daysOf(14, units), 10);
  const importing = async (text) => {
    await writeFile(join(daybake.folder, "menu.csv"), text);
    return daybake.cli("menu", "import", "menu.csv", "--store", store.id);
  };
  return { ...daybake, store, importing };
}

test.for([
  { units: 3, quantity: 24 },
  { units: 35, quantity: 36 },
])("with batch 12 and minimum 24, sales of $units give $quantity", async ({ units, quantity }) => {
  const { importing, cli, store } = await menu(units);
  await importing("Name;Batch;Minimum;Price\nBUN;12;24;1,20\n");
  const { out } = await cli("sheet", "--store", store.id, "--date", "2027-03-10", "--json");
  expect(JSON.parse(out).items).toMatchObject([{ name: "BUN", quantity }]);
});

test("a new price or cost leaves past figures as they were", async () => {
  const { importing, request, store } = await menu(100);
  const insights = async () =>
    (await request("GET", `/stores/${store.id}/insights`, store.owner.token)).body;
  const before = await insights();
  expect((await importing("name,price,cost\nBun,5,2\nLoaf,4,\n")).out).toBe(
    "1 added, 1 changed.\n",
  );
  expect(await insights()).toEqual(before);
});

test("a bad row is named by its line, and nothing is saved", async () => {
  const { importing, db } = await menu(1);
  expect((await importing("name,batch\nLoaf,4\nRoll,a dozen\n")).err).toMatch(
    /Line 3: "a dozen" under batch/,
  );
  expect(await db.selectFrom("products").select("name").execute()).toEqual([{ name: "Bun" }]);
});
