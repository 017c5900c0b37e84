import { parse } from "@daybake/core/fields";
import { codeRequestSchema } from "@daybake/core/sign-in";
import type { Command } from "commander";
import { forgetAttempts } from "../features/sign-in/attempts.ts";
import type { Terminal } from "./terminal.ts";

export function register(program: Command, terminal: Terminal): void {
  program
    .command("unlock <email>")
    .description("lift an email's sign-in lock")
    .action(async (typed: string) => {
      const { email } = parse(codeRequestSchema, { email: typed });
      await terminal.withServices(async (services) => {
        await forgetAttempts(services, email);
        terminal.out(`${email} can ask for a new code now.\n`);
      });
    });
}
