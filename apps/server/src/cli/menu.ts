import type { Command } from "commander";
import { importMenu } from "../features/menu/import-menu.ts";
import { readMenuFile } from "../features/menu/read-menu-file.ts";
import { requireStore } from "../features/stores/find-store.ts";
import { readInputFile } from "./input-file.ts";
import { printJson, type Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  program
    .command("menu")
    .description("look after a store's products")
    .command("import <file>")
    .description(
      "add or change products: name, section, unit, price, cost, batch, minimum, shelf life",
    )
    .requiredOption("--store <id>", "the store")
    .option("--json", "print JSON")
    .action((file: string, options: { store: string; json?: boolean }) =>
      terminal.withServices(async (services) => {
        const store = await requireStore(services, options.store);
        const result = await importMenu(
          services,
          store,
          await readMenuFile(await readInputFile(terminal, file)),
        );
        if (options.json) printJson(terminal, result);
        else terminal.out(`${result.added} added, ${result.changed} changed.\n`);
      }),
    );
}
