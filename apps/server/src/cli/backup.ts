import { resolve } from "node:path";
import type { Command } from "commander";
import { backUp } from "../features/backup/backup.ts";
import type { Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  program
    .command("backup <file>")
    .description("write the database, the photos and the secret to a .tar.gz")
    .action((file: string) =>
      terminal.withServices(async (services) => {
        await backUp(services, resolve(terminal.cwd, file));
        terminal.out(`Wrote ${file}.\n`);
      }),
    );
}
