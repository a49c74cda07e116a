import { randomUUID } from "node:crypto";
import { onlineManager } from "@tanstack/react-query";
import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { buildEndpointQuery } from "../../../../mobile/src/api/queries";
import { startTestServer, type TestServer } from "../../../memory/server";
import { buildSession, readSuccessBody, type TestUser } from "../../../support/api";
import { waitUntil } from "../../../support/wait";
import { launchPhone, type Phone } from "./phone";

export const sendOverHttp = axios.getAdapter("http");

export const loseRequest: AxiosAdapter = async (request) => {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
};

export const loseResponse: AxiosAdapter = (request) => sendOverHttp(request).then(() => loseRequest(request));

export function createHttpError(request: InternalAxiosRequestConfig, status: number, data: unknown) {
  const response = { status, statusText: "", data, headers: {}, config: request };
  return new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, request, undefined, response);
}

/** A transport that delivers requests at once, and holds their responses until `releaseResponses` is called. */
export function createDelayedTransport() {
  let releaseResponses!: () => void;
  const released = new Promise<void>((resolve) => (releaseResponses = resolve));
  let heldCount = 0;
  const transport: AxiosAdapter = (request) =>
    sendOverHttp(request).finally(() => {
      heldCount += 1;
      return released;
    });
  return { transport, releaseResponses, waitForHeldResponse: () => waitUntil(() => heldCount > 0) };
}

export function buildSessionContent(childId: string, overrides = {}) {
  const { updatedAt, ...content } = buildSession(childId, { orgId: null, ...overrides });
  return content;
}

/** Reads every page, since a page of long sessions ends before its limit. */
export async function listStoredSessions(user: TestUser, childId: string, cursor?: string) {
  const query = new URLSearchParams({ limit: "200", ...(cursor && { cursor }) });
  const { sessions, nextCursor } = await readSuccessBody(user.get(`/children/${childId}/sessions?${query}`));
  return nextCursor ? [...sessions, ...(await listStoredSessions(user, childId, nextCursor))] : sessions;
}

export async function saveAndSync(phone: Phone, content) {
  await phone.getQueue().saveSession(content);
  await phone.getOutbox().syncRecords();
}

export async function reconnectAndSync(phone) {
  phone.network.transport = sendOverHttp;
  onlineManager.setOnline(true);
  await phone.getOutbox().syncRecords();
}

export function buildAddendumRevision({ id: sessionId, childId }, overrides = {}) {
  return {
    id: randomUUID(),
    childId,
    sessionId,
    body: "Added later",
    voidEntryIds: [],
    voidSession: false,
    ...overrides,
  };
}

export function saveReminder(phone: Phone, time: string) {
  const updatedAt = phone.getStore().clock.getTime().toISOString();
  const revision = { type: "sessionLog", enabled: true, weekdays: [1], time, timeZone: "UTC", updatedAt };
  return phone.getOutbox().enqueueRecord({ kind: "reminder", revision });
}

/** Fetches the list of children as the first screen does, and waits for the prefetching that follows. */
export async function loadChildren(phone: Phone) {
  const { queryClient } = phone.getStore();
  await queryClient.query(buildEndpointQuery(phone.getAccount().client, null, "listChildren", {}));
  await phone.getStore().waitForPrefetch();
  await waitUntil(() => queryClient.isFetching() === 0);
}

/** The reads of every batch that the phone has sent. */
export function listBatchedReads({ network }) {
  return network.requests.flatMap(({ url, data }) => (url === "/batch" ? JSON.parse(data).reads : []));
}

export function listReadRoutes(phone): string[] {
  return listBatchedReads(phone).map(({ route }) => route);
}

/** Writes are deferred, so this adds a marker to the row that is written last, and waits until the marker is stored. */
export async function waitForCacheWrite(phone: Phone) {
  const marker = randomUUID();
  phone.getStore().queryClient.setQueryData(["marker"], { marker });
  await waitUntil(async () => (await phone.readAccountCacheRow())?.includes(marker));
}

export async function restartAfterCacheWrite(phone: Phone) {
  await waitForCacheWrite(phone);
  await phone.restartApp();
}

/** Starts the in-memory server for the test file. Phones reach it over HTTP unless `network.transport` is replaced. */
export function setUpPhones() {
  const server = {} as TestServer;
  const phones: Phone[] = [];

  beforeAll(async () => Object.assign(server, await startTestServer()));
  afterAll(() => server.stop());
  afterEach(() => {
    for (const phone of phones.splice(0)) phone.killApp();
    jest.useRealTimers();
    onlineManager.setOnline(true);
    server.clock.resetTime();
  });

  async function signInOnNewPhone(user: TestUser, clockSkewMs = 0) {
    const network = { transport: sendOverHttp, requests: [] as InternalAxiosRequestConfig[] };
    const httpAdapter: AxiosAdapter = (request) => {
      network.requests.push(request);
      return network.transport({ ...request, proxy: false });
    };
    const phone = await launchPhone(server.url, httpAdapter, clockSkewMs);
    phones.push(phone);
    await phone.signIn(user);
    network.requests = [];
    return { ...phone, network };
  }

  return { server, signInOnNewPhone };
}
