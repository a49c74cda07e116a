import type { sessionEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const sessionController: Controller<typeof sessionEndpoints> = {} as Controller<
  typeof sessionEndpoints
>;
