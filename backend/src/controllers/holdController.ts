import type { holdEndpoints } from "@inchstones/core";
import { releaseCircleHold } from "../services/circleHoldService";
import { listHolds } from "../services/holdListService";
import { releaseRosterHold } from "../services/rosterHoldService";
import type { Controller } from "./types";

export const holdController: Controller<typeof holdEndpoints> = {
  listHolds: (context, { caller }) => listHolds(context, caller),

  releaseCircleHold: (context, { caller, params, body }) =>
    releaseCircleHold(context, caller, params.id, body.confirmedUserIds),

  releaseRosterHold: (context, { caller, params, body }) =>
    releaseRosterHold(context, caller, params.id, body.confirmedUserIds),
};
