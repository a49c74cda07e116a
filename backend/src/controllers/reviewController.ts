import type { reviewEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const reviewController: Controller<typeof reviewEndpoints> = {};
