import { Refusal } from "@daybake/core/refusal";
import { hasCode } from "./files.ts";

// Node's codes, then Postgres's.
const DISK_FULL = ["ENOSPC", "EDQUOT", "53100"];
const DATABASE_AWAY = ["ECONNREFUSED", "ECONNRESET", "EPIPE", "57P01", "57P02", "57P03", "53300"];

// pg gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The refusal for an error that is the machine's and will pass, or nothing for any other. */
export function outageOf(error: unknown): Refusal | undefined {
  if (hasCode(error, ...DISK_FULL)) {
    return new Refusal("unavailable", "The server's disk is full, so this was not saved.");
  }
  const lost = error instanceof Error && CONNECTION_LOST.test(error.message);
  if (lost || hasCode(error, ...DATABASE_AWAY)) {
    return new Refusal("unavailable", "The server is briefly unavailable. Try again in a moment.");
  }
  return undefined;
}
