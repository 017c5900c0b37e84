import type { Day } from "@daybake/core/days";
import type { FileAnswers } from "@daybake/core/till-files";
import type { Generated } from "kysely";
import type { Json } from "./columns.ts";

export interface TillLinkTables {
  /** The key itself is not stored: it is this row's id, signed. Revoking deletes the row. */
  tillKeys: {
    id: Generated<string>;
    storeId: string;
    name: string;
    createdAt: Date;
    usedAt: Date | null;
  };
  watchedFolders: {
    storeId: string;
    path: string;
    answers: Json<FileAnswers>;
    problem: string | null;
  };
  watchedFiles: {
    storeId: string;
    name: string;
    /** Its size and time of change, when it was last seen. */
    version: string;
    /** When to read it. Null once this version is done with. */
    readAt: Date | null;
    problem: string | null;
  };
  squareLinks: {
    storeId: string;
    sealedToken: string;
    locationId: string;
    locationName: string;
    /** The last whole day that has been read. Null until the history is in. */
    pulledThrough: Day | null;
    /** No pull starts before this: one is under way, or has just failed. */
    retryAt: Date | null;
    problem: string | null;
  };
}
