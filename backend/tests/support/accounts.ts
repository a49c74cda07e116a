import {
  createClient,
  readMailedCode,
  readSuccessBody,
  type ApiServer,
  type TestUser,
} from "../../../test/support/api";

export const WRONG_CODE = "0000-0000";

export function signIn(server: ApiServer, email: string, password: string, fields = {}) {
  return createClient(server).post("/auth/signin", { email, password, ...fields });
}

/** Signs in again, as on a second phone, and returns an API client for the new token. */
export async function signInOnAnotherDevice(server: ApiServer, user: TestUser) {
  return createClient(server, (await readSuccessBody(signIn(server, user.email, user.password))).token);
}

export function postEmailLink(server: ApiServer, body: object) {
  return createClient(server).post("/auth/email-link", body);
}

export async function requestSignInCode(server: ApiServer, email: string) {
  await readSuccessBody(postEmailLink(server, { email }));
  return readMailedCode(server, email);
}

/** Runs both steps of the email link. The result is also an API client for the new token. */
export async function signInByEmailLink(server: ApiServer, email: string, fields = {}) {
  const code = await requestSignInCode(server, email);
  const { token, user } = await readSuccessBody(postEmailLink(server, { email, code, ...fields }));
  return { ...createClient(server, token), user };
}

export async function requestDeletion(user: TestUser, choices = {}) {
  await readSuccessBody(user.delete("/account", { confirmation: "DELETE", ...choices }));
}

export async function changeAddress(server: ApiServer, user, email: string) {
  await user.post("/account/email", { email, password: user.password });
  await user.post("/account/email/confirm", { code: await readMailedCode(server, email) }).expect(200);
}
