import { isSigned, type Secret, sign } from "../secret.ts";

export type TokenKind = "session" | "tablet" | "till";

/** A token only names a row. Whether it still counts is read from that row on every request. */
export function issueToken(secret: Secret, kind: TokenKind, id: string): string {
  return `${kind}.${id}.${sign(secret, "token", `${kind}.${id}`)}`;
}

export function readToken(secret: Secret, token: string): { kind: string; id: string } | undefined {
  const [kind = "", id = "", signature = "", ...rest] = token.split(".");
  const genuine = rest.length === 0 && isSigned(secret, "token", `${kind}.${id}`, signature);
  return genuine ? { kind, id } : undefined;
}
