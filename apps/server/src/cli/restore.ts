import { resolve } from "node:path";
import type { Command } from "commander";
import { restore } from "../features/backup/backup.ts";
import { readConfig } from "../platform/config.ts";
import { connect } from "../platform/database/connect.ts";
import { createLog } from "../platform/log.ts";
import { claimDatabase } from "./claim-database.ts";
import type { Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  program
    .command("restore <file>")
    .description("fill an empty database and data folder from a backup")
    .action(async (file: string) => {
      // Not through the services, which would migrate past the backup's schema.
      const config = readConfig(process.env);
      await using _lock = await claimDatabase(config);
      await using db = (await connect(config, createLog("warn"))).db;
      await restore(db, config.DAYBAKE_DATA, resolve(terminal.cwd, file));
      terminal.out(`Restored ${file}.\n`);
    });
}
