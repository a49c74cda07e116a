import type { Endpoint } from "./endpoint";

export const accountDeletionEndpoints = {} as const satisfies Record<string, Endpoint>;
