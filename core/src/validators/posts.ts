import type { Endpoint } from "./endpoint";

export const postEndpoints = {} as const satisfies Record<string, Endpoint>;
