import type { importEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const importController: Controller<typeof importEndpoints> = {};
