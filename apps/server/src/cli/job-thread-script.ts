// What the thread of `startJobThread` runs.
import { once } from "node:events";
import { parentPort, workerData } from "node:worker_threads";
import { JOBS } from "../jobs.ts";
import { openServices } from "../open.ts";
import { systemClock } from "../platform/clock.ts";
import type { Config } from "../platform/config.ts";
import { startWorkers } from "../platform/jobs.ts";
import { createLog } from "../platform/log.ts";

if (!parentPort) throw new Error("This script runs only as a thread.");
const config: Config = workerData;
const log = createLog(config.LOG_LEVEL);
{
  await using services = await openServices({ config, clock: systemClock, log, working: true });
  await startWorkers(services, JOBS);
  parentPort.postMessage("working");
  await once(parentPort, "message");
}
parentPort.postMessage("stopped");
