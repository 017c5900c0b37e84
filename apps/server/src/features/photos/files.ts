import { join } from "node:path";
import type { Config } from "../../platform/config.ts";
import type { Size } from "./images.ts";

/** Inside the data folder. Each holds one folder a store. */
export const PHOTO_FOLDERS: Record<Size, string> = { full: "photos", thumbnail: "thumbnails" };

export function relativePath(size: Size, storeId: string, photoId: string): string {
  return `${PHOTO_FOLDERS[size]}/${storeId}/${photoId}.jpg`;
}

export function fullPath(config: Config, size: Size, storeId: string, photoId: string): string {
  return join(config.DAYBAKE_DATA, relativePath(size, storeId, photoId));
}
