import type { Day } from "@daybake/core/days";
import type { Job } from "../../platform/jobs.ts";
import { letter } from "../../platform/mail/letter.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { lateSheets } from "./late-sheets.ts";
import { stoppedSales } from "./stopped-sales.ts";

export interface Alert {
  storeId: string;
  kind: "sales_stopped" | "sheet_late";
  /** With `kind`, it names the episode: the last day with sales, or the sheet's day. */
  since: Day;
  title: string;
  message: string;
}

const inWords = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });

/** What is wrong now, in all stores or in the one named. */
export async function currentAlerts(services: Services, storeId?: string): Promise<Alert[]> {
  const late = (await lateSheets(services, storeId)).map((sheet): Alert => ({
    storeId: sheet.storeId,
    kind: "sheet_late",
    since: sheet.date,
    title: "Today's sheet is late",
    message: `It was due at ${sheet.sheetTime}. Until it is ready, the kitchen tablet shows today's draft, if there is one.`,
  }));
  const stopped = (await stoppedSales(services, storeId)).map((sales): Alert => ({
    storeId: sales.storeId,
    kind: "sales_stopped",
    since: sales.lastSales,
    title: "Sales have stopped arriving",
    message: `The last are from ${inWords.format(new Date(sales.lastSales))}. Check the till's link or bring in a new export, so that sheets stay accurate.`,
  }));
  return [...late, ...stopped];
}

function mailOnce(outer: Services, { storeId, kind, since, title, message }: Alert): Promise<void> {
  return atomically(outer, async (services) => {
    const first = await services.db
      .insertInto("mailedAlerts")
      .values({ storeId, kind, since })
      .onConflict((conflict) => conflict.doNothing())
      .returning("kind")
      .executeTakeFirst();
    if (!first) return;
    const owners = await services.db
      .selectFrom("staffMembers")
      .innerJoin("stores", "stores.id", "staffMembers.storeId")
      .select(["email", "authUserId", "stores.name"])
      .where("storeId", "=", storeId)
      .where("role", "=", "owner")
      .where("status", "=", "active")
      .execute();
    for (const { email, authUserId, name } of owners) {
      if (email === null) continue;
      const mail = letter(`${name}: ${title}`, `${title} at ${name}.`, message);
      await sendMail(services, {
        to: email,
        storeId,
        aboutUserId: authUserId ?? undefined,
        ...mail,
      });
    }
  });
}

export const mailAlerts: Job = {
  name: "mail-alerts",
  schedule: "*/10 * * * *",
  async run(services) {
    for (const alert of await currentAlerts(services)) await mailOnce(services, alert);
  },
};
