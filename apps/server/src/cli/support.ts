import { parse } from "@daybake/core/fields";
import { supportSchema } from "@daybake/core/support";
import type { Command } from "commander";
import { openMessages, replyTo } from "../features/support/operator.ts";
import { printJson, type Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  const support = program.command("support").description("answer users' messages");

  support
    .command("list")
    .description("list the open messages, earliest deadline first")
    .option("--json", "print JSON")
    .action((options: { json?: boolean }) =>
      terminal.withServices(async (services) => {
        const messages = await openMessages(services);
        if (options.json) return printJson(terminal, { messages });
        if (messages.length === 0) terminal.out("No message is waiting.\n");
        for (const { receiptNo, dueAt, email, body } of messages) {
          const quoted = body.replaceAll(/^/gm, "  > ");
          terminal.out(`${receiptNo}  due ${dueAt.toISOString()}  ${email}\n${quoted}\n\n`);
        }
      }),
    );

  support
    .command("reply <receipt> <text>")
    .description("answer a message, by mail and in the app")
    .action((receipt: string, text: string) => {
      const { body } = parse(supportSchema, { body: text });
      return terminal.withServices(async (services) => {
        await replyTo(services, receipt.toUpperCase(), body);
        terminal.out("Replied.\n");
      });
    });
}
