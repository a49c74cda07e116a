import { randomUUID } from "node:crypto";
import { generateEmail, TEST_PASSWORD } from "../../../../test/support/api";
import { ALL_ACTORS, SIGNED_IN, type AccessCase } from "./accessCase";

export const ACCOUNT_CASES: AccessCase[] = [
  { endpoint: "listCareAreas", allowed: ALL_ACTORS },
  {
    endpoint: "signUp",
    allowed: ALL_ACTORS,
    changes: "users",
    buildCall: () => ({
      body: {
        email: generateEmail(),
        password: TEST_PASSWORD,
        displayName: "Sam",
        isAdult: true,
        requestId: randomUUID(),
      },
    }),
  },
  {
    endpoint: "signIn",
    allowed: ALL_ACTORS,
    changes: "authTokens",
    buildCall: ({ users }) => ({ body: { email: users.nonMember.email, password: TEST_PASSWORD } }),
  },
  {
    endpoint: "signInWithEmailLink",
    allowed: ALL_ACTORS,
    allowedStatus: 202,
    changes: "emailCodes",
    buildCall: () => ({ body: { email: generateEmail() } }),
  },
  {
    endpoint: "sendEmailLink",
    allowed: ALL_ACTORS,
    changes: "emailCodes",
    buildCall: () => ({ body: { email: generateEmail() } }),
  },
  // Every actor is already confirmed, so the code is not checked.
  {
    endpoint: "confirmEmail",
    allowed: SIGNED_IN,
    buildCall: () => ({ body: { code: "ABCD-2345" } }),
  },
  { endpoint: "resendConfirmation", allowed: SIGNED_IN },
  { endpoint: "signOut", allowed: SIGNED_IN, changes: "authTokens", altersScenario: true },
  { endpoint: "getAccount", allowed: SIGNED_IN },
  {
    endpoint: "updateAccount",
    allowed: SIGNED_IN,
    changes: "users",
    buildCall: () => ({ body: { displayName: "Renamed" } }),
  },
  {
    endpoint: "changePassword",
    allowed: SIGNED_IN,
    changes: "users",
    altersScenario: true,
    buildCall: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: "a new password" } }),
  },
  { endpoint: "previewAccountDeletion", allowed: SIGNED_IN },
  {
    endpoint: "deleteAccount",
    allowed: SIGNED_IN,
    changes: "users",
    altersScenario: true,
    buildCall: () => ({ body: { confirmation: "DELETE" } }),
  },
];
