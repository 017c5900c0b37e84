import type { Command } from "commander";
import { readConfig } from "../platform/config.ts";
import { createLog } from "../platform/log.ts";
import { runWorker } from "./run-server.ts";

export function register(program: Command): void {
  program
    .command("worker")
    .description("run only the jobs, beside servers on the same Postgres")
    .action(async () => {
      const config = readConfig(process.env);
      await runWorker(config, createLog(config.LOG_LEVEL));
    });
}
