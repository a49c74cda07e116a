import type { inviteEndpoints } from "@inchstones/core";
import type { Controller } from "./types";

export const inviteController: Controller<typeof inviteEndpoints> = {};
