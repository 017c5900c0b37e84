import { getRandomBytes } from "expo-crypto";

/** A random id in a UUID's form. Browsers offer `randomUUID` only over HTTPS. */
export function newId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
