import { after, DAY } from "../../platform/clock.ts";
import { issueToken } from "../../platform/http/tokens.ts";
import type { Services } from "../../platform/services.ts";
import { ensureUser } from "./users.ts";

const SESSION_DAYS = 90;

/** Gives the session's token. */
export async function startSession(services: Services, email: string): Promise<string> {
  const userId = await ensureUser(services, email);
  const session = await services.db
    .insertInto("sessions")
    .values({ userId, expiresAt: after(services.clock.now(), SESSION_DAYS * DAY) })
    .returning("id")
    .executeTakeFirstOrThrow();
  return issueToken(services.secret, "session", session.id);
}

export async function endSession({ db }: Services, sessionId: string): Promise<void> {
  await db.deleteFrom("sessions").where("id", "=", sessionId).execute();
}
