import { readFile, rm } from "node:fs/promises";
import { dirname } from "node:path";
import type { PhotoDetails, PhotoType } from "@daybake/core/photos";
import { type LocalMoment, localMoment } from "@daybake/core/zones";
import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import { makePrivateFolder, writeWhole } from "../../platform/files.ts";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { fullPath, relativePath } from "./files.ts";
import { develop, type Size, SIZES } from "./images.ts";

const PAGE_SIZE = 60;

export interface Photo extends PhotoDetails, LocalMoment {
  id: string;
}

function photosOf({ db }: Services, store: Store) {
  return db
    .selectFrom("photos")
    .select(["id", "type", "caption", "takenAt"])
    .where("storeId", "=", store.id);
}

function shown(
  store: Store,
  { takenAt, ...photo }: PhotoDetails & { id: string; takenAt: Date },
): Photo {
  return { ...photo, ...localMoment(takenAt, store.timezone) };
}

/** Newest first. `next` is the `before` of the following page. */
export async function listPhotos(
  services: Services,
  store: Store,
  { type, before }: { type: PhotoType; before?: string },
): Promise<{ photos: Photo[]; next: string | null }> {
  const rows = await photosOf(services, store)
    .where("type", "=", type)
    .$if(before !== undefined, (query) =>
      query.where(
        sql<boolean>`(taken_at, id) < (select taken_at, id from photos where id = ${before})`,
      ),
    )
    .orderBy("takenAt", "desc")
    .orderBy("id", "desc")
    .limit(PAGE_SIZE)
    .execute();
  return { photos: rows.map((row) => shown(store, row)), next: rows[PAGE_SIZE - 1]?.id ?? null };
}

export async function findPhoto(services: Services, store: Store, id: string): Promise<Photo> {
  const row = await photosOf(services, store)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound("Photo"));
  return shown(store, row);
}

export async function readImage(
  services: Services,
  store: Store,
  id: string,
  size: Size,
): Promise<Uint8Array<ArrayBuffer>> {
  await findPhoto(services, store, id);
  return readFile(fullPath(services.config, size, store.id, id));
}

/** The files are on disk before the row commits, and a second upload of one id changes nothing. */
export async function addPhoto(
  outer: Services,
  store: Store,
  upload: PhotoDetails & { id: string; createdBy: string },
  bytes: Uint8Array,
): Promise<Photo> {
  const images = await develop(bytes);
  return atomically(outer, async (services) => {
    const { db, clock, config } = services;
    const path = relativePath("full", store.id, upload.id);
    const added = await db
      .insertInto("photos")
      .values({ ...upload, storeId: store.id, path, takenAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    for (const size of added ? SIZES : []) {
      const file = fullPath(config, size, store.id, upload.id);
      await makePrivateFolder(dirname(file));
      await writeWhole(file, images[size]);
    }
    return findPhoto(services, store, upload.id);
  });
}

export function deletePhoto(outer: Services, store: Store, id: string): Promise<void> {
  return atomically(outer, async (services) => {
    await findPhoto(services, store, id);
    await services.db.deleteFrom("photos").where("id", "=", id).execute();
    for (const size of SIZES)
      await rm(fullPath(services.config, size, store.id, id), { force: true });
  });
}
