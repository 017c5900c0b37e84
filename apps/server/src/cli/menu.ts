import type { Command } from "commander";
import { importMenu } from "../features/menu/import-menu.ts";
import { readMenuFile, writeMenuFile } from "../features/menu/menu-file.ts";
import { readMenu } from "../features/menu/read-menu.ts";
import { requireStore } from "../features/stores/find-store.ts";
import { readInputFile } from "./input-file.ts";
import { printJson, type Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  const menu = program.command("menu").description("look after a store's products");

  menu
    .command("import <file>")
    .description(
      "add or change products: name, section, unit, price, cost, batch, minimum, shelf life",
    )
    .requiredOption("--store <id>", "the store")
    .option("--json", "print JSON")
    .action((file: string, options: { store: string; json?: boolean }) =>
      terminal.withServices(async (services) => {
        const store = await requireStore(services, options.store);
        const rows = await readMenuFile(await readInputFile(terminal, file), store.currency);
        const result = await importMenu(services, store, rows);
        if (options.json) printJson(terminal, result);
        else terminal.out(`${result.added} added, ${result.changed} changed.\n`);
      }),
    );

  menu
    .command("export")
    .description("print the menu as CSV, in the columns that import takes")
    .requiredOption("--store <id>", "the store")
    .action((options: { store: string }) =>
      terminal.withServices(async (services) => {
        const store = await requireStore(services, options.store);
        terminal.out(writeMenuFile(await readMenu(services, store.id), store.currency));
      }),
    );
}
