import proxyAddr from "proxy-addr";

const isLoopbackAddress = proxyAddr.compile("loopback");

/** `host` is a name or an IP address, with or without the brackets that a URL puts around IPv6. */
export function isLoopbackHost(host: string): boolean {
  return host.toLowerCase() === "localhost" || isLoopbackAddress(host.replace(/^\[(.*)\]$/, "$1"), 0);
}
