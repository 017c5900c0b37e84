import { resolve } from "node:path";
import { parse } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import type { Command } from "commander";
import { exportStore } from "../features/backup/export-store.ts";
import { addOwner } from "../features/staff/add-owner.ts";
import { createStore, newStoreSchema } from "../features/stores/create-store.ts";
import { requireStore } from "../features/stores/find-store.ts";
import { changePlan, eraseStore, listStores } from "../features/stores/store-life.ts";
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

  store
    .command("list")
    .description("list the stores and their owners")
    .option("--json", "print JSON")
    .action((options: { json?: boolean }) =>
      terminal.withServices(async (services) => {
        const stores = await listStores(services);
        if (options.json) return printJson(terminal, { stores });
        for (const { id, plan, name, owners } of stores) {
          terminal.out(`${id}  ${plan.padEnd(5)}  ${name} (${owners.join(", ")})\n`);
        }
      }),
    );

  store
    .command("plan <store> <plan>")
    .description("change a store's plan to basic or plus")
    .action((id: string, typed: string) => {
      const { plan } = parse(newStoreSchema.pick(["plan"]), { plan: typed });
      return terminal.withServices(async (services) => {
        await changePlan(services, await requireStore(services, id), plan);
        terminal.out(`The plan is now ${plan}.\n`);
      });
    });

  store
    .command("add-owner <store> <email>")
    .description("make someone an owner of a store")
    .option("--name <name>", "the owner's name")
    .action((id: string, typed: string, options: { name?: string }) => {
      const schema = newStoreSchema.pick(["owner", "ownerName"]);
      const { owner, ownerName } = parse(schema, { owner: typed, ownerName: options.name });
      return terminal.withServices(async (services) => {
        const found = await requireStore(services, id);
        await addOwner(services, found.id, { email: owner, name: ownerName });
        terminal.out(`${owner} is an owner of ${found.name}.\n`);
      });
    });

  store
    .command("export <store> <file>")
    .description("write all of a store's data and photos to a .tar.gz")
    .action((id: string, file: string) =>
      terminal.withServices(async (services) => {
        await exportStore(services, await requireStore(services, id), resolve(terminal.cwd, file));
        terminal.out(`Wrote ${file}.\n`);
      }),
    );

  store
    .command("erase <store>")
    .description("erase a store with all its data, for good")
    .option("--confirm <name>", "the store's name, to show that you mean this one")
    .action((id: string, options: { confirm?: string }) =>
      terminal.withServices(async (services) => {
        const found = await requireStore(services, id);
        if (options.confirm !== found.name) {
          throw new Refusal(
            "invalid",
            `This erases "${found.name}" for good. Repeat its name with --confirm.`,
          );
        }
        await eraseStore(services, found);
        terminal.out(`Erased ${found.name}.\n`);
      }),
    );
}
