import type { holdEndpoints } from "@inchstones/core";
import { releaseCircleHold } from "../services/holds/circleHoldService";
import { listHolds } from "../services/holds/holdListService";
import { releaseRosterHold } from "../services/holds/rosterHoldService";
import type { Controller } from "./types";

export const holdController: Controller<typeof holdEndpoints> = {
  listHolds: (context, { caller }) => listHolds(context, caller),

  releaseCircleHold: (context, { caller, params, body }) =>
    releaseCircleHold(context, caller, params.id, body.confirmedUserIds),

  releaseRosterHold: (context, { caller, params, body }) =>
    releaseRosterHold(context, caller, params.id, body.confirmedUserIds),
};
