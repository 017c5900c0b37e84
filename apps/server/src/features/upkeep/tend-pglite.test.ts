import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { readConfig } from "../../platform/config.ts";
import { connectPglite } from "../../platform/database/pglite.ts";
import { tendPglite } from "./tend-pglite.ts";

test("a PGlite table gives back the room of its deleted rows, and the log is checkpointed", async () => {
  const { db, pglite } = await connectPglite({});
  onTestFinished(() => db.destroy());
  await pglite.exec("create table crumbs as select generate_series(1, 10000)");
  await pglite.exec("delete from crumbs; select pg_stat_force_next_flush()");
  const measure = sql`select pg_relation_size('crumbs') as bytes, redo_lsn from pg_control_checkpoint()`;
  const [before] = (await measure.execute(db)).rows;

  await tendPglite.run({ db, config: readConfig({}) }, {});
  const [after] = (await measure.execute(db)).rows;
  expect([before.bytes > 0, after.bytes]).toEqual([true, 0]);
  expect(after.redoLsn).not.toBe(before.redoLsn);
});
