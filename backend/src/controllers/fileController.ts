import type { fileEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const fileController: Controller<typeof fileEndpoints> = {};
