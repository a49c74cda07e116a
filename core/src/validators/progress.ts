import type { Endpoint } from "./endpoint";

export const progressEndpoints = {} as const satisfies Record<string, Endpoint>;
