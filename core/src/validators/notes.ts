import type { Endpoint } from "./endpoint";

export const noteEndpoints = {} as const satisfies Record<string, Endpoint>;
