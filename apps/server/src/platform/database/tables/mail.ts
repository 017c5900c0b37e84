import type { Generated } from "kysely";

export interface MailTables {
  outbox: {
    id: Generated<string>;
    onceKey: string | null;
    recipient: string;
    aboutUserId: string | null;
    storeId: string | null;
    subject: string;
    html: string;
    text: string;
    /** Whether `html` and `text` are encrypted. */
    sealed: boolean;
    createdAt: Date;
    expiresAt: Date;
    sentAt: Date | null;
    lastError: string | null;
  };
}
