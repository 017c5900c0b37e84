import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import type { Command } from "commander";
import Papa from "papaparse";
import { backtest } from "../features/backtest/backtest.ts";
import { readCase } from "../features/backtest/read-case.ts";
import type { Terminal } from "./terminal.ts";

const MOST_LEVELS = 20;

export function register(program: Command, terminal: Terminal): void {
  program
    .command("backtest <case-folder>")
    .description("replay real sales day by day, and write what would have been made")
    .option("--levels <shares>", "shares of days on which to cover demand", "0.5,0.7,0.9")
    .option("--blind", "learn only from what the plan let the store sell")
    .option("--out <file>", "write the plan here instead of printing it")
    .action(async (folder: string, flags: { levels: string; blind?: boolean; out?: string }) => {
      const options = { levels: levelsOf(flags.levels), blind: flags.blind };
      const rows = backtest(await readCase(resolve(terminal.cwd, folder)), options);
      const table = [
        ["date", "store", "item", "service_level", "quantity"],
        ...rows.map(({ date, store, item, level, quantity }) => [
          date,
          store,
          item,
          level,
          quantity,
        ]),
      ];
      const csv = `${Papa.unparse(table, { newline: "\n" })}\n`;
      if (flags.out) await writeFile(resolve(terminal.cwd, flags.out), csv);
      else terminal.out(csv);
    });
}

function levelsOf(text: string): number[] {
  const levels = [...new Set(text.split(",").map(Number))];
  if (levels.length > MOST_LEVELS || !levels.every((level) => level >= 0.01 && level <= 0.99)) {
    throw new Refusal(
      "invalid",
      `--levels takes up to ${MOST_LEVELS} numbers from 0.01 to 0.99, such as 0.5,0.7,0.9.`,
    );
  }
  return levels;
}
