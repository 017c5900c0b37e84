import { basename } from "node:path";
import { toMajorUnits } from "@daybake/core/money";
import { Refusal } from "@daybake/core/refusal";
import { ALL_LOCATIONS, type FileAnswers, FileNeedsAnswer } from "@daybake/core/till-files";
import { DailyTotals, describeUnread, exactSum, type Reading, readSales } from "@daybake/tills";
import type { Command } from "commander";
import { answersIn, flagAdvice, roleName, withAnswerFlags } from "./import-flags.ts";
import { readInputFile } from "./input-file.ts";
import { printJson, type Terminal } from "./terminal.ts";

interface Options extends Record<string, unknown> {
  store?: string;
  dryRun?: boolean;
  json?: boolean;
  replace?: boolean;
  skipUnread?: boolean;
}

const SHOWN_UNREAD = 20;
/** Smaller files are done before anyone looks. */
const PROGRESS_FROM_BYTES = 5_000_000;

export function register(program: Command, terminal: Terminal): void {
  const command = program
    .command("import")
    .description("import sales from a till's CSV, TSV or xlsx export")
    .argument("<file>")
    .option("--store <id>", "the store to import into")
    .option("--dry-run", "only show what the file holds; needs no store")
    .option("--replace", "put the file's days in place of the sales already there")
    .option("--skip-unread", "import the other rows even if some cannot be read")
    .option("--json", "print JSON");
  withAnswerFlags(command).action(async (file: string, options: Options) => {
    const answers = answersIn(options);
    try {
      if (options.store) await importInto(options.store, terminal, file, answers, options);
      else if (options.dryRun) await dryRun(terminal, file, answers, options);
      else throw new Refusal("invalid", "Name the store with --store, or try --dry-run.");
    } catch (error) {
      if (!(error instanceof FileNeedsAnswer)) throw error;
      throw new Refusal("invalid", `${error.message} ${flagAdvice(error.question)}`);
    }
  });
}

async function dryRun(
  terminal: Terminal,
  file: string,
  answers: FileAnswers,
  { json }: Options,
): Promise<void> {
  const sums = new DailyTotals();
  const reading = await readSales(await readInputFile(terminal, file), {
    // With no store, there is no location to prefer.
    answers: { ...answers, location: answers.location ?? ALL_LOCATIONS },
    onLine: sums.add,
  });
  const totals = sums.list();
  const revenues = totals.flatMap(({ revenue }) => revenue ?? []);
  const summary = {
    from: totals[0]?.date ?? null,
    to: totals.at(-1)?.date ?? null,
    days: new Set(totals.map(({ date }) => date)).size,
    units: exactSum(totals.map(({ quantity }) => quantity)),
    revenue: revenues.length > 0 ? exactSum(revenues) : null,
  };
  warn(terminal, reading);
  const { layoutKey: _key, answers: _answers, firstRows: _rows, ...howRead } = reading;
  if (json) printJson(terminal, { ...summary, ...howRead, totals });
  else terminal.out(describe({ ...summary, ...reading }, "Nothing was saved."));
}

async function importInto(
  storeId: string,
  terminal: Terminal,
  file: string,
  answers: FileAnswers,
  { dryRun: isDry, json, replace, skipUnread }: Options,
): Promise<void> {
  await terminal.withServices(async (services) => {
    const { requireStore } = await import("../features/stores/find-store.ts");
    const { importFile, previewFile, UnreadRows } =
      await import("../features/sales/import-file.ts");
    const store = await requireStore(services, storeId);
    const bytes = await readInputFile(terminal, file);
    const onProgress = bytes.length >= PROGRESS_FROM_BYTES ? progressPrinter(terminal) : undefined;
    const options = { name: basename(file), answers, replace, skipUnread, onProgress };

    const result = await (
      isDry
        ? previewFile(services, store, bytes, answers)
        : importFile(services, store, bytes, { ...options, source: "file" })
    ).catch((error: unknown) => {
      if (!(error instanceof UnreadRows)) throw error;
      warn(terminal, error.reading);
      throw new Refusal("invalid", `${error.message} Correct the file, or pass --skip-unread.`);
    });
    warn(terminal, result);
    const shown = {
      ...result,
      firstRows: undefined,
      revenue: result.revenue && toMajorUnits(result.revenue, store.currency),
    };
    if (json) return printJson(terminal, shown);

    let outcome = "Nothing was saved.";
    if ("importId" in result) {
      outcome = result.importId
        ? `Saved as import ${result.importId}. To take it back: daybake imports undo ${result.importId} --store ${store.id}`
        : "These sales were there already, so nothing changed.";
    }
    const overlap = `${result.newItems.length} new items. ${result.repeatedLines} lines were there already.`;
    terminal.out(describe(shown, `${overlap}\n${outcome}`));
  });
}

function progressPrinter(terminal: Terminal): (share: number) => void {
  let tenths = 0;
  return (share) => {
    if (Math.floor(share * 10) <= tenths) return;
    tenths = Math.floor(share * 10);
    terminal.err(`Importing: ${tenths * 10}%\n`);
  };
}

function warn(
  terminal: Terminal,
  { unread, unreadCount, notes }: Pick<Reading, "unread" | "unreadCount" | "notes">,
): void {
  const lines = [...notes, ...unread.slice(0, SHOWN_UNREAD).map(describeUnread)];
  if (unreadCount > SHOWN_UNREAD)
    lines.push(`${unreadCount - SHOWN_UNREAD} more rows could not be read.`);
  for (const line of lines) terminal.err(`${line}\n`);
}

interface Described extends Pick<Reading, "till" | "columns" | "lines"> {
  from: string | null;
  to: string | null;
  days: number;
  units: number;
  revenue: number | null;
}

function describe(sales: Described, outcome: string): string {
  const columns = Object.entries(sales.columns).map(
    ([role, name]) => `${roleName(role)} from "${name}"`,
  );
  return [
    `Read ${sales.lines} lines${sales.till ? ` from ${sales.till}` : ""}: ${columns.join(", ")}.`,
    `${sales.days} days with sales, ${sales.from ?? "—"} to ${sales.to ?? "—"}.`,
    `${sales.units} units, revenue ${sales.revenue ?? "—"}.`,
    `${outcome}\n`,
  ].join("\n");
}
