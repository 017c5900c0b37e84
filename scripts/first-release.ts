// Saves a store as this version writes it, for every later version to open. Run it before the first
// release, and never after: from then on, a change of the schema is a new migration.
import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { backUp } from "../apps/server/src/features/backup/backup.ts";
import { openTestDaybake } from "../apps/server/src/testing/daybake.ts";
import {
  FIRST_RELEASE,
  migrationDigests,
  pgliteMajor,
  whatTheOwnerSees,
} from "../apps/server/src/testing/first-release.ts";
import { livedInStore } from "../apps/server/src/testing/lived-in.ts";

await using daybake = await openTestDaybake();
const { id: storeId, owner } = await livedInStore(daybake);
await mkdir(dirname(FIRST_RELEASE.backup), { recursive: true });
await backUp(daybake.services, FIRST_RELEASE.backup);
const facts = {
  migrations: migrationDigests(),
  pgliteMajor: await pgliteMajor(),
  storeId,
  token: owner.token,
  seen: await whatTheOwnerSees(daybake.services, storeId, owner.token),
};
await writeFile(FIRST_RELEASE.facts, `${JSON.stringify(facts, null, 2)}\n`);
