import { after, DAY } from "../../platform/clock.ts";
import { HOURLY, type Job } from "../../platform/jobs.ts";

// Both outlast every lock, cap and retry that depends on the rows.
const ATTEMPTS_KEPT_DAYS = 2;
const MAIL_KEPT_DAYS = 90;

export const prune: Job = {
  name: "prune",
  schedule: HOURLY,
  async run({ db, clock }) {
    const daysAgo = (days: number): Date => after(clock.now(), -days * DAY);
    await db.deleteFrom("sessions").where("expiresAt", "<", clock.now()).execute();
    await db
      .deleteFrom("signInAttempts")
      .where("touchedAt", "<", daysAgo(ATTEMPTS_KEPT_DAYS))
      .execute();
    await db.deleteFrom("outbox").where("createdAt", "<", daysAgo(MAIL_KEPT_DAYS)).execute();
  },
};
