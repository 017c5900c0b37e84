import * as yup from "yup";
import { flag, id, text, whole } from "./fields.ts";

/** How sales arrived. `square` is the connection to Square, not a file exported from it. */
export type ImportSource = "file" | "folder" | "api" | "square" | "demo";

export const uploadQuery = yup.object({ name: text("The file's name", 255).required() });

export const uploadParams = yup.object({ uploadId: id("Upload").required() });

export const confirmUploadSchema = yup.object({
  /** Put the file's days in place of what is there, instead of adding what is missing. */
  replace: flag("Replace"),
});

const importId = whole("The import's number", 1, 2 ** 31 - 1);

export const importParams = yup.object({ importId: importId.required() });

export const importsQuery = yup.object({ before: importId });
