import type { Endpoint } from "./endpoint";

export const allowanceEndpoints = {} as const satisfies Record<string, Endpoint>;
