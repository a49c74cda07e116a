import type { membershipEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const membershipController: Controller<typeof membershipEndpoints> = {};
