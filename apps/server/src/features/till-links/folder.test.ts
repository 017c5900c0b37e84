import { appendFile, mkdir, readdir, rm, symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { HOUR, MINUTE } from "../../platform/clock.ts";
import { salesIn } from "../../testing/sales.ts";
import { setup } from "../../testing/setup.ts";

const HEADER = "Date,Item,Qty\n";

async function watching(...flags) {
  const daybake = await setup();
  const store = await daybake.make.store();
  const inbox = join(daybake.folder, "inbox");
  await mkdir(inbox);
  const cli = (...args) => daybake.cli(...args, "--store", store.id);
  await cli("till", "watch", "inbox", ...flags);
  return {
    ...daybake,
    cli,
    inbox,
    drop: (name, rows) => writeFile(join(inbox, name), HEADER + rows),
    minutes: async (count) => {
      for (let minute = 0; minute < count; minute++) {
        daybake.clock.advance(MINUTE);
        await daybake.tick();
      }
    },
    sales: () => salesIn(daybake.db, store),
    status: async () => (await cli("till", "status")).out,
  };
}

test("a file is read once it stops growing, again when it is replaced, and left where it is", async () => {
  const { drop, inbox, minutes, sales } = await watching("--date-order", "day-first");
  await drop("SALES.CSV", "08/03/2027,Bun,4");
  await minutes(1);
  await appendFile(join(inbox, "SALES.CSV"), "0\n");
  await minutes(1);
  expect(await sales()).toEqual([]);
  await minutes(1);
  expect(await sales()).toEqual(["2027-03-08 Bun: 40"]);

  await drop("SALES.CSV", "08/03/2027,Bun,40\n09/03/2027,Bun,7");
  await minutes(2);
  expect(await sales()).toEqual(["2027-03-08 Bun: 40", "2027-03-09 Bun: 7"]);
  expect(await readdir(inbox)).toEqual(["SALES.CSV"]);
});

test("an undone import stays undone, and links and unfinished files are left alone", async () => {
  const { drop, inbox, minutes, sales, cli } = await watching();
  await drop("monday.csv", "2027-03-08,Bun,4");
  await drop("tuesday.csv.part", "2027-03-09,Bun,5");
  await symlink(join(inbox, "tuesday.csv.part"), join(inbox, "link.csv"));
  await minutes(2);
  expect(await sales()).toEqual(["2027-03-08 Bun: 4"]);
  await cli("imports", "undo", "1");
  await minutes(2);
  expect(await sales()).toEqual([]);
});

test("a file that cannot be read is reported, and tried again once its question has an answer", async () => {
  const { drop, inbox, minutes, sales, status, cli, clock } = await watching();
  await drop("a.csv", "2027-03-01,Bun,4\n2027-03-01,Tart,some");
  await drop("b.csv", "02/03/2027,Bun,5");
  await drop("c.csv", "03/03/2027,Bun,6");
  await minutes(2);
  expect(await sales()).toEqual(["2027-03-03 Bun: 6"]);
  expect(await status()).toMatch(/b\.csv: .*day first or month first.*\n.*a\.csv: .*Line 3/);

  await writeFile(join(inbox, "..", "by-hand.csv"), `${HEADER}04/03/2027,Bun,7`);
  await cli("import", "by-hand.csv", "--date-order", "day-first");
  await rm(join(inbox, "a.csv"));
  clock.advance(HOUR);
  await minutes(1);
  expect(await sales()).toContain("2027-03-02 Bun: 5");
  expect(await status()).toBe(`Folder ${inbox}: watched.\n`);
});

test("a folder that is missing is refused, and one that goes missing is reported", async () => {
  const { cli, inbox, minutes, status } = await watching();
  expect((await cli("till", "watch", "nowhere")).err).toMatch(/not a folder/);
  await rm(inbox, { recursive: true });
  await minutes(1);
  expect(await status()).toMatch(/is gone/);
  await cli("till", "unwatch");
  expect(await status()).toBe("No till is linked.\n");
});
