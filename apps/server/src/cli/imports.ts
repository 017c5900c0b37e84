import { parse } from "@daybake/core/fields";
import { importParams, importsQuery } from "@daybake/core/imports";
import { toMajorUnits } from "@daybake/core/money";
import type { Command } from "commander";
import { type ListedImport, listImports, undoImport } from "../features/sales/imports.ts";
import { requireStore } from "../features/stores/find-store.ts";
import { printJson, type Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  const imports = program.command("imports").description("list and undo a store's imports");

  imports
    .command("list", { isDefault: true })
    .description("list imports, newest first")
    .requiredOption("--store <id>", "the store")
    .option("--before <number>", "only imports older than this one")
    .option("--json", "print JSON")
    .action(async (options: { store: string; json?: boolean }) => {
      const { before } = parse(importsQuery, options);
      await terminal.withServices(async (services) => {
        const store = await requireStore(services, options.store);
        const page = await listImports(services, store, before);
        const listed = page.imports.map((one) => {
          return { ...one, revenue: one.revenue && toMajorUnits(one.revenue, store.currency) };
        });
        if (options.json) return printJson(terminal, { ...page, imports: listed });
        terminal.out(listed.map(describe).join("") || "No imports.\n");
        if (page.next) terminal.err(`For older ones, pass --before ${page.next}.\n`);
      });
    });

  imports
    .command("undo")
    .description("take an import back, as if it had never been made")
    .argument("<number>", "as the list shows it")
    .requiredOption("--store <id>", "the store")
    .action(async (number: string, options: { store: string }) => {
      const { importId } = parse(importParams, { importId: number });
      await terminal.withServices(async (services) => {
        await undoImport(services, await requireStore(services, options.store), importId);
        terminal.out(`Import ${importId} is undone.\n`);
      });
    });
}

function describe({ id, importedAt, name, from, to, units, isUndone }: ListedImport): string {
  const sales = from ? `${from} to ${to}, ${units} units` : "no sales";
  return `${id}\t${importedAt.day} ${importedAt.time}\t${name}\t${sales}${isUndone ? "\tundone" : ""}\n`;
}
