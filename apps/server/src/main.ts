import { runCli } from "./cli/program.ts";
import { localTerminal } from "./cli/local-terminal.ts";

const args = process.argv.slice(2);
process.exitCode = await runCli(args, localTerminal(args));
