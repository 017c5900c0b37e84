import { JOBS } from "../jobs.ts";
import { listen } from "../listen.ts";
import { openServices } from "../open.ts";
import { systemClock } from "../platform/clock.ts";
import type { Config } from "../platform/config.ts";
import { startWorkers } from "../platform/jobs.ts";
import type { Log } from "../platform/log.ts";
import type { Services } from "../platform/services.ts";
import { claimDatabase } from "./claim-database.ts";
import { type RunCommand, takeCommand } from "./hand-over.ts";

export interface ServerOptions {
  config: Config;
  log: Log;
  runCommand: RunCommand;
  /** Runs before any request or job. */
  prepare?: (services: Services) => Promise<void>;
  onReady: (url: string, services: Services) => Promise<void> | void;
}

/** Serves until SIGINT or SIGTERM, then finishes what is under way and closes in reverse order. */
export async function runServer({
  config,
  log,
  runCommand,
  prepare,
  onReady,
}: ServerOptions): Promise<void> {
  await using lock = await claimDatabase(config);
  await using services = await openServices({ config, clock: systemClock, log, working: true });
  await prepare?.(services);

  const stopped = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  await startWorkers(services, JOBS);
  await using server = await listen(services);

  const commands = new Set<Promise<unknown>>();
  lock?.onCaller((caller) => {
    const command = takeCommand(caller, services, runCommand).finally(() =>
      commands.delete(command),
    );
    commands.add(command);
  });
  await onReady(server.url, services);

  await stopped;
  log.info("Stopping");
  lock?.onCaller((caller) => caller.destroy());
  await Promise.allSettled(commands);
}
