import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { type FolderState, folderState } from "./folder.ts";
import { type ListedKey, listKeys } from "./keys.ts";
import { type SquareState, squareState } from "./square/link.ts";

export interface TillLinks {
  keys: ListedKey[];
  folder: FolderState | null;
  square: SquareState | null;
  /** Whether the operator has switched Square on. */
  offersSquare: boolean;
}

export async function tillLinks(services: Services, store: Store): Promise<TillLinks> {
  return {
    keys: await listKeys(services, store),
    folder: await folderState(services, store),
    square: await squareState(services, store),
    offersSquare: services.config.SQUARE_URL !== undefined,
  };
}
