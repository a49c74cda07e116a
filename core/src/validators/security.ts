import { z } from "zod";
import { codeBodySchema, passwordField, secondFactorCodeField, userSchema } from "./accounts";
import type { Endpoint } from "./endpoint";
import { codeField, emailField, idField, instantSchema } from "./fields";

export const accountProofSchema = z.object({
  password: passwordField.optional().describe("Not needed after a fresh email link sign-in."),
  emailCode: codeField.optional().describe("A mailed sign-in code, instead of `password`."),
});
export type AccountProof = z.output<typeof accountProofSchema>;

const fullProofSchema = accountProofSchema.extend({ secondFactorCode: secondFactorCodeField });
export type FullProof = z.output<typeof fullProofSchema>;

const addressChangeSchema = accountProofSchema.extend({ email: emailField });
export type AddressChangeInput = z.output<typeof addressChangeSchema>;

export const secondFactorConfirmationSchema = z.object({
  code: secondFactorCodeField.describe("The authenticator's current code."),
});

const activeSignInSchema = z.object({
  id: idField,
  isCurrent: z.boolean(),
  deviceName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.describe("Up to an hour behind."),
});
export type ActiveSignIn = z.infer<typeof activeSignInSchema>;

const secondFactorSetupSchema = z.object({
  secret: z.string().describe("Base32, for TOTP with SHA-1, 6 digits and 30 seconds."),
  uri: z.string().describe("The `otpauth:` link that a QR code holds."),
});
export type SecondFactorSetup = z.infer<typeof secondFactorSetupSchema>;

const secondFactorStatusSchema = z.object({ isEnabled: z.boolean(), recoveryCodeCount: z.int() });
export type SecondFactorStatus = z.infer<typeof secondFactorStatusSchema>;

const recoveryCodesSchema = z.object({
  recoveryCodes: z.array(z.string()).describe("Shown only this once."),
});

export const securityEndpoints = {
  listSignIns: {
    method: "GET",
    path: "/account/sign-ins",
    summary: "Lists the account's sign-ins: this one, and then the most recently used.",
    cache: { mode: "notStored" },
    response: z.object({ signIns: z.array(activeSignInSchema) }),
  },
  endSignIn: {
    method: "DELETE",
    path: "/account/sign-ins/:id",
    summary: "Ends one of the account's sign-ins.",
  },
  endOtherSignIns: {
    method: "DELETE",
    path: "/account/sign-ins",
    summary: "Ends every sign-in but this one.",
  },
  getSecondFactor: {
    method: "GET",
    path: "/account/second-factor",
    summary: "Says whether the second factor is on, and how many recovery codes are left.",
    cache: { mode: "notStored" },
    response: secondFactorStatusSchema,
  },
  startSecondFactor: {
    method: "POST",
    path: "/account/second-factor",
    summary:
      "Makes a secret for an authenticator. It guards nothing until confirmed. 409 if one is already on.",
    body: accountProofSchema,
    response: secondFactorSetupSchema,
  },
  confirmSecondFactor: {
    method: "POST",
    path: "/account/second-factor/confirm",
    summary: "Turns the second factor on, and ends the account's other sign-ins.",
    body: secondFactorConfirmationSchema,
    response: recoveryCodesSchema,
  },
  replaceRecoveryCodes: {
    method: "POST",
    path: "/account/second-factor/recovery-codes",
    summary: "Replaces the recovery codes.",
    body: fullProofSchema,
    response: recoveryCodesSchema,
  },
  removeSecondFactor: {
    method: "DELETE",
    path: "/account/second-factor",
    summary: "Turns the second factor off.",
    body: fullProofSchema,
  },
  requestAddressChange: {
    method: "POST",
    path: "/account/email",
    summary: "Mails a code to a new address. The answer is the same whether that address is taken or free.",
    body: addressChangeSchema,
    emptyStatus: 202,
  },
  confirmAddressChange: {
    method: "POST",
    path: "/account/email/confirm",
    summary: "Changes the address with the code that was mailed to the new one, and tells the old one.",
    body: codeBodySchema,
    response: z.object({ user: userSchema }),
  },
} as const satisfies Record<string, Endpoint>;
