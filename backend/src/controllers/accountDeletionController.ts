import type { accountDeletionEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const accountDeletionController: Controller<typeof accountDeletionEndpoints> = {};
