import type { allowanceEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const allowanceController: Controller<typeof allowanceEndpoints> = {};
