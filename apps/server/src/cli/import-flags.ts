// The flags that answer what a till's file leaves open.
import { parse } from "@daybake/core/fields";
import {
  COLUMN_ROLES,
  type FileAnswers,
  fileAnswers,
  type FileQuestion,
} from "@daybake/core/till-files";
import type { Command } from "commander";

export function withAnswerFlags(command: Command): Command {
  command
    .option("--date-order <order>", "day-first or month-first, where no date settles it")
    .option("--decimal-mark <mark>", "point or comma, where no number settles it")
    .option("--location <name>", "the one to import from a file of several, or all")
    .option("--sheet <name>", "the one sheet to read from a workbook")
    .option("--shape <shape>", "lines, item-columns or date-columns");
  for (const role of COLUMN_ROLES) {
    command.option(`${columnFlag(role)} <name>`, "that column's header, or none");
  }
  return command;
}

export function answersIn(flags: Record<string, unknown>): FileAnswers {
  const columns = Object.fromEntries(COLUMN_ROLES.map((role) => [role, flags[`${role}Column`]]));
  return parse(fileAnswers, { ...flags, columns });
}

/** As the flags spell it: `unit-price`. */
export function roleName(role: string): string {
  return role.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`);
}

function columnFlag(role: string): string {
  return `--${roleName(role)}-column`;
}

export function flagAdvice(question: FileQuestion): string {
  switch (question.kind) {
    case "dateOrder":
      return "Pass --date-order day-first or --date-order month-first.";
    case "decimalMark":
      return "Pass --decimal-mark point or --decimal-mark comma.";
    case "location":
      return "Pass --location NAME, or --location all.";
    case "columns": {
      const flags = question.unclear.map((role) => `${columnFlag(role)} NAME`).join(" and ");
      const hasNoItem = question.unclear.includes("item");
      const other = hasNoItem
        ? "If each column is an item, pass --shape item-columns."
        : "If each row is one piece, pass --quantity-column none.";
      const advice = `The columns are: ${question.firstRows.header.slice(0, 50).join(", ")}. Pass ${flags}.`;
      return question.unclear.join() === "date" ? advice : `${advice} ${other}`;
    }
  }
}
