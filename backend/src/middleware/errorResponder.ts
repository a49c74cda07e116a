import { ERROR_STATUSES, type ErrorBody } from "@inchstones/core";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../models/databaseErrors";
import { UNREADABLE_TEXT, UnreadableRecordError } from "../models/placeholderContent";
import { ServiceError } from "../services/serviceError";

export function describeError(error: unknown): ErrorBody {
  if (error instanceof ServiceError) return error.toBody();
  if (error instanceof UnreadableRecordError) {
    return {
      code: "conflict",
      message: `What was saved here can't be read. Type over "${UNREADABLE_TEXT}" to replace it.`,
    };
  }

  // Express and its body parser put the HTTP status on the errors that they raise.
  const { status = 500 } = error as { status?: number };
  if (status === 413)
    return {
      code: "payload-too-large",
      message: "That is too much to send at once. The request body limit is 1 MB.",
    };
  if (status < 500) return { code: "invalid-input", message: "That request could not be read." };

  if (isDatabaseUnavailable(error)) {
    return {
      code: "unavailable",
      message: "Inchstones is unavailable for a moment. Please try again shortly.",
    };
  }
  return { code: "internal", message: "Something went wrong on our side. Please try again." };
}

export function createErrorResponder(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const body = describeError(error);
    const status = ERROR_STATUSES[body.code];
    if (status >= 500) logger.error({ error }, "request failed");

    // Destroying the connection keeps a partial download from looking complete.
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: body });
  };
}
