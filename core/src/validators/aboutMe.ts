import type { Endpoint } from "./endpoint";

export const aboutMeEndpoints = {} as const satisfies Record<string, Endpoint>;
