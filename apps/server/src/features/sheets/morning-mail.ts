import type { Day } from "@daybake/core/days";
import { SIGN_IN_ROLES } from "@daybake/core/roles";
import type { Store } from "../../platform/database/tables/stores.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import type { Services } from "../../platform/services.ts";
import { dateInWords, paperHtml, paperOf, paperText } from "./paper.ts";
import { readSheet } from "./read-sheet.ts";

const FOOTNOTE = "You asked for this email in Daybake. You can switch it off under Account.";

/** Queues a ready sheet, once, for the store's active owners and managers who asked for it. */
export async function mailSheet(services: Services, store: Store, date: Day): Promise<void> {
  const readers = await services.db
    .selectFrom("staffMembers as staff")
    .innerJoin("users", "users.id", "staff.authUserId")
    .innerJoin("userPrefs", "userPrefs.authUserId", "users.id")
    .select(["users.id", "users.email"])
    .where("staff.storeId", "=", store.id)
    .where("staff.status", "=", "active")
    .where("staff.role", "in", SIGN_IN_ROLES)
    .where("userPrefs.emailSheet", "=", true)
    .execute();
  if (readers.length === 0) return;

  const paper = paperOf(store.name, await readSheet(services, store, date));
  const letter = {
    subject: `${store.name}: the sheet for ${dateInWords(date)}`,
    html: paperHtml(paper, FOOTNOTE),
    text: `${paperText(paper)}\n\n${FOOTNOTE}`,
  };
  for (const { id, email } of readers) {
    const onceKey = `sheet ${store.id} ${date} ${id}`;
    await sendMail(services, { ...letter, to: email, onceKey, aboutUserId: id, storeId: store.id });
  }
}
