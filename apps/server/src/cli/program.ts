import { Refusal } from "@daybake/core/refusal";
import { Command, CommanderError } from "commander";
import type { RunCommand } from "./hand-over.ts";
import type { Terminal } from "./terminal.ts";

type CommandFile = { register(program: Command, terminal: Terminal, run: RunCommand): void };

// Loaded on demand, so that no command pays for another's libraries.
const COMMANDS = new Map<string, () => Promise<CommandFile>>([
  ["serve", () => import("./serve.ts")],
  ["worker", () => import("./worker.ts")],
  ["status", () => import("./status.ts")],
  ["demo", () => import("./demo.ts")],
  ["store", () => import("./store.ts")],
  ["sheet", () => import("./sheet.ts")],
  ["menu", () => import("./menu.ts")],
  ["support", () => import("./support.ts")],
  ["backtest", () => import("./backtest.ts")],
  ["backup", () => import("./backup.ts")],
  ["restore", () => import("./restore.ts")],
  ["import", () => import("./import.ts")],
  ["imports", () => import("./imports.ts")],
  ["till", () => import("./till.ts")],
  ["unlock", () => import("./unlock.ts")],
]);

/** Runs one command line, and gives its exit code. */
export async function runCli(args: string[], terminal: Terminal): Promise<number> {
  const program = new Command("daybake")
    .description("Tells a bakery café each morning how much to make.")
    .configureOutput({ writeOut: terminal.out, writeErr: terminal.err })
    .exitOverride();
  const named = COMMANDS.get(args[0] ?? "");
  for (const load of named ? [named] : COMMANDS.values())
    (await load()).register(program, terminal, runCli);

  try {
    await program.parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    terminal.err(`daybake: ${describe(error)}\n`);
    return 1;
  }
}

/** A refusal or a system error says all in its message. Anything else is a fault of ours. */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const explained = error instanceof Refusal || ("code" in error && error.message);
  return explained ? error.message : (error.stack ?? error.message);
}
