import type { exportEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const exportController: Controller<typeof exportEndpoints> = {};
