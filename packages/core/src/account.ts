import * as yup from "yup";
import { flag, id } from "./fields.ts";

export const prefsSchema = yup.object({
  emailSheet: flag("Morning email"),
  biometricLock: flag("Fingerprint lock"),
  lastStoreId: id("Store"),
});

export type PrefChanges = yup.InferType<typeof prefsSchema>;
