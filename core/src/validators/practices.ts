import type { Endpoint } from "./endpoint";

export const practiceEndpoints = {} as const satisfies Record<string, Endpoint>;
