import type { accessLogEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const accessLogController: Controller<typeof accessLogEndpoints> = {};
