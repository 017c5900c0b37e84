import type { Role } from "@daybake/core/roles";
import type { Generated } from "kysely";

export interface PeopleTables {
  users: { id: Generated<string>; email: string; createdAt: Date };
  userPrefs: {
    authUserId: string;
    emailSheet: Generated<boolean>;
    biometricLock: Generated<boolean>;
    lastStoreId: string | null;
  };
  staffMembers: {
    id: Generated<string>;
    storeId: string;
    name: string;
    email: string | null;
    role: Role;
    status: Generated<"active" | "removed">;
    /** Set once the person has signed in. */
    authUserId: string | null;
    createdAt: Date;
  };
  sessions: { id: Generated<string>; userId: string; expiresAt: Date };
  /** One row for each email that was tried, listed or not, so that both behave alike. */
  signInAttempts: {
    email: string;
    codeHash: string | null;
    codeSentAt: Date | null;
    wrongCodes: Generated<number>;
    lockedUntil: Date | null;
    strangerWrongCodes: Generated<number>;
    strangerCapEndsAt: Date | null;
    touchedAt: Date;
  };
  supportMessages: {
    id: Generated<string>;
    authUserId: string;
    body: string;
    receiptNo: string;
    sentAt: Date;
    reply: string | null;
    repliedAt: Date | null;
  };
}
