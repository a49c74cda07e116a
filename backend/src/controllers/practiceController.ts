import type { practiceEndpoints } from "@inchstones/core";
import * as checkInService from "../services/practices/checkInService";
import { listPractices } from "../services/practices/practiceReadService";
import * as practiceService from "../services/practices/practiceService";
import type { Controller } from "./types";

export const practiceController: Controller<typeof practiceEndpoints> = {
  listPractices: async (context, { caller, params }) => ({
    practices: await listPractices(context, caller, params.id),
  }),

  createPractice: async (context, { caller, params, body }) => ({
    practice: await practiceService.createPractice(context, caller, params.id, body),
  }),

  updatePractice: async (context, { caller, params, body }) => ({
    practice: await practiceService.updatePractice(context, caller, params.id, body),
  }),

  deletePractice: (context, { caller, params }) => practiceService.deletePractice(context, caller, params.id),

  createCheckIn: async (context, { caller, params, body }) => ({
    practice: await checkInService.createCheckIn(context, caller, params.id, body),
  }),

  deleteCheckIn: (context, { caller, params }) =>
    checkInService.deleteCheckIn(context, caller, params.id, params.checkInId),
};
