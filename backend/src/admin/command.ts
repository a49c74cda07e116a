import type { Logger } from "pino";
import type { DatabaseSettings } from "../config/settings";
import type { OpenOptions, PooledDatabase } from "../models/openDatabase";

export interface CommandContext {
  logger: Logger;
  /** These two are functions, so that a command which calls neither needs no settings. */
  readSettings(): DatabaseSettings;
  connectDatabase(options?: OpenOptions): Promise<PooledDatabase>;
  printLine(line: string): void;
}

export interface Command {
  name: string;
  /** The names of the arguments, all of them required. */
  parameters: string[];
  /** The switches that it accepts, such as `--end-passwords`. */
  flags?: string[];
  summary: string;
  run(context: CommandContext, args: string[], flags: string[]): Promise<void>;
}
