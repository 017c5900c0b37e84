import { type Command, CommanderError } from "commander";
import {
  isShortOfDisk,
  isStalled,
  needsAttention,
  readStatus,
  type Status,
} from "../features/upkeep/status.ts";
import { printJson, type Terminal } from "./terminal.ts";

const NEEDS_ATTENTION = 2;
const LINES_SHOWN = 20;

export function register(program: Command, terminal: Terminal): void {
  program
    .command("status")
    .description("show late sheets, failed jobs, undelivered mail and support deadlines")
    .option("--json", "print JSON")
    .addHelpText("after", `\nExits with ${NEEDS_ATTENTION} when something needs attention.`)
    .action((options: { json?: boolean }) =>
      terminal.withServices(async (services) => {
        const status = await readStatus(services);
        const ok = !needsAttention(status);
        if (options.json) printJson(terminal, { ok, ...status });
        else terminal.out(report(status));
        if (!ok) throw new CommanderError(NEEDS_ATTENTION, "daybake.needsAttention", "");
      }),
    );
}

function section(title: string, lines: string[]): string {
  const shown = lines.slice(0, LINES_SHOWN);
  if (lines.length > LINES_SHOWN) shown.push(`and ${lines.length - LINES_SHOWN} more`);
  return `${[`${title}: ${lines.length || "none"}`, ...shown].join("\n  ")}\n`;
}

function report(status: Status): string {
  const late = status.lateSheets.map(({ storeId, storeName, date, sheetTime }) => {
    return `${storeId}  ${storeName}, due ${date} at ${sheetTime}`;
  });
  const failed = status.queues
    .filter((queue) => queue.failed > 0)
    .map((queue) => `${queue.name}  ${queue.failed} failed, the last with: ${queue.lastError}`);
  const stalled = status.queues.filter(isStalled).map(({ name, waiting, lagSeconds }) => {
    return `${name}  ${waiting} waiting, the oldest for ${Math.round(lagSeconds / 60)} minutes`;
  });
  const mail = status.undeliveredMail.map(({ recipient, subject, givenUp, lastError }) => {
    const state = givenUp ? "given up" : "still trying";
    return `${recipient}  "${subject}", ${state}: ${lastError ?? "no worker has taken it"}`;
  });
  const support = status.support.map(({ receiptNo, email, dueAt, overdue }) => {
    return `${receiptNo}  ${overdue ? "overdue since" : "due"} ${dueAt.toISOString()}  ${email}`;
  });
  const gigabytes = (status.freeBytes / 1024 ** 3).toFixed(1);
  return [
    section("Late sheets", late),
    section("Queues with failed jobs", failed),
    section("Stalled queues", stalled),
    section("Undelivered mail", mail),
    section("Open support messages", support),
    `Disk: ${gigabytes} GB free${isShortOfDisk(status) ? ", which is too little" : ""}\n`,
  ].join("");
}
