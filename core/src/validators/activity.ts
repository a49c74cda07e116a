import type { Endpoint } from "./endpoint";

export const activityEndpoints = {} as const satisfies Record<string, Endpoint>;
