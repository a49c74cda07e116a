import type { Endpoint } from "./endpoint";

export const inviteEndpoints = {} as const satisfies Record<string, Endpoint>;
