import type { IncomingMessage } from "node:http";
import { ERROR_STATUSES, getTranslator, type ErrorBody } from "@inchstones/core";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../models/databaseErrors";
import { UnreadableRecordError } from "../models/placeholderContent";
import { ServiceError } from "../services/serviceError";
import { getRequestLanguage } from "./requestLanguage";

function convertToServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error instanceof UnreadableRecordError)
    return new ServiceError("conflict", "errors.unreadableRecord", {
      placeholder: { key: "labels.unreadable" },
    });

  // Express and its body parser put the HTTP status on the errors that they raise.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ServiceError("payload-too-large", "errors.payloadTooLarge");
  if (status < 500) return new ServiceError("invalid-input", "errors.unreadableRequest");
  if (isDatabaseUnavailable(error)) return new ServiceError("unavailable", "errors.unavailable");
  return new ServiceError("internal", "errors.internal");
}

export function describeError(error: unknown, request: IncomingMessage): ErrorBody {
  return convertToServiceError(error).toBody(getTranslator(getRequestLanguage(request)));
}

export function createErrorResponder(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const body = describeError(error, request);
    const status = ERROR_STATUSES[body.code];
    if (status >= 500) logger.error({ error }, "request failed");

    // Destroying the connection keeps a partial download from looking complete.
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: body });
  };
}
