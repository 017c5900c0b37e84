import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pino } from "pino";
import { createApp } from "../app.ts";
import { runCli } from "../cli/program.ts";
import { JOBS } from "../jobs.ts";
import { openServices } from "../open.ts";
import { after } from "../platform/clock.ts";
import { readConfig } from "../platform/config.ts";
import { enqueue } from "../platform/jobs.ts";
import type { Mailer } from "../platform/mail/mailer.ts";
import type { Letter } from "../platform/mail/outbox.ts";
import type { Services } from "../platform/services.ts";
import { createTestDatabase } from "./database.ts";
import { rowFactories } from "./rows.ts";

/** A Wednesday, 09:00 in Paris. */
export const TEST_NOW = "2027-03-10T08:00:00Z";

export interface TestOptions {
  now?: string;
  env?: Record<string, string>;
  /** Set it where the test starts real workers. */
  working?: boolean;
}

export type TestDaybake = Awaited<ReturnType<typeof openTestDaybake>>;

/** The real server on a database of its own, with a clock that moves only when told to. */
export async function openTestDaybake({ now = TEST_NOW, env, working = false }: TestOptions = {}) {
  const opened = new AsyncDisposableStack();
  const folder = await mkdtemp(join(tmpdir(), "daybake-"));
  opened.defer(() => rm(folder, { recursive: true, force: true }));
  const { connection, url } = opened.use(await createTestDatabase());
  const config = readConfig({ DAYBAKE_DATA: folder, DATABASE_URL: url, PORT: "0", ...env });

  let instant = new Date(now);
  const clock = {
    now: () => instant,
    set: (to: string | Date) => void (instant = new Date(to)),
    advance: (milliseconds: number) => void (instant = after(instant, milliseconds)),
  };
  const logged: string[] = [];
  const log = pino({ level: "info" }, { write: (line) => void logged.push(line) });
  const mailbox: (Letter & { to: string })[] = [];
  const recorder: Mailer = {
    send: async (to, subject, html, text) => void mailbox.push({ to, subject, html, text }),
  };
  const mailer = config.SMTP_URL ? undefined : recorder;

  const services = opened.use(
    await openServices({ config, clock, log, working, connection, mailer }),
  );
  const app = createApp(services);

  /** Sends bytes as they are and anything else as JSON. A JSON answer comes back parsed. */
  async function request(
    method: string,
    path: string,
    token?: string,
    body?: unknown,
    headers?: Record<string, string>,
  ) {
    const raw = body instanceof Uint8Array || body === undefined;
    const response = await app.request(
      path,
      {
        method,
        headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
        body: raw ? body && new Uint8Array(body) : JSON.stringify(body),
      },
      {},
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const parsed = isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body: parsed, bytes };
  }

  async function cli(...args: string[]) {
    const printed = { out: "", err: "" };
    const exitCode = await runCli(args, {
      cwd: folder,
      out: (text) => void (printed.out += text),
      err: (text) => void (printed.err += text),
      withServices: (work) => work(services),
    });
    return { exitCode, ...printed };
  }

  return {
    services,
    db: services.db,
    folder,
    clock,
    logged,
    mailbox,
    make: rowFactories(services),
    request,
    cli,
    /** Runs the waiting jobs and those that they cause. A job's error is thrown. */
    runJobs: () => runJobs(services),
    /** Runs every scheduled job once, at the clock's time, and all that follows from it. */
    tick: async () => {
      for (const job of JOBS) if (job.schedule) await enqueue(services, job, {});
      await runJobs(services);
    },
    [Symbol.asyncDispose]: () => opened.disposeAsync(),
  };
}

async function runJobs(services: Services): Promise<void> {
  const { boss } = services;
  for (let busy = true; busy;) {
    busy = false;
    for (const job of JOBS) {
      const [delivery] = await boss.fetch<object>(job.name, { ignoreStartAfter: true });
      if (!delivery) continue;
      busy = true;
      try {
        await job.run(services, delivery.data);
      } catch (error) {
        await boss.fail(job.name, delivery.id);
        throw error;
      }
      await boss.complete(job.name, delivery.id);
    }
  }
}
