import type { progressEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const progressController: Controller<typeof progressEndpoints> = {};
