import { resolve } from "node:path";
import { parse } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import { keyParams, newKeySchema, squareSchema } from "@daybake/core/till-links";
import type { Command } from "commander";
import { requireStore } from "../features/stores/find-store.ts";
import { unwatchFolder, watchFolder } from "../features/till-links/folder.ts";
import { createKey, revokeKey } from "../features/till-links/keys.ts";
import { connectSquare, disconnectSquare } from "../features/till-links/square/link.ts";
import { type TillLinks, tillLinks } from "../features/till-links/till-links.ts";
import type { Store } from "../platform/database/tables/stores.ts";
import type { Services } from "../platform/services.ts";
import { answersIn, withAnswerFlags } from "./import-flags.ts";
import { readInputFile } from "./input-file.ts";
import { printJson, type Terminal } from "./terminal.ts";

interface Flags extends Record<string, unknown> {
  store: string;
  json?: boolean;
}

export function register(program: Command, terminal: Terminal): void {
  const till = program.command("till").description("have a store's sales arrive by themselves");
  const command = (usage: string, description: string): Command => {
    return till.command(usage).description(description).requiredOption("--store <id>", "the store");
  };
  function forStore(flags: Flags, work: (services: Services, store: Store) => Promise<void>) {
    return terminal.withServices(async (services) => {
      await work(services, await requireStore(services, flags.store));
    });
  }

  command("status", "show the store's keys, watched folder and link to Square")
    .option("--json", "print JSON")
    .action((flags: Flags) =>
      forStore(flags, async (services, store) => {
        const links = await tillLinks(services, store);
        if (flags.json) printJson(terminal, links);
        else terminal.out(describe(links));
      }),
    );

  command("add-key <name>", "make a key for a till's script, and print it once")
    .option("--json", "print JSON")
    .action((name: string, flags: Flags) =>
      forStore(flags, async (services, store) => {
        const made = await createKey(services, store, parse(newKeySchema, { name }).name);
        if (flags.json) printJson(terminal, made);
        else terminal.out(`${made.key}\n`);
      }),
    );

  command("revoke-key <id>", "end a key, by the id that status shows").action(
    (keyId: string, flags: Flags) =>
      forStore(flags, async (services, store) => {
        await revokeKey(services, store, parse(keyParams, { keyId }).keyId);
        terminal.out("The key is revoked.\n");
      }),
  );

  withAnswerFlags(command("watch <folder>", "import each file that lands in a folder")).action(
    (folder: string, flags: Flags) =>
      forStore(flags, async (services, store) => {
        const path = resolve(terminal.cwd, folder);
        await watchFolder(services, store, path, answersIn(flags));
        terminal.out(`While the server runs, it imports the files in ${path}.\n`);
      }),
  );

  command("unwatch", "stop watching the folder").action((flags: Flags) =>
    forStore(flags, async (services, store) => {
      await unwatchFolder(services, store);
      terminal.out("No folder is watched.\n");
    }),
  );

  // A command line shows in the shell's history and in the list of processes.
  command("connect-square <token-file>", "connect Square with the access token in a file")
    .option("--location-id <id>", "needed where the account has several")
    .action((file: string, flags: Flags) =>
      forStore(flags, async (services, store) => {
        const token = (await readInputFile(terminal, file)).toString();
        const details = parse(squareSchema, { ...flags, token });
        const { locations } = await connectSquare(services, store, details);
        if (locations.length > 0) {
          const choices = locations.map(({ id, name }) => `${id} (${name})`).join(", ");
          throw new Refusal("invalid", `Pass --location-id with one of: ${choices}.`);
        }
        terminal.out("Square is connected. The server now reads its history.\n");
      }),
    );

  command("disconnect-square", "erase Square's token, and keep its sales").action((flags: Flags) =>
    forStore(flags, async (services, store) => {
      await disconnectSquare(services, store);
      terminal.out("Square is disconnected.\n");
    }),
  );
}

function describe({ keys, folder, square }: TillLinks): string {
  const lines = keys.map(({ id, name, lastUsed }) => {
    const used = lastUsed ? `last used ${lastUsed.day} ${lastUsed.time}` : "never used";
    return `Key ${id}: ${name}, ${used}.`;
  });
  if (folder) {
    lines.push(`Folder ${folder.path}: ${folder.problem ?? "watched."}`);
    lines.push(...folder.unread.map(({ name, problem }) => `  ${name}: ${problem}`));
  }
  if (square) {
    const progress = square.pulledThrough ? `read up to ${square.pulledThrough}` : "no sales yet";
    lines.push(`Square, ${square.locationName}: ${progress}. ${square.problem ?? ""}`.trim());
  }
  return `${lines.join("\n") || "No till is linked."}\n`;
}
