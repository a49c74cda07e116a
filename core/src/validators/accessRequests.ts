import type { Endpoint } from "./endpoint";

export const accessRequestEndpoints = {} as const satisfies Record<string, Endpoint>;
