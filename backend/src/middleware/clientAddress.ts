import type { IncomingMessage } from "node:http";
import type { ProxyMatcher } from "./httpsOnly";

/** The nearest hop that is not a trusted proxy. Equals Express's `request.ip`, which an upgrade request lacks. */
export function getClientAddress(
  { headers, socket }: IncomingMessage,
  isTrustedProxy?: ProxyMatcher,
): string {
  const forwardedAddresses = headers["x-forwarded-for"]?.toString().split(",") ?? [];
  const hops = [socket.remoteAddress ?? "", ...forwardedAddresses.reverse()].map((address) => address.trim());
  return hops.find((address, hopIndex) => !isTrustedProxy?.(address, hopIndex)) ?? hops.at(-1)!;
}
