import { readFileSync } from "node:fs";
import { pino } from "pino";
import { expect, test } from "vitest";
import { openServices } from "../../open.ts";
import { after, DAY } from "../../platform/clock.ts";
import { readConfig } from "../../platform/config.ts";
import { connect } from "../../platform/database/connect.ts";
import { TEST_NOW } from "../../testing/daybake.ts";
import {
  FIRST_RELEASE,
  migrationDigests,
  pgliteMajor,
  whatTheOwnerSees,
} from "../../testing/first-release.ts";
import { emptyInstallation } from "../../testing/processes.ts";
import { sheetJob } from "../sheets/sheet-job.ts";
import { restore } from "./backup.ts";

const released = JSON.parse(readFileSync(FIRST_RELEASE.facts, "utf8"));

test("released migrations are unchanged, and PGlite can open the folders made then", async () => {
  expect(migrationDigests()).toMatchObject(released.migrations);
  expect(await pgliteMajor()).toBe(released.pgliteMajor);
});

test("data in the first schema is migrated, reads the same, and gives the next sheet", async () => {
  const { storeId, token, seen } = released;
  const config = readConfig(await emptyInstallation());
  const log = pino({ level: "silent" });
  const connection = await connect(config, log);
  await restore(connection.db, config.DAYBAKE_DATA, FIRST_RELEASE.backup);
  let now = new Date(TEST_NOW);
  const clock = { now: () => now };
  await using services = await openServices({ config, clock, log, working: false, connection });
  expect(await whatTheOwnerSees(services, storeId, token)).toEqual(seen);

  now = after(now, DAY);
  await sheetJob.run(services, { storeId });
  const { sheet } = await whatTheOwnerSees(services, storeId, token);
  expect(sheet).toContainEqual({ name: "Bun", quantity: 12, checked: false });
});
