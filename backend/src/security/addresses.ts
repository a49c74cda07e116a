import { BlockList, isIP } from "node:net";
import { LRUCache } from "lru-cache";

export const LOOPBACK_RANGES = ["127.0.0.0/8", "::1"];
const MAX_CACHED_ADDRESSES = 1000;

function getAddressFamily(address: string): "ipv4" | "ipv6" {
  return isIP(address) === 6 ? "ipv6" : "ipv4";
}

/** Each of `ranges` is an IP address or a CIDR block. */
export function createAddressMatcher(ranges: string[]): (address: string) => boolean {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = "", prefixLength] = range.split("/");
    if (prefixLength === undefined) list.addAddress(address, getAddressFamily(address));
    else list.addSubnet(address, Number(prefixLength), getAddressFamily(address));
  }
  // Each check allocates a native object, and a request through a proxy needs several.
  const results = new LRUCache<string, boolean>({
    max: MAX_CACHED_ADDRESSES,
    memoMethod: (address) => list.check(address, getAddressFamily(address)),
  });
  return (address) => results.memo(address);
}

const isLoopbackAddress = createAddressMatcher(LOOPBACK_RANGES);

/** `host` is a name or an IP address, with or without the brackets that a URL puts around IPv6. */
export function isLoopbackHost(host: string): boolean {
  return host.toLowerCase() === "localhost" || isLoopbackAddress(host.replace(/^\[(.*)\]$/, "$1"));
}
