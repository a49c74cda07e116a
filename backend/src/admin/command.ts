import type { Database } from "../models/database";

export interface CommandContext {
  /** Opens the database, so that a command which never calls this needs no settings. */
  connectDatabase(): Promise<Database>;
  printLine(line: string): void;
}

export interface Command {
  name: string;
  /** The names of the arguments, all of them required. */
  parameters: string[];
  summary: string;
  run(context: CommandContext, args: string[]): Promise<void>;
}
