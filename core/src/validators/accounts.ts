import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage, LANGUAGE_CODES } from "../locales";
import { AUTHENTICATOR_CODE_LENGTH, RECOVERY_CODE_LENGTH } from "../rules/security";
import { normalizeCode } from "../text/codes";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  codeField,
  countCodePoints,
  createLineField,
  createNameField,
  emailField,
  encodeFieldMessage,
  idField,
  instantSchema,
  replaceBlank,
} from "./fields";

export const EMAIL_CODE_LIFETIME_MINUTES = 10;
/** The window in which attempts and mailed codes are counted. */
export const ATTEMPT_WINDOW_MINUTES = 15;
/** For this long after an email link sign-in, a new password needs no current one. */
export const PASSWORD_RESET_MINUTES = 15;

const localeField = z.enum(LANGUAGE_CODES, encodeMessage("validation.chooseLanguage"));

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  profession: z.string().optional(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  hasSecondFactor: z.boolean().default(false),
  locale: localeField.describe("The language of the user's mail."),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** Why a token was revoked. `deleted-here` is the token that requested the account's deletion. */
export const revocationReasonSchema = z.enum([
  "password-changed",
  "password-removed",
  "deleted-here",
  "deleted-elsewhere",
  "ended-elsewhere",
  "second-factor-changed",
]);
export type RevocationReason = z.infer<typeof revocationReasonSchema>;

const PASSWORD_REQUIRED_MESSAGE = encodeFieldMessage("validation.required", "fields.password");

/** Not trimmed: every character counts. NFC makes keyboards that compose accents differently agree. */
export const passwordField = z
  .string(PASSWORD_REQUIRED_MESSAGE)
  .normalize("NFC")
  .min(1, { error: PASSWORD_REQUIRED_MESSAGE, abort: true })
  .refine(
    (password) => countCodePoints(password) <= LIMITS.passwordMax,
    encodeFieldMessage("validation.tooLong", "fields.password", { max: LIMITS.passwordMax }),
  );

const newPasswordField = passwordField
  .refine(
    (password) => countCodePoints(password) >= LIMITS.passwordMin,
    encodeFieldMessage("validation.tooShort", "fields.password", { min: LIMITS.passwordMin }),
  )
  .meta({ minLength: LIMITS.passwordMin, maxLength: LIMITS.passwordMax });

const SECOND_FACTOR_MESSAGE = encodeMessage("security.errors.codeFormat");

export const secondFactorCodeField = z
  .string(SECOND_FACTOR_MESSAGE)
  .overwrite(normalizeCode)
  .refine(
    (code) => [AUTHENTICATOR_CODE_LENGTH, RECOVERY_CODE_LENGTH].includes(code.length),
    SECOND_FACTOR_MESSAGE,
  )
  .describe("An authenticator code or a recovery code.");

const deviceNameField = createLineField("fields.name", { max: LIMITS.name })
  .optional()
  .describe("The phone's model, for the list of sign-ins.");

const signInOptionFields = {
  secondFactorCode: replaceBlank(secondFactorCodeField.optional(), undefined).describe(
    "An authenticator or recovery code. Without it, an account with a second factor gets 403 `second-factor-required`.",
  ),
  deviceName: deviceNameField,
};

const ADULT_MESSAGE = encodeMessage("validation.confirmAdult");

/** What every new account must provide, whichever way it signs up. */
export const newProfileSchema = z.object({
  displayName: createNameField("fields.displayName"),
  isAdult: z.boolean(ADULT_MESSAGE).refine((isAdult): boolean => isAdult, ADULT_MESSAGE),
});

export const signUpSchema = newProfileSchema.extend({
  email: emailField,
  password: newPasswordField,
  requestId: idField.optional().describe("Client-made. A retry with the same id and password signs in."),
  deviceName: deviceNameField,
});
export type SignUpInput = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailField, password: passwordField, ...signInOptionFields });
export type SignInInput = z.output<typeof signInSchema>;

const emailLinkSchema = z.object({
  email: emailField,
  code: replaceBlank(codeField.optional(), undefined),
  displayName: replaceBlank(newProfileSchema.shape.displayName.optional(), undefined),
  isAdult: z.boolean(ADULT_MESSAGE).nullish(),
  cancelDeletion: z.boolean().optional().describe("Cancels a pending deletion request and signs in."),
  ...signInOptionFields,
});
export type EmailLinkInput = z.output<typeof emailLinkSchema>;

export const addressSchema = emailLinkSchema.pick({ email: true });

export const codeBodySchema = z.object({ code: codeField });

export const linkCodesSchema = codeBodySchema.extend({
  secondFactorCode: signInOptionFields.secondFactorCode,
});

export const profileSchema = z.object({
  displayName: newProfileSchema.shape.displayName,
  profession: createLineField("account.profession.label", { max: LIMITS.name }).describe("Empty for none."),
});

const accountChangesSchema = createChangesSchema(
  profileSchema.extend({
    email: emailField.describe("Only while the current address is unconfirmed."),
    locale: localeField,
  }),
);
export type AccountChanges = z.output<typeof accountChangesSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField.optional().describe("Not needed after a fresh email link sign-in."),
  code: codeField.optional().describe("A mailed sign-in code, instead of `currentPassword`."),
  newPassword: newPasswordField,
});
export type PasswordChangeInput = z.output<typeof passwordChangeSchema>;

const credentialsSchema = z.object({ token: z.string(), user: userSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

const emailLinkSignInSchema = credentialsSchema.extend({
  passwordRemoved: z.boolean().describe("The account's password ended, because its address was unconfirmed."),
});
export type EmailLinkSignIn = z.infer<typeof emailLinkSignInSchema>;

const userResponseSchema = z.object({ user: userSchema });

const accountStatusSchema = userResponseSchema.extend({
  passwordResetUntil: instantSchema
    .nullable()
    .describe("Until then, this token proves the account without a password. Null unless it is from a link."),
});
export type AccountStatus = z.infer<typeof accountStatusSchema>;

const codeDispatchSchema = z.object({
  outcome: z
    .enum(["sent", "not-needed", "limited"])
    .describe("`limited`: the address has had too many codes, and its last one stands."),
});
export type SendOutcome = z.infer<typeof codeDispatchSchema>["outcome"];

export const accountEndpoints = {
  signUp: {
    method: "POST",
    path: "/auth/signup",
    summary: "Creates an unconfirmed account and mails a code, whether or not the address has an account.",
    isPublic: true,
    body: signUpSchema,
    response: credentialsSchema,
    status: 201,
  },
  signIn: {
    method: "POST",
    path: "/auth/signin",
    summary: "Signs in with a password.",
    isPublic: true,
    body: signInSchema,
    response: credentialsSchema,
  },
  sendEmailLink: {
    method: "POST",
    path: "/auth/email-link/send",
    summary: "Mails a sign-in code, whether or not the address has an account, and says whether it did.",
    isPublic: true,
    body: addressSchema,
    response: codeDispatchSchema,
    status: 202,
  },
  signInWithEmailLink: {
    method: "POST",
    path: "/auth/email-link",
    summary:
      "Without `code`, mails one and answers 202. With `code`, signs in; a new account also needs `isAdult` and `displayName`.",
    isPublic: true,
    body: emailLinkSchema,
    response: emailLinkSignInSchema.optional(),
    emptyStatus: 202,
  },
  confirmEmail: {
    method: "POST",
    path: "/auth/confirm-email",
    summary: "Confirms the account's address with the mailed code. Succeeds if it is already confirmed.",
    body: codeBodySchema,
    response: userResponseSchema,
  },
  resendConfirmation: {
    method: "POST",
    path: "/auth/resend-confirmation",
    summary: "Mails a new confirmation code.",
    body: z.object({
      onlyIfExpired: z.boolean().optional().describe("Sends none while the last one can still be used."),
    }),
    response: codeDispatchSchema,
    status: 202,
  },
  signOut: { method: "POST", path: "/auth/signout", summary: "Ends the token of this request." },
  getAccount: {
    method: "GET",
    path: "/account",
    summary: "Returns the signed-in user.",
    cache: { mode: "stored" },
    response: accountStatusSchema,
  },
  updateAccount: {
    method: "PATCH",
    path: "/account",
    summary: "Changes the name, the profession or the language of mail, or corrects an unconfirmed address.",
    body: accountChangesSchema,
    response: userResponseSchema,
  },
  changePassword: {
    method: "PUT",
    path: "/account/password",
    summary: "Sets a new password and ends the account's other tokens.",
    body: passwordChangeSchema,
    response: userResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
