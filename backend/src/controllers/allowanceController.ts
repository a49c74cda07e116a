import type { allowanceEndpoints } from "@inchstones/core";
import * as allowanceService from "../services/schedule/allowanceService";
import { listCaseloadAllowances } from "../services/schedule/caseloadHours";
import type { Controller } from "./types";

export const allowanceController: Controller<typeof allowanceEndpoints> = {
  listAllowances: async (context, { caller, params }) => ({
    allowances: await allowanceService.listAllowances(context, caller, params.id),
  }),

  createAllowance: async (context, { caller, params, body }) => ({
    allowance: await allowanceService.createAllowance(context, caller, params.id, body),
  }),

  updateAllowance: async (context, { caller, params, body }) => ({
    allowance: await allowanceService.updateAllowance(context, caller, params.id, body),
  }),

  deleteAllowance: (context, { caller, params }) =>
    allowanceService.deleteAllowance(context, caller, params.id),

  listCaseloadAllowances: async (context, { caller, params }) => ({
    allowances: await listCaseloadAllowances(context, caller, params.id),
  }),
};
