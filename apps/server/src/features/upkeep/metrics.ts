import { Hono } from "hono";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { OnAnswered } from "../../app.ts";
import { SECOND } from "../../platform/clock.ts";
import type { Services } from "../../platform/services.ts";
import { readStatus, type Status } from "./status.ts";

export interface Metrics {
  onAnswered: OnAnswered;
  /** Answers `GET /metrics`. It is for a port of its own, which no proxy makes public. */
  app: Hono;
}

export function createMetrics(services: Services): Metrics {
  const ofProcess = new Registry();
  collectDefaultMetrics({ register: ofProcess });
  const requests = new Histogram({
    name: "daybake_request_seconds",
    help: "Time taken to answer a request.",
    labelNames: ["method", "route", "status"],
    registers: [ofProcess],
  });

  const app = new Hono().get("/metrics", async (c) => {
    const status = await readStatus(services).catch((err: unknown) => {
      services.log.warn({ err }, "The metrics could not read the status");
      return undefined;
    });
    const all = Registry.merge([ofProcess, statusGauges(status, services.clock.now())]);
    return c.body(await all.metrics(), 200, { "Content-Type": all.contentType });
  });
  return { app, onAnswered: ({ ms, ...labels }) => requests.observe(labels, ms / SECOND) };
}

/** These are of the whole installation, so every process gives the same. */
function statusGauges(status: Status | undefined, now: Date): Registry {
  const registry = new Registry();
  function gauge(name: string, help: string, ...labelNames: string[]): Gauge {
    return new Gauge({ name: `daybake_${name}`, help, labelNames, registers: [registry] });
  }
  gauge("database_up", "Whether the database answered.").set(status ? 1 : 0);
  if (!status) return registry;

  const lag = gauge("job_lag_seconds", "How long the oldest waiting job has been due.", "queue");
  const waiting = gauge("jobs_waiting", "Jobs that are due.", "queue");
  const failed = gauge("jobs_failed", "Jobs of the last day that used up their tries.", "queue");
  for (const queue of status.queues) {
    lag.labels(queue.name).set(queue.lagSeconds);
    waiting.labels(queue.name).set(queue.waiting);
    failed.labels(queue.name).set(queue.failed);
  }
  const lateness = status.lateSheets.map(({ dueAt }) => (now.getTime() - dueAt.getTime()) / SECOND);
  const overdue = status.support.filter((message) => message.overdue);
  gauge("sheets_late", "Open stores whose sheet is late.").set(lateness.length);
  gauge("sheet_lateness_seconds", "How late the latest is.").set(Math.max(0, ...lateness));
  gauge("mail_undelivered", "Undelivered mail of the last day.").set(status.undeliveredMail.length);
  gauge("support_overdue", "Support messages past their deadline.").set(overdue.length);
  gauge("disk_free_bytes", "Free space on the data folder's disk.").set(status.freeBytes);
  return registry;
}
