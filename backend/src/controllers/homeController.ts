import type { homeEndpoints } from "@inchstones/core";
import { getHome } from "../services/children/homeService";
import type { Controller } from "./types";

export const homeController: Controller<typeof homeEndpoints> = {
  getHome: (context, { caller, params }) => getHome(context, caller, params.id),
};
