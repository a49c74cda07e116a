import { once } from "node:events";
import http, { type RequestListener, type Server } from "node:http";
import https from "node:https";
import { SettingsError, type Settings } from "./config/settings";

/** Longer than the 60 s for which common proxies reuse a connection, so the proxy is the side that closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Serves HTTPS if `settings` has a certificate, and plain HTTP otherwise. */
export function createHttpServer(settings: Settings, listener: RequestListener): Server {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  if (!settings.TLS_CERT_FILE) return http.createServer(options, listener);
  try {
    return https.createServer(
      { ...options, cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE },
      listener,
    );
  } catch (error) {
    throw new SettingsError(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a matching PEM pair (${(error as Error).message})`,
    );
  }
}

/** Stops accepting connections and waits up to DRAIN_TIMEOUT_MS for the requests in progress. */
export async function drainHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment, and would serve the others indefinitely.
  server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
