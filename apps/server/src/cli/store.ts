import { parse } from "@daybake/core/fields";
import type { Command } from "commander";
import { createStore, newStoreSchema } from "../features/stores/create-store.ts";
import { printJson, type Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  const store = program.command("store").description("look after stores");

  store
    .command("create")
    .description("create a store with its first owner")
    .requiredOption("--name <name>", "the store's name")
    .requiredOption("--owner <email>", "the owner's email")
    .option("--owner-name <name>", "the owner's name")
    .requiredOption("--timezone <zone>", "an IANA zone, such as Europe/Paris")
    .requiredOption("--lat <degrees>", "latitude")
    .requiredOption("--lon <degrees>", "longitude")
    .requiredOption("--currency <code>", "an ISO 4217 code, such as EUR")
    .requiredOption("--country <code>", "for public holidays, such as FR")
    .option("--region <code>", "for public holidays, such as BW")
    .option("--plan <plan>", "basic or plus", "basic")
    .option("--json", "print JSON")
    .action(async (options: { json?: boolean }) => {
      const details = parse(newStoreSchema, options);
      await terminal.withServices(async (services) => {
        const { id } = await createStore(services, details);
        if (options.json) printJson(terminal, { id });
        else terminal.out(`${id}\n`);
      });
    });
}
