import * as yup from "yup";
import { choice, id, text } from "./fields.ts";

const PHOTO_TYPES = ["display", "uniform"] as const;
export type PhotoType = (typeof PHOTO_TYPES)[number];

export const MAX_PHOTO_MEGABYTES = 10;
export const PHOTO_LONG_EDGE = 2048;

export const photoDetailsSchema = yup.object({
  type: choice("Type", PHOTO_TYPES).required(),
  caption: text("Caption", 200).default(""),
});

export const photoUploadSchema = photoDetailsSchema.shape({
  storeId: id("Store").required(),
  /** Chosen by the phone, so that a retry adds no second photo. */
  id: id("Photo id").required(),
});

export type PhotoDetails = yup.InferType<typeof photoDetailsSchema>;
