import type { Endpoint } from "./endpoint";

export const reminderEndpoints = {} as const satisfies Record<string, Endpoint>;
