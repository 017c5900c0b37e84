import { randomUUID } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { readFile, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import sharp from "sharp";
import { extract } from "tar";
import { expect, onTestFinished, test } from "vitest";
import { readConfig } from "../../platform/config.ts";
import { connect } from "../../platform/database/connect.ts";
import { migrate } from "../../platform/database/migrate.ts";
import { dumpTables } from "../../testing/dump.ts";
import { emptyInstallation, run } from "../../testing/processes.ts";
import { salesIn } from "../../testing/sales.ts";
import { setup } from "../../testing/setup.ts";
import { restore } from "./backup.ts";

async function bakery() {
  const daybake = await setup();
  const { make, request, db } = daybake;
  const store = await make.store({ name: 'Zoë\'s "Oven"\n\u2028🥐' });
  const first = await make.product(store);
  await make.product(store, { name: "Almond croissant", sellsLikeId: first.id });
  await db
    .insertInto("pastPrices")
    .values({ productId: first.id, until: "2027-01-01", price: 180 })
    .execute();
  await db
    .insertInto("tillItems")
    .values({ storeId: store.id, name: "Slice", multiplier: 1 / 3 })
    .execute();
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: "tan" } })
    .jpeg()
    .toBuffer();
  const id = randomUUID();
  await request(
    "POST",
    `/photos?storeId=${store.id}&id=${id}&type=display`,
    store.owner.token,
    jpeg,
  );
  return {
    ...daybake,
    store,
    photo: `photos/${store.id}/${id}.jpg`,
    archive: join(daybake.folder, "out.tar.gz"),
  };
}

async function emptyDatabase(postgres) {
  const config = readConfig(await emptyInstallation(postgres));
  const { db } = await connect(config, console);
  onTestFinished(() => db.destroy());
  return { db, folder: config.DAYBAKE_DATA };
}

test.for([
  { target: "the same kind of database", postgres: undefined },
  { target: "PGlite", postgres: "" },
])("a backup restores whole into $target", async ({ postgres }) => {
  const { cli, db, folder, store, photo, archive } = await bakery();
  expect((await cli("backup", archive)).err).toBe("");
  const target = await emptyDatabase(postgres);
  await restore(target.db, target.folder, archive);

  expect(await dumpTables(target.db)).toEqual(await dumpTables(db));
  for (const file of ["secret", photo]) {
    expect(await readFile(join(target.folder, file))).toEqual(await readFile(join(folder, file)));
  }
  const next = target.db
    .insertInto("tillItems")
    .values({ storeId: store.id, name: "New" })
    .returning("id");
  expect(await next.execute()).toEqual([{ id: 2 }]);
});

test("restoring over data, or from a cut-off file, is refused and changes nothing", async () => {
  const { cli, db, folder, archive } = await bakery();
  await cli("backup", archive);
  await expect(restore(db, folder, archive)).rejects.toThrow("already holds data");

  await truncate(archive, (await readFile(archive)).length - 100);
  const target = await emptyDatabase();
  await expect(restore(target.db, target.folder, archive)).rejects.toThrow(
    "not a whole Daybake backup",
  );
  expect(await dumpTables(target.db)).toEqual({});
});

test("a database from a newer version is refused", async () => {
  const { db } = await setup();
  await sql`insert into kysely_migration values ('9999-future', '2100-01-01T00:00:00Z')`.execute(
    db,
  );
  await expect(migrate(db)).rejects.toThrow("written by a newer Daybake");
});

test("a store's export holds its own rows and photos, and nobody else's", async () => {
  const { cli, make, store, photo, archive } = await bakery();
  const other = await make.store();
  const theirs = await make.product(other);
  await cli("store", "export", store.id, archive);

  const { DAYBAKE_DATA: cwd } = await emptyInstallation("");
  await extract({ file: archive, cwd });
  const names = globSync(["secret", "*/**/*.*"], { cwd });
  const files = Object.fromEntries(
    names.map((name) => [name, readFileSync(join(cwd, name), "utf8")]),
  );
  expect(Object.keys(files)).toEqual(expect.arrayContaining([photo, "tables/past_prices.jsonl"]));
  expect(files).not.toHaveProperty("secret");
  expect(JSON.stringify(files)).not.toMatch(new RegExp(`${other.id}|${theirs.id}`));
});

test("after the command has restored a backup, importing again keeps the sales", async () => {
  const { cli, folder, store, archive } = await bakery();
  const file = join(folder, "sales.csv");
  await writeFile(file, "Date,Item,Quantity\n2026-03-01,Bun,4");
  await cli("import", file, "--store", store.id);
  await cli("backup", archive);

  const env = await emptyInstallation();
  expect(await run(env, "restore", archive)).toMatchObject({ exitCode: 0, err: "" });
  expect((await run(env, "import", file, "--store", store.id)).out).toMatch(/there already/);
  await using db = (await connect(readConfig(env), console)).db;
  expect(await salesIn(db, store)).toEqual(["2026-03-01 Bun: 4"]);
});
