// A file's way from the app: uploaded, previewed, perhaps asked about, then confirmed or dropped.
import { readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import {
  type FileAnswers,
  FileNeedsAnswer,
  type FileQuestion,
  mergeAnswers,
} from "@daybake/core/till-files";
import type { Store } from "../../platform/database/tables/stores.ts";
import { hasCode, makePrivateFolder, writeWhole } from "../../platform/files.ts";
import type { Services } from "../../platform/services.ts";
import { type FilePreview, previewFile } from "./import-file.ts";

/** Either the file can be imported, or something has to be asked first. */
export type UploadState = { id: string } & (
  | { preview: FilePreview; question: null }
  | { preview: null; question: FileQuestion }
);

export function uploadsFolder({ config }: Services): string {
  return join(config.DAYBAKE_DATA, "uploads");
}

function uploadGone(): Refusal {
  return new Refusal("not_found", "That upload is no longer here. Choose the file again.");
}

export async function readUpload(services: Services, id: string): Promise<Buffer> {
  return readFile(join(uploadsFolder(services), id)).catch((error: unknown) => {
    throw hasCode(error, "ENOENT") ? uploadGone() : error;
  });
}

/** A till's export holds customers' details, so it is kept no longer than it is needed. */
export async function eraseUpload(services: Services, id: string): Promise<void> {
  await rm(join(uploadsFolder(services), id), { force: true });
}

export function findUpload({ db }: Services, store: Store, id: string) {
  return db
    .selectFrom("uploads")
    .select(["id", "name", "status", "answers", "progress", "error", "result"])
    .where((eb) => eb.and({ storeId: store.id, id }))
    .executeTakeFirstOrThrow(uploadGone);
}

export async function startUpload(
  services: Services,
  store: Store,
  name: string,
  content: AsyncIterable<Uint8Array> | Uint8Array,
): Promise<UploadState> {
  const { db, clock } = services;
  const { id } = await db
    .insertInto("uploads")
    .values({ storeId: store.id, name, status: "waiting", answers: "{}", touchedAt: clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
  try {
    await makePrivateFolder(uploadsFolder(services));
    await writeWhole(join(uploadsFolder(services), id), content);
    return await stateOf(services, store, id, {});
  } catch (error) {
    await cancelUpload(services, store, id);
    throw error;
  }
}

/** Adds to the answers so far. Ones that the file refuses are not kept. */
export async function answerUpload(
  services: Services,
  store: Store,
  id: string,
  more: FileAnswers,
): Promise<UploadState> {
  const answers = mergeAnswers((await findUpload(services, store, id)).answers, more);
  const state = await stateOf(services, store, id, answers);
  await services.db
    .updateTable("uploads")
    .set({ answers: JSON.stringify(answers), touchedAt: services.clock.now() })
    .where((eb) => eb.and({ id, status: "waiting" }))
    .returning("id")
    .executeTakeFirstOrThrow(alreadyConfirmed);
  return state;
}

export async function cancelUpload(services: Services, store: Store, id: string): Promise<void> {
  await findUpload(services, store, id);
  await services.db
    .deleteFrom("uploads")
    .where("id", "=", id)
    .where("status", "in", ["waiting", "failed"])
    .returning("id")
    .executeTakeFirstOrThrow(alreadyConfirmed);
  await eraseUpload(services, id);
}

function alreadyConfirmed(): Refusal {
  return new Refusal("conflict", "This file has been confirmed. Undo its import to take it back.");
}

async function stateOf(
  services: Services,
  store: Store,
  id: string,
  answers: FileAnswers,
): Promise<UploadState> {
  try {
    const preview = await previewFile(services, store, await readUpload(services, id), answers);
    return { id, preview, question: null };
  } catch (error) {
    if (error instanceof FileNeedsAnswer) return { id, preview: null, question: error.question };
    throw error;
  }
}
