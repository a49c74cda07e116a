import { endpoints } from "@inchstones/core";
import type { ErrorRequestHandler } from "express";
import type { ServiceContext } from "../services/context";
import { findDeletedAccount } from "../services/deletion/accountDeletionService";

/** A deletion request ends its own token, so its retry arrives here as a 401. It gets the first answer again. */
export function createRepeatedDeletionResponder(context: ServiceContext): ErrorRequestHandler {
  const { method, path } = endpoints.deleteAccount;
  return async (error: unknown, request, response, next) => {
    const isDeletionRequest = request.method === method && request.path === path;
    const user = isDeletionRequest ? await findDeletedAccount(context, error) : undefined;
    if (user) response.json({ user });
    else next(error);
  };
}
