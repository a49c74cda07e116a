import { readMailedCode, readSuccessBody, type ApiServer, type TestUser } from "./api";

export function buildInvite(childId: string, overrides = {}) {
  return { childId, role: "caregiver", access: "viewer", areaScope: [], ...overrides };
}

export async function createQrInvite(owner: TestUser, childId: string, overrides = {}) {
  return (await readSuccessBody(owner.post("/invites", buildInvite(childId, overrides)))).invite;
}

/** Sends the invite described by `input`, and returns it with the code from its mail. */
export async function sendEmailInvite(server: ApiServer, inviter: TestUser, email: string, input: object) {
  const { invite } = await readSuccessBody(inviter.post("/invites", { ...input, email }));
  return { ...invite, code: await readMailedCode(server, invite.email) };
}
