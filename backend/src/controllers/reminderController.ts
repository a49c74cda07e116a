import type { reminderEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const reminderController: Controller<typeof reminderEndpoints> = {};
