import { readdir } from "node:fs/promises";
import { Refusal } from "@daybake/core/refusal";
import { after, DAY, HOUR } from "../../platform/clock.ts";
import type { ImportResult } from "../../platform/database/tables/sales.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { hasCode } from "../../platform/files.ts";
import { enqueue, EVERY_MINUTE, type Job } from "../../platform/jobs.ts";
import { outageOf } from "../../platform/outages.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { findStore } from "../stores/find-store.ts";
import { eraseUpload, findUpload, readUpload, uploadsFolder } from "./uploads.ts";
import { importFile } from "./import-file.ts";

const KEPT_FOR = HOUR;
/** A confirmed file has been promised, so it outlasts a server that was off. */
const KEPT_IF_CONFIRMED = 7 * DAY;
const PROGRESS_STEP = 0.04;
const UUID_LENGTH = 36;

/** Confirming twice imports once. Follow it with `findUpload`. */
export async function confirmUpload(
  outer: Services,
  store: Store,
  id: string,
  replace: boolean,
): Promise<void> {
  await findUpload(outer, store, id);
  await atomically(outer, async (services) => {
    const confirmed = await services.db
      .updateTable("uploads")
      .set({ status: "importing", touchedAt: services.clock.now() })
      .where((eb) => eb.and({ id, status: "waiting" }))
      .returning("id")
      .executeTakeFirst();
    if (confirmed) await enqueue(services, importUpload, { id, replace });
  });
}

export const importUpload: Job<{ id: string; replace: boolean }> = {
  name: "import-upload",
  async run(services, { id, replace }) {
    const { db } = services;
    const upload = await db
      .selectFrom("uploads")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    const store = upload && (await findStore(services, upload.storeId));
    if (upload?.status !== "importing" || !store) return eraseUpload(services, id);

    const update = (on: Services) => {
      return on.db.updateTable("uploads").where((eb) => eb.and({ id, status: "importing" }));
    };
    async function markDone(on: Services, result: ImportResult): Promise<void> {
      await update(on)
        .set({ status: "done", progress: 1, result: JSON.stringify(result) })
        .execute();
    }
    let shown = 0;
    let showing: Promise<unknown> = Promise.resolve();
    function onProgress(progress: number): void {
      if (progress < shown + PROGRESS_STEP) return;
      shown = progress;
      // A step of the bar that is lost harms nothing.
      showing = showing.then(() => update(services).set({ progress }).execute()).catch(() => {});
    }

    try {
      const result = await importFile(services, store, await readUpload(services, id), {
        name: upload.name,
        source: "file",
        answers: upload.answers,
        replace,
        // The preview listed them.
        skipUnread: true,
        onProgress,
        onLive: markDone,
      });
      await markDone(services, result);
    } catch (err) {
      // The job is tried again, and its file is kept until then.
      if (outageOf(err)) throw err;
      const isRefusal = err instanceof Refusal;
      if (!isRefusal) services.log.error({ err }, "An import failed");
      const error = isRefusal ? err.message : "Something went wrong, and nothing was imported.";
      await update(services).set({ status: "failed", error }).execute();
    } finally {
      await showing;
    }
    await eraseUpload(services, id);
  },
};

/** Erases what was uploaded and never confirmed, or left behind by a process that was killed. */
export const sweepUploads: Job = {
  name: "sweep-uploads",
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db, clock } = services;
    // The folder is read first, since an upload's row is written before its file.
    const files = await readdir(uploadsFolder(services)).catch((error: unknown) => {
      if (hasCode(error, "ENOENT")) return [];
      throw error;
    });
    const ago = (length: number): Date => after(clock.now(), -length);
    await db
      .deleteFrom("uploads")
      .where("touchedAt", "<", ago(KEPT_FOR))
      .where((eb) => eb("status", "<>", "importing").or("touchedAt", "<", ago(KEPT_IF_CONFIRMED)))
      .execute();
    const open = await db
      .selectFrom("uploads")
      .select("id")
      .where("status", "in", ["waiting", "importing"])
      .execute();
    const needed = new Set(open.map(({ id }) => id));
    for (const file of files) {
      if (!needed.has(file.slice(0, UUID_LENGTH))) await eraseUpload(services, file);
    }
  },
};
