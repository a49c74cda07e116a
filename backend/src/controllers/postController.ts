import type { postEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const postController: Controller<typeof postEndpoints> = {};
