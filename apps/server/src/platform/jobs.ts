import { fromKysely, type Job as Delivery, type JobResult, type QueueOptions } from "pg-boss";
import type { Services } from "./services.ts";

/** Work done in the background. It may run twice, and must be safe to. */
export interface Job<Data extends object = object> {
  name: string;
  /** Also runs on this cron schedule, with no data, and once at start to catch up. */
  schedule?: string;
  /** Jobs with the same key that are still waiting merge into one. */
  key?(this: void, data: Data): string;
  options?: QueueOptions;
  run(services: Services, data: Data): Promise<void>;
}

export const EVERY_MINUTE = "* * * * *";
export const HOURLY = "17 * * * *";

const QUEUE_DEFAULTS: QueueOptions = {
  retryLimit: 5,
  retryDelay: 5,
  retryBackoff: true,
  // A killed worker's job is handed on after this long, and not after its full time limit.
  heartbeatSeconds: 60,
  deleteAfterSeconds: 24 * 60 * 60,
};

// pg-boss fetches again without a pause only after a full batch of more than one.
const BATCH_SIZE = 2;

/** Inside `atomically`, the job exists only if the transaction commits. */
export async function enqueue<Data extends object>(
  { boss, db }: Services,
  job: Job<Data>,
  data: Data,
): Promise<void> {
  const options = { db: fromKysely(db.withoutPlugins()), singletonKey: job.key?.(data) };
  await boss.send(job.name, data, options);
}

export async function createQueues({ boss }: Services, jobs: Job[]): Promise<void> {
  for (const { name, key, schedule, options } of jobs) {
    const policy = key || schedule ? "short" : "standard";
    await boss.createQueue(name, { ...QUEUE_DEFAULTS, ...options, policy, notify: true });
  }
}

export async function startWorkers(services: Services, jobs: Job[]): Promise<void> {
  const { boss } = services;
  const options = {
    batchSize: BATCH_SIZE,
    burstWhenBatchFull: true,
    perJobResults: true,
    notifyPollingIntervalSeconds: 5,
  } as const;
  for (const job of jobs) {
    await boss.work(job.name, options, async (deliveries: Delivery[]) => {
      const results: JobResult[] = [];
      for (const delivery of deliveries) results.push(await attempt(services, job, delivery));
      return results;
    });
    if (job.schedule) {
      await boss.schedule(job.name, job.schedule);
      await enqueue(services, job, {});
    }
  }
}

async function attempt(services: Services, job: Job, { id, data }: Delivery): Promise<JobResult> {
  try {
    await job.run(services, data);
    return { id, status: "completed" };
  } catch (error) {
    services.log.error({ err: error, job: job.name, jobId: id }, "A job failed");
    services.monitor?.reportError(error);
    return { id, status: "failed", output: { message: String(error) } };
  }
}
