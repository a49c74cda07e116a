import { partition } from "es-toolkit";
import { accountCommands } from "./accountCommands";
import { careAreaCommands } from "./careAreaCommands";
import type { Command, CommandContext } from "./command";
import { keyCommands } from "./keyCommands";
import { restoreCommands } from "./restoreCommands";

const COMMANDS = [...keyCommands, ...careAreaCommands, ...restoreCommands, ...accountCommands];
const HELP_NAMES = ["help", "--help", "-h"];

function formatSignature({ name, parameters, flags = [] }: Command): string {
  return [name, ...parameters.map((parameter) => `<${parameter}>`), ...flags.map((flag) => `[${flag}]`)].join(
    " ",
  );
}

function formatHelp(): string {
  const entries = COMMANDS.map((command) => `  ${formatSignature(command)}\n      ${command.summary}`);
  return ["Usage: npm run admin -- <command>", "", ...entries].join("\n");
}

export async function runCommand(
  context: CommandContext,
  [name = "help", ...words]: string[],
): Promise<void> {
  if (HELP_NAMES.includes(name)) return context.printLine(formatHelp());

  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new Error(`Unknown command "${name}".\n${formatHelp()}`);
  const [flags, args] = partition(words, (word) => command.flags?.includes(word) ?? false);
  if (args.length !== command.parameters.length)
    throw new Error(`Usage: npm run admin -- ${formatSignature(command)}`);
  await command.run(context, args, flags);
}
