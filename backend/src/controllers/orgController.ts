import type { orgEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const orgController: Controller<typeof orgEndpoints> = {};
