import { day, parse } from "@daybake/core/fields";
import type { Command } from "commander";
import * as yup from "yup";
import { paperOf, paperText } from "../features/sheets/paper.ts";
import { previewSheet } from "../features/sheets/preview.ts";
import { inSections } from "../features/sheets/read-sheet.ts";
import { requireStore } from "../features/stores/find-store.ts";
import { printJson, type Terminal } from "./terminal.ts";

const optionsSchema = yup.object({ date: day("--date").required() });

export function register(program: Command, terminal: Terminal): void {
  program
    .command("sheet")
    .description("plan any day from the sales before it, without storing or sending the sheet")
    .requiredOption("--store <id>", "the store's id")
    .requiredOption("--date <day>", "such as 2027-03-31")
    .option("--json", "print JSON")
    .action((options: { store: string; json?: boolean }) => {
      const { date } = parse(optionsSchema, options);
      return terminal.withServices(async (services) => {
        const store = await requireStore(services, options.store);
        const sheet = await previewSheet(services, store, date);
        if (options.json) return printJson(terminal, sheet);

        const status = sheet.closed ? "closed" : "draft";
        const paper = paperOf(store.name, { ...sheet, status, sections: inSections(sheet.items) });
        terminal.out(`${paperText(paper)}\n`);
        if (!sheet.closed && paper.sections.length === 0) {
          terminal.err("Nothing to make: the store has no menu, or no sales before that day.\n");
        }
      });
    });
}
