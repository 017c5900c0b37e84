// Shared by scripts/first-release.ts, which saves the fixture, and the test that opens it.
import { hash } from "node:crypto";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { createApp } from "../app.ts";
import { MIGRATIONS } from "../platform/database/migrate.ts";
import type { Services } from "../platform/services.ts";
import { linesOf } from "./sheets.ts";

const FIXTURE = join(import.meta.dirname, "../features/backup/fixtures/first-release");

export const FIRST_RELEASE = { backup: `${FIXTURE}.tar.gz`, facts: `${FIXTURE}.json` };

export function migrationDigests(): Record<string, string> {
  const digests = Object.entries(MIGRATIONS).map(([name, script]) => [name, hash("sha1", script)]);
  return Object.fromEntries(digests);
}

/** A data folder opens only under the major version of Postgres that made it. */
export async function pgliteMajor(): Promise<number> {
  await using pglite = await PGlite.create();
  const { rows } = await pglite.query<{ server_version: string }>("show server_version");
  return Number.parseInt(rows[0]?.server_version ?? "");
}

/** The facts on a few screens, without the shape of the answers, which is free to change. */
export async function whatTheOwnerSees(services: Services, storeId: string, token: string) {
  const app = createApp(services);
  const headers = { Authorization: `Bearer ${token}` };
  const get = async (path: string) => app.request(`/stores/${storeId}/${path}`, { headers });
  const read = async (path: string) => JSON.parse(await (await get(path)).text());

  const lines = linesOf<Record<string, unknown>>(await read("today"));
  const { staff }: { staff: Record<string, unknown>[] } = await read("staff");
  const { days }: { days: Record<string, unknown>[] } = await read("closed-checks");
  const [photo] = (await read("photos?type=display")).photos;
  return {
    sheet: lines.map(({ name, quantity, checked }) => ({ name, quantity, checked })),
    staff: staff.map(({ email, role }) => ({ email, role })),
    lowDays: days.map(({ date, salesTotal, usualSales }) => ({ date, salesTotal, usualSales })),
    photo: hash("sha1", await (await get(`photos/${photo.id}/full`)).bytes()),
  };
}
