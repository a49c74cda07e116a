import type { securityEndpoints } from "@inchstones/core";
import { confirmAddressChange, requestAddressChange } from "../services/accounts/addressChangeService";
import * as secondFactorService from "../services/accounts/secondFactorService";
import { endOtherSignIns, endSignIn, listSignIns } from "../services/accounts/signInListService";
import type { Controller } from "./types";

export const securityController: Controller<typeof securityEndpoints> = {
  listSignIns: async (context, { caller }) => ({ signIns: await listSignIns(context, caller) }),

  endSignIn: (context, { caller, params }) => endSignIn(context, caller, params.id),

  endOtherSignIns: (context, { caller }) => endOtherSignIns(context, caller),

  getSecondFactor: (context, { caller }) => secondFactorService.getSecondFactorStatus(context, caller),

  startSecondFactor: (context, { caller, body, ipAddress }) =>
    secondFactorService.startSecondFactor(context, caller, { ...body, ipAddress }),

  confirmSecondFactor: async (context, { caller, body, ipAddress }) => ({
    recoveryCodes: await secondFactorService.confirmSecondFactor(context, caller, body.code, ipAddress),
  }),

  replaceRecoveryCodes: async (context, { caller, body, ipAddress }) => ({
    recoveryCodes: await secondFactorService.replaceRecoveryCodes(context, caller, { ...body, ipAddress }),
  }),

  removeSecondFactor: (context, { caller, body, ipAddress }) =>
    secondFactorService.removeSecondFactor(context, caller, { ...body, ipAddress }),

  requestAddressChange: (context, { caller, body, ipAddress }) =>
    requestAddressChange(context, caller, body, ipAddress),

  confirmAddressChange: async (context, { caller, body, ipAddress }) => ({
    user: await confirmAddressChange(context, caller, body.code, ipAddress),
  }),
};
