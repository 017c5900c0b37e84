// What an operator has to know, for `daybake status` and for the metrics alike.
import { sql } from "kysely";
import { after, DAY, MINUTE } from "../../platform/clock.ts";
import { freeBytes, RESERVED_BYTES } from "../../platform/files.ts";
import type { Services } from "../../platform/services.ts";
import { type LateSheet, lateSheets } from "../alerts/late-sheets.ts";
import { openMessages } from "../support/operator.ts";

/** Longer than the busiest night keeps a job waiting. */
const MAX_JOB_LAG_SECONDS = 15 * 60;
const MAIL_OVERDUE_AFTER = 5 * MINUTE;
const LOW_DISK_BYTES = 4 * RESERVED_BYTES;

export interface QueueStatus {
  name: string;
  waiting: number;
  /** How long the oldest waiting job has been due. */
  lagSeconds: number;
  /** Jobs that have used up their tries. The queue keeps them for a day. */
  failed: number;
  lastError: string | null;
}

export interface UndeliveredMail {
  recipient: string;
  subject: string;
  createdAt: Date;
  givenUp: boolean;
  lastError: string | null;
}

export interface Status {
  lateSheets: LateSheet[];
  queues: QueueStatus[];
  /** Of the last day. */
  undeliveredMail: UndeliveredMail[];
  support: { receiptNo: string; email: string; dueAt: Date; overdue: boolean }[];
  freeBytes: number;
}

export async function readStatus(services: Services): Promise<Status> {
  const now = services.clock.now();
  return {
    lateSheets: await lateSheets(services),
    queues: await readQueues(services),
    undeliveredMail: await undeliveredMail(services),
    support: (await openMessages(services)).map(({ receiptNo, email, dueAt }) => {
      return { receiptNo, email, dueAt, overdue: dueAt < now };
    }),
    freeBytes: await freeBytes(services.config.DAYBAKE_DATA),
  };
}

export function isStalled({ lagSeconds }: QueueStatus): boolean {
  return lagSeconds > MAX_JOB_LAG_SECONDS;
}

export function isShortOfDisk(status: Status): boolean {
  return status.freeBytes < LOW_DISK_BYTES;
}

export function needsAttention(status: Status): boolean {
  return (
    status.lateSheets.length > 0 ||
    status.queues.some((queue) => queue.failed > 0 || isStalled(queue)) ||
    status.undeliveredMail.length > 0 ||
    status.support.some(({ overdue }) => overdue) ||
    isShortOfDisk(status)
  );
}

/** pg-boss's own counts are cached by a worker, and a missing worker is what these must show. */
async function readQueues({ db }: Services): Promise<QueueStatus[]> {
  const isDue = sql`state < 'active' and start_after <= now()`;
  const { rows } = await sql<QueueStatus>`
    select queue.name,
      count(*) filter (where ${isDue}) as waiting,
      coalesce(extract(epoch from now() - min(start_after) filter (where ${isDue})), 0) as lag_seconds,
      count(*) filter (where state = 'failed') as failed,
      (array_agg(coalesce(output ->> 'message', output #>> '{value,message}') order by completed_on desc)
        filter (where state = 'failed'))[1] as last_error
    from pgboss.queue left join pgboss.job on job.name = queue.name and state <> 'completed'
    where not starts_with(queue.name, '__pgboss')
    group by queue.name order by queue.name`.execute(db);
  return rows;
}

function undeliveredMail({ db, clock }: Services): Promise<UndeliveredMail[]> {
  const now = clock.now();
  return db
    .selectFrom("outbox")
    .select(["recipient", "subject", "createdAt", "lastError"])
    .select(sql<boolean>`expires_at <= ${now}`.as("givenUp"))
    .where("sentAt", "is", null)
    .where("createdAt", ">", after(now, -DAY))
    .where((eb) =>
      eb("lastError", "is not", null).or("createdAt", "<", after(now, -MAIL_OVERDUE_AFTER)),
    )
    .orderBy("createdAt")
    .execute();
}
