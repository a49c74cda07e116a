import type { scheduleEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const scheduleController: Controller<typeof scheduleEndpoints> = {};
