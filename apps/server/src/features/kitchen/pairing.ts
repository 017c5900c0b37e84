import { randomInt } from "node:crypto";
import { Refusal } from "@daybake/core/refusal";
import { MAX_TABLETS, PAIRING_DIGITS, PAIRING_MINUTES } from "@daybake/core/tablets";
import { after, MINUTE } from "../../platform/clock.ts";
import { issueToken } from "../../platform/http/tokens.ts";
import { sign } from "../../platform/secret.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { pairedTablets } from "./tablets.ts";

function hashOf({ secret }: Services, code: string): string {
  return sign(secret, "pairing code", code);
}

/** A code that pairs one tablet. It replaces the store's earlier one. Show it with `spacedCode`. */
export async function issuePairingCode(
  services: Services,
  storeId: string,
  { name, minutes = PAIRING_MINUTES }: { name: string; minutes?: number },
): Promise<{ code: string; expiresAt: Date }> {
  if ((await pairedTablets(services, storeId).execute()).length >= MAX_TABLETS) {
    throw new Refusal("conflict", `A store can have ${MAX_TABLETS} tablets. Revoke one first.`);
  }
  const code = String(randomInt(10 ** PAIRING_DIGITS)).padStart(PAIRING_DIGITS, "0");
  const expiresAt = after(services.clock.now(), minutes * MINUTE);
  const row = { codeHash: hashOf(services, code), tabletName: name, expiresAt };
  await services.db
    .insertInto("pairingCodes")
    .values({ storeId, ...row })
    .onConflict((conflict) => conflict.column("storeId").doUpdateSet(row))
    .execute();
  return { code, expiresAt };
}

function wrongCode(): Refusal {
  const message = "That code is wrong, used or expired. Check it, or ask for a new one.";
  return new Refusal("wrong_code", message, "code");
}

export function pairTablet(
  outer: Services,
  code: string,
): Promise<{ token: string; storeId: string }> {
  return atomically(outer, async (services) => {
    const now = services.clock.now();
    const { storeId, tabletName } = await services.db
      .deleteFrom("pairingCodes")
      .where("codeHash", "=", hashOf(services, code))
      .where("expiresAt", ">", now)
      .returning(["storeId", "tabletName"])
      .executeTakeFirstOrThrow(wrongCode);
    const { id } = await services.db
      .insertInto("tablets")
      .values({ storeId, name: tabletName, pairedAt: now, lastSeenAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { token: issueToken(services.secret, "tablet", id), storeId };
  });
}
