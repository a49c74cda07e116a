import type { activityEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const activityController: Controller<typeof activityEndpoints> = {};
