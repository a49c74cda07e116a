import { randomUUID } from "node:crypto";
import type { Agent } from "node:http";
import supertest from "supertest";
import { findMailedCode } from "../../dev/mailedCode";

/** Any running server: the in-memory one, one on PostgreSQL, or the built one with an SMTP inbox. */
export interface ApiServer {
  url: string;
  /** Without one, each request opens a connection. */
  httpAgent?: Agent;
  readMail(to: string): Promise<{ subject: string; text: string }[]>;
}

export const TEST_PASSWORD = "correct horse battery";

export function createClient(server: Pick<ApiServer, "url" | "httpAgent">, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  function sendRequest(method: "get" | "post" | "put" | "patch" | "delete", path: string, body?: object) {
    const request = supertest(server.url)[method](path).set(headers).send(body);
    return server.httpAgent ? request.agent(server.httpAgent) : request;
  }
  return {
    get: (path: string) => sendRequest("get", path),
    post: (path: string, body?: object) => sendRequest("post", path, body),
    put: (path: string, body?: object) => sendRequest("put", path, body),
    patch: (path: string, body?: object) => sendRequest("patch", path, body),
    delete: (path: string, body?: object) => sendRequest("delete", path, body),
  };
}

/** Returns the body of a setup request, or throws with the server's error. */
export async function readSuccessBody(request: supertest.Test) {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}

export function generateEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** The code in the latest mail to `email` that has one. */
export async function readMailedCode(server: ApiServer, email: string) {
  const codes = (await server.readMail(email)).flatMap((mail) => findMailedCode(mail.text) ?? []);
  if (codes.length === 0) throw new Error(`No code was mailed to ${email}`);
  return codes[codes.length - 1];
}

export async function signUpUnconfirmed(server: ApiServer, overrides = {}) {
  const input = {
    email: generateEmail(),
    password: TEST_PASSWORD,
    displayName: "Test Parent",
    isAdult: true,
    ...overrides,
  };
  const { token, user } = await readSuccessBody(createClient(server).post("/auth/signup", input));
  return {
    ...createClient(server, token),
    token,
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    password: input.password,
  };
}

export type TestUser = Awaited<ReturnType<typeof signUpUnconfirmed>>;

/** Creates an account with a confirmed address. The result is also an API client for that account. */
export async function signUp(server: ApiServer, overrides = {}) {
  const user = await signUpUnconfirmed(server, overrides);
  await readSuccessBody(user.post("/auth/confirm-email", { code: await readMailedCode(server, user.email) }));
  return user;
}

export async function createChild(owner: TestUser, overrides = {}) {
  return (
    await readSuccessBody(owner.post("/children", { firstName: "Robin", timeZone: "UTC", ...overrides }))
  ).child;
}

export async function createGoal(user: TestUser, childId: string, overrides = {}) {
  const input = {
    areaKey: "motor",
    title: "Stack five blocks",
    measureType: "percent",
    baseline: 20,
    target: 80,
    ...overrides,
  };
  return (await readSuccessBody(user.post(`/children/${childId}/goals`, input))).goal;
}

/** An owner with one child, who has one motor goal from 20 to 80 percent. */
export async function createFamily(server: ApiServer) {
  const owner = await signUp(server);
  const child = await createChild(owner);
  return { owner, child, goal: await createGoal(owner, child.id) };
}

/** Signs up a new user and adds them to the circle through a QR invite. */
export async function addMember(
  server: ApiServer,
  owner: TestUser,
  childId: string,
  { displayName = "Test Member", ...grant } = {},
) {
  const member = await signUp(server, { displayName });
  const { invite } = await readSuccessBody(
    owner.post("/invites", { childId, role: "therapist", access: "contributor", areaScope: [], ...grant }),
  );
  await readSuccessBody(member.post("/invites/accept", { code: invite.code }));
  const { child } = await readSuccessBody(member.get(`/children/${childId}`));
  return { ...member, membershipId: child.membership.id };
}

export function buildEntry(goalId: string, value: number, overrides = {}) {
  return { id: randomUUID(), goalId, value, note: "", ...overrides };
}

export function buildSession(childId: string, overrides = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    childId,
    startedAt: now,
    durationMin: 30,
    locationType: "home",
    whatHappened: "Practised at the table.",
    rating: 4,
    nextSteps: "",
    updatedAt: now,
    entries: [],
    ...overrides,
  };
}

/** Syncs one revision and returns its result. */
export async function syncSession(user: TestUser, revision: object) {
  return (await readSuccessBody(user.post("/sessions/sync", { sessions: [revision] }))).results[0];
}

export async function logSession(user: TestUser, childId: string, overrides = {}) {
  const result = await syncSession(user, buildSession(childId, overrides));
  if (result.status !== "synced")
    throw new Error(`Sync status was ${result.status}: ${result.error?.message}`);
  return result.session;
}
