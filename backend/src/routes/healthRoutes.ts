import { setTimeout } from "node:timers/promises";
import { SECOND_MS } from "@inchstones/core";
import type { RequestHandler } from "express";
import type { ServiceContext } from "../services/context";
import { ServiceError } from "../services/serviceError";

const HEALTH_TIMEOUT_MS = 2 * SECOND_MS;

export function createHealthHandler({ store }: ServiceContext): RequestHandler {
  return async (_request, response) => {
    const hasAnswered = await Promise.race([
      store.checkConnection().then(() => true),
      setTimeout(HEALTH_TIMEOUT_MS, false, { ref: false }),
    ]);
    if (!hasAnswered) throw new ServiceError("unavailable", "errors.databaseUnavailable");
    response.json({ status: "ok" });
  };
}
