import type { BatchResult } from "@inchstones/core";
import { isDatabaseUnavailable } from "../models/databaseErrors";
import type { ServiceContext } from "./context";
import { ServiceError } from "./serviceError";

/** Turns the failure of one read into its own result, except a database outage, which fails the batch. */
export function buildFailedResult({ logger, t }: ServiceContext, error: unknown): BatchResult {
  if (error instanceof ServiceError) return { error: error.toBody(t) };
  if (isDatabaseUnavailable(error)) throw error;
  logger.error({ error }, "batched read failed");
  return { error: new ServiceError("internal", "errors.internal").toBody(t) };
}
