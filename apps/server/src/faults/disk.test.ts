import fs from "node:fs";
import { randomUUID } from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { join, relative } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { MINUTE } from "../platform/clock.ts";
import { openPgliteFolder } from "../platform/database/pglite.ts";
import { MEGABYTE } from "../platform/http/input.ts";
import { salesFile, smallJpeg } from "../testing/files.ts";
import { emptyInstallation, serve } from "../testing/processes.ts";
import { call, look, openBakeries } from "./bakeries.ts";
import { DATABASES, emptyOn, smallDisk } from "./machine.ts";

const timeout = 5 * MINUTE;
const DISK_FULL = { status: 503, text: expect.stringContaining("disk is full") };

test.for(DATABASES)(
  "an upload that meets a full disk is refused, leaves nothing, and can be sent again, on %s",
  { timeout },
  async (database) => {
    const env = await emptyOn(database);
    const { kitchen, today } = await openBakeries(env);
    const { token } = kitchen.owner;
    const { RUN_UNDER, ...disk } = await smallDisk(env.DAYBAKE_DATA);
    const { url } = await serve({ ...env, RUN_UNDER });
    const photoUrl = `${url}/photos?storeId=${kitchen.id}&id=${randomUUID()}&type=display`;
    const uploadUrl = `${url}/stores/${kitchen.id}/uploads?name=sales.csv`;
    const [photo, sales] = [await smallJpeg(), salesFile(["Bun", "Tart"], today, 700)];

    async function* fillingTheDiskHalfway() {
      yield sales.subarray(0, 100);
      await vi.waitUntil(() => disk.countFiles("*.part"), MINUTE);
      await disk.fill();
      yield sales.subarray(100);
    }
    const cutOff = await fetch(uploadUrl, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, "Content-Length": String(sales.length) },
      body: fillingTheDiskHalfway(),
      duplex: "half",
    });
    expect({ status: cutOff.status, text: await cutOff.text() }).toEqual(DISK_FULL);
    expect(await call(photoUrl, token, photo)).toEqual(DISK_FULL);

    // The last of the disk is the database's, so the day's work goes on.
    await disk.makeRoom();
    await disk.fill(100 * MEGABYTE);
    expect(await call(photoUrl, token, photo)).toEqual(DISK_FULL);
    expect((await call(`${url}/support`, token, { body: "No photos?" })).status).toBe(200);
    expect((await disk.countFiles("*/uploads/*")) + (await disk.countFiles("*.jpg*"))).toBe(0);
    const listed = await call(`${url}/stores/${kitchen.id}/photos?type=display`, token);
    expect(JSON.parse(listed.text).photos).toEqual([]);

    await disk.makeRoom();
    expect((await call(photoUrl, token, photo)).status).toBe(200);
    expect((await call(uploadUrl, token, sales)).status).toBe(201);
  },
);

test(
  "with no room for PGlite's log, the server stops, and keeps all it had",
  { timeout },
  async () => {
    const env = await emptyOn("PGlite");
    const { kitchen } = await openBakeries(env);
    {
      // Makes one message need more of the log than is left in its 16 MB file.
      await using services = await look(env);
      await sql`
      alter table support_messages add check (
        body <> 'Lost' or pg_logical_emit_message(true, '', repeat('x', 40000000)) is not null
      )`.execute(services.db);
    }
    const { RUN_UNDER, ...disk } = await smallDisk(env.DAYBAKE_DATA);
    const support = ({ url }, body) => call(`${url}/support`, kitchen.owner.token, body);
    const server = await serve({ ...env, RUN_UNDER });
    await support(server, { body: "Kept" });
    await disk.fill();
    await expect(support(server, { body: "Lost" })).rejects.toThrow("fetch failed");
    expect(await server.ended).toMatchObject({
      exitCode: 1,
      err: expect.stringMatching(/database has stopped.*No space left/),
    });

    await disk.makeRoom();
    const { text } = await support(await serve({ ...env, RUN_UNDER }));
    expect(JSON.parse(text).messages).toMatchObject([{ body: "Kept" }]);
  },
);

test("after a power cut that keeps only what was flushed, PGlite has every commit", async () => {
  const { DAYBAKE_DATA } = await emptyInstallation("");
  const [live, flushed] = ["live", "flushed"].map((name) => join(DAYBAKE_DATA, name));
  await using db = (await openPgliteFolder(live, console)).db;
  fs.cpSync(live, flushed, { recursive: true });
  const fsync = vi.spyOn(fs, "fsyncSync").mockImplementation((descriptor) => {
    const path = fs.readlinkSync(`/proc/self/fd/${descriptor}`);
    if (fs.statSync(path).isFile()) fs.cpSync(path, join(flushed, relative(live, path)));
  });
  function stopWatching() {
    fsync.mockRestore();
    syncBuiltinESMExports();
  }
  syncBuiltinESMExports();
  onTestFinished(stopWatching);

  await sql`create table loaves (number int)`.execute(db);
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await sql`insert into loaves values (${number})`.execute(db);
    if (number === 3) await sql`checkpoint`.execute(db);
  }
  stopWatching();

  await using afterTheCut = (await openPgliteFolder(flushed, console)).db;
  const { rows } = await sql`select count(*) from loaves`.execute(afterTheCut);
  expect(rows).toEqual([{ count: 6 }]);
});
