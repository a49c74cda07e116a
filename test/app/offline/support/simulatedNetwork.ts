import { endpoints, ERROR_STATUSES, getTranslator, SERVER_TIME_HEADER } from "@inchstones/core";
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from "axios";
import pLimit from "p-limit";
import { controllers } from "../../../../backend/src/controllers";
import { authenticateToken } from "../../../../backend/src/services/accounts/tokenService";
import type { ServiceContext } from "../../../../backend/src/services/context";
import { ServiceError } from "../../../../backend/src/services/serviceError";
import { createHttpError, loseRequest } from "./fixtures";

export const DELIVERY_OUTCOMES = [
  "delivered",
  "request lost",
  "request late",
  "response lost",
  "response late",
  "401",
  "503",
] as const;

type DeliveryOutcome = (typeof DELIVERY_OUTCOMES)[number];
type Request = InternalAxiosRequestConfig;

/** Calls the server's controllers without sockets, and holds each request of the outbox until a test decides its outcome. */
export function createSimulatedNetwork(context: ServiceContext) {
  const heldRequests: { request: Request; resolve(response: Promise<AxiosResponse>): void }[] = [];
  const lateDeliveries: (() => unknown)[] = [];
  /** The text of each revision that the server has applied. */
  const appliedTexts = new Set<string>();

  /** The in-memory store has no locks. Over sockets, its requests never interleave. */
  const runExclusive = pLimit(1);
  const callServer = (request: Request, path = request.url) => runExclusive(callController, request, path);

  async function callController(request: Request, path: string) {
    const id = /[\da-f-]{36}/.exec(path)?.[0];
    const route = id ? path.replace(id, ":id") : path;
    const [name, endpoint] = Object.entries(endpoints).find(
      ([, candidate]) => candidate.path === route && (candidate.method === "GET") === (route === "/account"),
    )!;
    const token = String(request.headers.Authorization).replace("Bearer ", "");
    const body = request.data && JSON.parse(request.data);
    try {
      const caller = "isPublic" in endpoint ? undefined : await authenticateToken(context, token);
      const result = await controllers[name](context, {
        caller,
        params: { id },
        body,
        ipAddress: "127.0.0.1",
      });
      result?.results?.forEach(({ status }, index) => {
        if (status === "synced") appliedTexts.add(body.sessions[index].whatHappened);
      });
      const headers = { [SERVER_TIME_HEADER]: context.clock.now().toISOString() };
      return {
        status: result ? 200 : 204,
        statusText: "",
        data: JSON.stringify(result),
        headers,
        config: request,
      };
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      throw createHttpError(request, ERROR_STATUSES[error.code], {
        error: error.toBody(getTranslator("en")),
      });
    }
  }

  async function deliverRequest(request: Request, outcome: DeliveryOutcome): Promise<AxiosResponse> {
    switch (outcome) {
      case "delivered":
        return callServer(request);
      case "request lost":
        return loseRequest(request);
      case "request late":
        lateDeliveries.push(() => callServer(request).catch(() => {}));
        return loseRequest(request);
      case "response lost":
        return callServer(request).finally(() => loseRequest(request));
      case "response late":
        return callServer(request).finally(
          () => new Promise<void>((resolve) => lateDeliveries.push(resolve)),
        );
      case "401":
        await callServer(request, endpoints.signOut.path);
        return callServer(request);
      case "503":
        throw createHttpError(request, 503, { error: { code: "unavailable", message: "Unavailable" } });
    }
  }

  const httpAdapter: AxiosAdapter = (request) =>
    request.url.startsWith("/auth/")
      ? callServer(request)
      : new Promise((resolve) => heldRequests.push({ request, resolve }));

  return {
    httpAdapter,
    appliedTexts,
    isIdle: () => heldRequests.length === 0 && lateDeliveries.length === 0,
    releaseLateDelivery: () => void lateDeliveries.shift()?.(),
    releaseRequest(outcome: DeliveryOutcome, index = 0) {
      const [held] = heldRequests.splice(index % heldRequests.length, 1);
      held?.resolve(deliverRequest(held.request, outcome));
    },
  };
}
