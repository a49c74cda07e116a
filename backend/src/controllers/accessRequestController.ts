import type { accessRequestEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const accessRequestController: Controller<typeof accessRequestEndpoints> = {};
