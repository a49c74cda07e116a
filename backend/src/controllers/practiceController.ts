import type { practiceEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const practiceController: Controller<typeof practiceEndpoints> = {};
