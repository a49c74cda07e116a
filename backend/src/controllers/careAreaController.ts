import type { careAreaEndpoints } from "@inchstones/core";
import { listCareAreaChanges } from "../services/goals/careAreaService";
import type { Controller } from "./types";

export const careAreaController: Controller<typeof careAreaEndpoints> = {
  listCareAreas: (context, { query }) => listCareAreaChanges(context, query.since),
};
