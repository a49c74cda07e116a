import type { Endpoint } from "./endpoint";

export const scheduleEndpoints = {} as const satisfies Record<string, Endpoint>;
