import type { accountEndpoints } from "@inchstones/core";
import * as accountService from "../services/accounts/accountService";
import { changePassword } from "../services/accounts/passwordService";
import * as signInService from "../services/accounts/signInService";
import { revokeCallerToken } from "../services/accounts/tokenService";
import type { Controller } from "./types";

export const accountController: Controller<typeof accountEndpoints> = {
  signUp: (context, { body, ipAddress }) => signInService.signUp(context, body, ipAddress),

  signIn: (context, { body, ipAddress }) => signInService.signInWithPassword(context, body, ipAddress),

  sendEmailLink: async (context, { body, ipAddress }) => ({
    outcome: await signInService.requestEmailLink(context, body.email, ipAddress),
  }),

  async signInWithEmailLink(context, { body, ipAddress }) {
    if (body.code) return signInService.signInWithEmailCode(context, { ...body, code: body.code }, ipAddress);
    await signInService.requestEmailLink(context, body.email, ipAddress);
    return undefined;
  },

  confirmEmail: async (context, { caller, body, ipAddress }) => ({
    user: await accountService.confirmEmail(context, caller, body.code, ipAddress),
  }),

  resendConfirmation: async (context, { caller, body, ipAddress }) => ({
    outcome: await accountService.resendConfirmation(context, caller, body, ipAddress),
  }),

  signOut: (context, { caller }) => revokeCallerToken(context, caller),

  getAccount: (context, { caller }) => accountService.getAccount(context, caller),

  updateAccount: async (context, { caller, body, ipAddress }) => ({
    user: await accountService.updateAccount(context, caller, body, ipAddress),
  }),

  changePassword: async (context, { caller, body, ipAddress }) => ({
    user: await changePassword(context, caller, body, ipAddress),
  }),
};
