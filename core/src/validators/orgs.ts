import type { Endpoint } from "./endpoint";

export const orgEndpoints = {} as const satisfies Record<string, Endpoint>;
