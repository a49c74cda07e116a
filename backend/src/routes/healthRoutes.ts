import { Router } from "express";
import type { ServiceContext } from "../services/context";

export function createHealthRoutes({ store }: ServiceContext): Router {
  return Router().get("/health", async (_request, response) => {
    await store.checkConnection();
    response.json({ status: "ok" });
  });
}
