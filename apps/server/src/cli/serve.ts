import type { Command } from "commander";
import { readConfig } from "../platform/config.ts";
import { createLog } from "../platform/log.ts";
import type { RunCommand } from "./hand-over.ts";
import { runServer } from "./run-server.ts";
import type { Terminal } from "./terminal.ts";

export function register(program: Command, _terminal: Terminal, runCommand: RunCommand): void {
  program
    .command("serve")
    .description("run the API, the jobs and the web app")
    .option("--no-jobs", "leave the jobs to workers on the same Postgres")
    .action(async ({ jobs }: { jobs: boolean }) => {
      const config = readConfig(process.env);
      const log = createLog(config.LOG_LEVEL);
      await runServer({
        config,
        log,
        runCommand,
        jobs,
        onReady: (url) => log.info(`Listening on ${url}`),
      });
    });
}
