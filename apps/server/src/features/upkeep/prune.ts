import { SIGN_IN_ROLES } from "@daybake/core/roles";
import { sql } from "kysely";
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
    // Someone who can no longer sign in cannot delete their account either, so it goes by itself.
    await sql`
      with gone as (
        select id from users
        where not exists (select from sessions where user_id = users.id)
          and not exists (select from support_messages where auth_user_id = users.id and reply is null)
          and not exists (
            select from staff_members
            where email = users.email and status = 'active' and role = any(${SIGN_IN_ROLES}))
        for update
      ), unlinked as (
        update staff_members set auth_user_id = null where auth_user_id in (select id from gone)
      )
      delete from users where id in (select id from gone)`.execute(db);
  },
};
