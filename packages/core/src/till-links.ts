// The ways that sales arrive without a person: a store's key, and Square.
import * as yup from "yup";
import { id, text } from "./fields.ts";

export const newKeySchema = yup.object({ name: text("Name", 60).required() });

export const keyParams = yup.object({ keyId: id("Key").required() });

export const squareSchema = yup.object({
  token: text("Access token", 1024)
    .required()
    .matches(/^[!-~]*$/, "An access token has no spaces or accents. Copy it again."),
  /** Needed where the account has several. */
  locationId: text("Location", 64),
});
