import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from "node:crypto";
import { existsSync } from "node:fs";
import { link, readFile } from "node:fs/promises";
import { join } from "node:path";
import { hasCode, writeWhole } from "./files.ts";

/** Made at first start and kept outside the database, so that a leaked dump gives nothing away. */
export type Secret = Buffer;

export const SECRET_FILE = "secret";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export async function loadSecret(dataFolder: string): Promise<Secret> {
  const path = join(dataFolder, SECRET_FILE);
  if (!existsSync(path)) {
    await writeWhole(path, randomBytes(32), link).catch((error: unknown) => {
      if (!hasCode(error, "EEXIST")) throw error;
    });
  }
  return readFile(path);
}

/** A signature made for one purpose is worthless for another. */
export function sign(secret: Secret, purpose: string, value: string): string {
  return createHmac("sha256", secret).update(`${purpose}\n${value}`).digest("base64url");
}

export function isSigned(
  secret: Secret,
  purpose: string,
  value: string,
  signature: string,
): boolean {
  const expected = Buffer.from(sign(secret, purpose, value));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

function sealingKey(secret: Secret): Buffer {
  return Buffer.from(sign(secret, "sealing key", ""), "base64url");
}

export function seal(secret: Secret, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, sealingKey(secret), nonce);
  const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString("base64");
}

export function unseal(secret: Secret, sealed: string): string {
  const bytes = Buffer.from(sealed, "base64");
  const decipher = createDecipheriv(CIPHER, sealingKey(secret), bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
  return Buffer.concat([text, decipher.final()]).toString();
}
