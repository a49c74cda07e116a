import type { noteEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const noteController: Controller<typeof noteEndpoints> = {};
