import type { RequestHandler } from "express";
import type { ServiceContext } from "../services/context";

export function createHealthHandler({ store }: ServiceContext): RequestHandler {
  return async (_request, response) => {
    await store.checkConnection();
    response.json({ status: "ok" });
  };
}
