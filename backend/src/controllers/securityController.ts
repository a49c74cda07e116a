import type { securityEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const securityController: Controller<typeof securityEndpoints> = {};
