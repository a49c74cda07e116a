import type { KeyObject } from "node:crypto";
import { DEFAULT_LANGUAGE, getTranslator, type Language, type Translate } from "@inchstones/core";
import type { Logger } from "pino";
import type { Store } from "../models/store";
import type { AttemptLimiter } from "../ports/attemptLimiter";
import type { Clock } from "../ports/clock";
import type { Mailer } from "../ports/mailer";
import type { PasswordHasher } from "../ports/passwordHasher";
import type { PushSender } from "../ports/pushSender";
import type { SheetReader } from "../ports/sheetReader";
import { createReadRecorder, type ReadRecorder } from "./circle/readRecorder";

export interface ServiceDependencies {
  store: Store;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  passwordHasher: PasswordHasher;
  sheetReader: SheetReader;
  attemptLimiter: AttemptLimiter;
  indexKey: KeyObject;
  /** The server's public address, without a trailing slash. */
  publicUrl: string;
}

/** The first argument of every service function. */
export interface ServiceContext extends ServiceDependencies {
  readRecorder: ReadRecorder;
  /** Takes the place of `readRecorder` in a batch, so that background reads are neither visits nor hidden. */
  downloadRecorder: ReadRecorder;
  /** The language of the request, or the default one in a job. */
  language: Language;
  t: Translate;
}

export function createServiceContext(dependencies: ServiceDependencies): ServiceContext {
  return {
    ...dependencies,
    readRecorder: createReadRecorder(dependencies, "opened"),
    downloadRecorder: createReadRecorder(dependencies, "downloaded"),
    language: DEFAULT_LANGUAGE,
    t: getTranslator(DEFAULT_LANGUAGE),
  };
}

export function bindLanguage(context: ServiceContext, language: Language): ServiceContext {
  return { ...context, language, t: getTranslator(language) };
}

/** Calls `work` with a context whose store is bound to one transaction. A nested call joins the outer one. */
export function runInTransaction<Result>(
  context: ServiceContext,
  work: (transaction: ServiceContext) => Promise<Result>,
): Promise<Result> {
  return context.store.runTransaction((store) => work({ ...context, store }));
}
