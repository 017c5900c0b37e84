import type { Generated } from "kysely";

export interface PhotoTables {
  photos: {
    id: string;
    storeId: string;
    type: "display" | "uniform";
    path: string;
    caption: Generated<string>;
    takenAt: Date;
    createdBy: string | null;
  };
}
