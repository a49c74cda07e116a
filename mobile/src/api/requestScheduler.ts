import { endpoints, MINUTE_MS, SECOND_MS, type EndpointName } from "@inchstones/core";
import type { ServerClient } from "./client";
import { createReadBatcher } from "./readBatcher";

/** An upload that hangs must not hold up the screens. */
const MAX_READ_DELAY_MS = 2 * SECOND_MS;
const BACKGROUND_TIMEOUT_MS = MINUTE_MS;
/** Screens wait for neither: an opening is sent just as one loads, and a photo takes too long. */
const UNTRACKED_WRITES: EndpointName[] = ["recordOpenings", "uploadFile"];

/** Shares a weak connection: unsent work goes first, then what the screens read, then background reads. */
export interface RequestScheduler {
  outboxClient: ServerClient;
  screenClient: ServerClient;
  /** For GETs. The access history does not count them as visits. */
  backgroundClient: ServerClient;
  /** Resolves once neither the outbox nor a screen has a request in flight. */
  waitForIdle(): Promise<void>;
}

/** A launch makes several of these small reads at once. The list of children waits for none of them. */
function isAccountRead(name: EndpointName, input: object): boolean {
  return name !== "listChildren" && Object.keys(input).length === 0;
}

function trackRequest<Response>(
  requests: Set<Promise<unknown>>,
  request: Promise<Response>,
): Promise<Response> {
  requests.add(request);
  return request.finally(() => requests.delete(request));
}

export function createRequestScheduler(client: ServerClient): RequestScheduler {
  const uploads = new Set<Promise<unknown>>();
  const screenRequests = new Set<Promise<unknown>>();
  const accountReadClient = createReadBatcher(client);

  function waitForUploads(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_READ_DELAY_MS);
      void Promise.allSettled(uploads).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  const sendScreenRequest: ServerClient["callEndpoint"] = async (name, input, options) => {
    // A call with options, such as a probe with its own timeout, is neither delayed nor batched.
    if (endpoints[name].method !== "GET" || options) return client.callEndpoint(name, input, options);
    if (uploads.size > 0) await waitForUploads();
    return (isAccountRead(name, input) ? accountReadClient : client).callEndpoint(name, input);
  };

  return {
    outboxClient: {
      callEndpoint(name, input, options) {
        const request = client.callEndpoint(name, input, options);
        return UNTRACKED_WRITES.includes(name) ? request : trackRequest(uploads, request);
      },
    },
    screenClient: {
      callEndpoint: (name, input, options) =>
        trackRequest(screenRequests, sendScreenRequest(name, input, options)),
    },
    backgroundClient: createReadBatcher(client, { timeoutMs: BACKGROUND_TIMEOUT_MS }),

    async waitForIdle() {
      while (uploads.size + screenRequests.size > 0)
        await Promise.allSettled([...uploads, ...screenRequests]);
    },
  };
}
