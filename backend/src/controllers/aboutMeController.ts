import type { aboutMeEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const aboutMeController: Controller<typeof aboutMeEndpoints> = {};
