import * as yup from "yup";
import { text } from "./fields.ts";

export const MAX_TABLETS = 20;
export const PAIRING_MINUTES = 30;

/** Digits suit a keypad, and 60 guesses a minute hit a live code about once in 500 million. */
export const PAIRING_DIGITS = 12;

/** "1234 5678 9012" */
export function spacedCode(code: string): string {
  return code.replace(/\D/g, "").replace(/(\d{4})(?=\d)/g, "$1 ");
}

export const newTabletSchema = yup.object({ name: text("Name", 40).required() });

export const pairingSchema = yup.object({
  code: text("Pairing code", 40)
    .transform((value: unknown) => {
      return typeof value === "string" ? value.replace(/[\s-]/g, "") : value;
    })
    .required("Enter the pairing code.")
    .matches(new RegExp(`^\\d{${PAIRING_DIGITS}}$`), {
      message: `A pairing code has ${PAIRING_DIGITS} digits.`,
      excludeEmptyString: true,
    }),
});
