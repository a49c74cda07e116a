import type { Endpoint } from "./endpoint";

export const securityEndpoints = {} as const satisfies Record<string, Endpoint>;
