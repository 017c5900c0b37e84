import * as yup from "yup";
import { email, text } from "./fields.ts";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_AFTER_SECONDS = 60;
export const WRONG_CODES_BEFORE_LOCK = 5;
export const LOCK_MINUTES = 15;

export const CODE_SENT = "If this email is on a staff list, a code is on its way.";
export const RATE_LIMITED = "Try again shortly.";

export const codeRequestSchema = yup.object({ email: email().required() });

export const verifySchema = codeRequestSchema.shape({
  code: text("Code", CODE_LENGTH)
    .required()
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`),
  /** From an earlier sign-in on this device: it exempts the device from the strangers' daily cap. */
  deviceProof: text("Device proof", 200),
});
