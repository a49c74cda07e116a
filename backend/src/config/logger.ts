import { destination, pino, type DestinationStream, type Logger } from "pino";

/** Error messages can quote query parameters or request bodies, so only the type, code and stack frames are logged. */
function serializeError(error: unknown): object {
  if (typeof error !== "object" || error === null) return { type: typeof error };
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  const frames = stack
    ?.replace(message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "))
    .map((frame) => frame.trim());
  return { type: name, code, frames, cause: cause === undefined ? undefined : serializeError(cause) };
}

/** A write for each request's line would take a twentieth of a short request's time. pino also flushes on exit. */
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Log errors under the `error` key so that they pass through `serializeError`. */
export function createLogger(stream: DestinationStream = destination(BUFFER_OPTIONS)): Logger {
  return pino({ base: null, serializers: { error: serializeError } }, stream);
}
