import { randomUUID } from "node:crypto";
import {
  buildEndpointPath,
  DAY_MS,
  endpoints,
  getTranslator,
  LIMITS,
  sessionUpsertSchema,
  translateMessage,
} from "@inchstones/core";
import { memoize, uniqBy } from "es-toolkit";
import fc from "fast-check";
import { z } from "zod";
import { buildEntry, buildSession, generateEmail, logSession, TEST_PASSWORD } from "../../test/support/api";
import { joinRoster } from "../../test/support/orgs";
import { WRONG_CODE } from "./support/accounts";
import { createFullRecord } from "./support/fullRecord";
import { setUpPostgresServer } from "./support/servers";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

const BAD_VALUES = [
  ...[null, true, [], {}, [null], ["\0"], [UNKNOWN_ID], { "\0": 1 }, { toString: 1 }],
  ...[0, -1, 0.5, 32_768, 2 ** 31, 2 ** 53, 1e308],
  ...[
    "",
    "\0",
    "abc\0def",
    "abc\ud800",
    "'; --",
    "constructor",
    "x".repeat(10_001),
    "9".repeat(30),
    UNKNOWN_ID,
  ],
  ...[
    "0000-01",
    "0000-01-01",
    "2026-02-30",
    "9999-12-31T23:59:59Z",
    "1900-01-01T00:00:00+14:00",
    "Etc/Unknown",
  ],
  ...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed: 1, numRuns: 10 }),
];

/** The endpoint's own schema accepts any session, because its service validates each one separately. */
const syncBodySchema = z.object({ sessions: z.array(sessionUpsertSchema) });

const server = setUpPostgresServer();
let record;
let membershipId: string;
let ownSession;

beforeAll(async () => {
  record = await createFullRecord(server);
  // As owner, admin and author, one caller passes the access check of every endpoint.
  await joinRoster(server, record.admin, record.org.id, record.owner, "admin");
  ownSession = await logSession(record.owner, record.child.id, {
    startedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
  });
  membershipId = (await record.therapist.get(`/children/${record.child.id}`)).body.child.membership.id;
});

function buildValidParams(endpoint) {
  const { child, goal, post, org, therapist } = record;
  const resources = { children: child, goals: goal, sessions: ownSession, posts: post, orgs: org };
  const id = resources[endpoint.path.split("/")[1]]?.id ?? UNKNOWN_ID;
  return {
    id,
    membershipId,
    childId: child.id,
    orgId: org.id,
    userId: therapist.id,
    therapistId: therapist.id,
    checkInId: UNKNOWN_ID,
    commentId: UNKNOWN_ID,
    date: "2027-01-04",
  };
}

/** A valid value for each body field that an endpoint requires, by field name. */
function buildValidFields() {
  const { child, goal, org, therapist } = record;
  const entry = buildEntry(goal.id, 50, {
    measureType: "percent",
    trials: { independent: 1, prompted: 1, missed: 0 },
  });
  return {
    email: generateEmail(),
    displayName: "Sam",
    isAdult: true,
    code: WRONG_CODE,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    firstName: "Robin",
    name: "Clinic",
    timeZone: "UTC",
    id: randomUUID(),
    body: "Hello",
    areaKey: "motor",
    title: "Stack blocks",
    measureType: "percent",
    baseline: 20,
    target: 80,
    childId: child.id,
    role: "therapist",
    access: "viewer",
    areaScope: ["motor"],
    therapistId: therapist.id,
    linkCode: org.linkCode,
    deviceId: "phone",
    platform: "ios",
    month: "2026-01",
    from: "2026-01-01",
    to: "2026-01-31",
    sessions: [buildSession(child.id, { orgId: undefined, entries: [entry] })],
    reminders: [{ type: "boardDigest", enabled: true, weekdays: [1], time: "19:00", timeZone: "UTC" }],
  };
}

const listFieldNames = memoize((schema) => {
  const jsonSchema = schema.toJSONSchema({ io: "input", unrepresentable: "any" });
  return (jsonSchema.anyOf ?? [jsonSchema]).flatMap(({ properties }) => Object.keys(properties));
});

function buildValidInput(schema) {
  const validFields = buildValidFields();
  return Object.fromEntries(listFieldNames(schema).map((name) => [name, validFields[name]]));
}

/** The path of every value in `input`, at any depth, the empty path included. */
function listPaths(input): string[][] {
  if (typeof input !== "object") return [[]];
  return [[], ...Object.keys(input).flatMap((key) => listPaths(input[key]).map((path) => [key, ...path]))];
}

function replaceAtPath(input, [key, ...remainingPath]: string[], value) {
  if (key === undefined) return value;
  return Object.assign(input, { [key]: replaceAtPath(input[key], remainingPath, value) });
}

/** Valid inputs with one value replaced. */
function buildAlteredInputs(schema) {
  return listPaths(buildValidInput(schema)).flatMap((path) =>
    BAD_VALUES.map((value) => replaceAtPath(buildValidInput(schema), path, value)),
  );
}

/** One altered input for each message with which `schema` refuses them. */
function buildRefusedInputs(schema) {
  if (!schema) return [];
  const findMessage = (input) => schema.safeParse(input).error?.issues[0].message;
  return uniqBy(buildAlteredInputs(schema).filter(findMessage), findMessage);
}

/** All altered inputs that `schema` accepts, since those reach the database, and a sample of the others. */
function buildBadInputs(schema) {
  if (!schema) return [];
  const inputs = buildAlteredInputs(schema);
  const sample = fc.sample(fc.constantFrom(...inputs), { seed: 1, numRuns: 10 });
  return inputs.filter((input) => schema.safeParse(input).success || sample.includes(input));
}

function formatQuery(query) {
  const formatValue = (value) => (typeof value === "string" ? value : JSON.stringify(value));
  const entries = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, formatValue(value)]));
}

function buildBadRequests(endpoint, buildInputs = buildBadInputs) {
  const validPath = buildEndpointPath(endpoint, buildValidParams(endpoint));
  const bodySchema = endpoint === endpoints.syncSessions ? syncBodySchema : endpoint.body;
  const badParams = endpoint.path.includes(":") ? ["%00", "%zz", "1", UNKNOWN_ID] : [];
  return [
    ...badParams.map((param) => ({ url: endpoint.path.replace(/:\w+/g, param) })),
    ...buildInputs(endpoint.query).map((query) => ({ url: `${validPath}?${formatQuery(query)}` })),
    ...buildInputs(bodySchema).map((body) => ({ url: validPath, json: JSON.stringify(body) })),
  ];
}

test.each(Object.entries(endpoints))("no bad input to %s causes a server error", async (_name, endpoint) => {
  const failures = [];

  for (const { url, json } of buildBadRequests(endpoint)) {
    const { status, body } = await record.owner[endpoint.method.toLowerCase()](url).type("json").send(json);
    // A lost token would make every later request stop before its handler.
    if (status >= 500 || body.error?.code === "unauthenticated") failures.push({ status, url, json });
  }

  expect(failures).toEqual([]);
});

function isSpanish(error) {
  const translate = (language) => translateMessage(error, getTranslator(language));
  const messages = [error, ...Object.values(error.params).filter((value) => typeof value === "object")];
  const isInCatalogue = messages.every(({ key }) => getTranslator("es")(key) !== key);
  return isInCatalogue && error.message === translate("es") && error.message !== translate("en");
}

test.each(Object.entries(endpoints))("bad input to %s is refused in Spanish", async (_name, endpoint) => {
  const errors = [];

  for (const { url, json } of buildBadRequests(endpoint, buildRefusedInputs)) {
    const request = record.owner[endpoint.method.toLowerCase()](url).set("Accept-Language", "es");
    const { body } = await request.type("json").send(json);
    errors.push(...(body.results ?? [body]).flatMap((result) => result.error ?? []));
  }

  expect(
    errors.flatMap((error) => [error, ...(error.details ?? [])]).filter((error) => !isSpanish(error)),
  ).toEqual([]);
});

test.each(["goals?status=", "sessions?goalId=&authorId=&limit=&cursor=", "progress?window=&from=&to="])(
  "the empty parameters of %s are the same as none",
  async (url) => {
    const childPath = `/children/${record.child.id}`;
    const { body } = await record.owner.get(`${childPath}/${url.split("?")[0]}`);

    await record.owner.get(`${childPath}/${url}`).expect(200, body);
  },
);

test("a body over 1 MB is refused with the limit named", async () => {
  const { body } = await record.owner
    .post("/children", { notes: "x".repeat(LIMITS.requestBodyBytes) })
    .expect(413);

  expect(body.error.message).toContain("1 MB");
});

test.each([
  ["truncated JSON", {}, '{"firstName":'],
  ["deeply nested JSON", {}, `{"firstName":${"[".repeat(100_000)}${"]".repeat(100_000)}}`],
  ["a form body", { "Content-Type": "application/x-www-form-urlencoded" }, "firstName=Robin"],
  ["an unknown charset", { "Content-Type": "application/json; charset=unknown" }, "{}"],
  ["a false gzip header", { "Content-Encoding": "gzip" }, "{}"],
])("%s gets a 400", async (_title, headers, text) => {
  const { body } = await record.owner.post("/children").type("json").set(headers).send(text).expect(400);

  expect(body.error.code).toBe("invalid-input");
});

test("a note with a NUL is stored as typed", async () => {
  const notes = "before\0after";

  const { body } = await record.owner.patch(`/children/${record.child.id}`, { notes }).expect(200);

  expect(body.child.notes).toBe(notes);
});

test.each([
  ["firstName", 80, "80"],
  ["notes", 10_000, "10,000"],
])(
  "%s takes %i code points, and one more is refused with the field and limit",
  async (field, limit, limitText) => {
    const path = `/children/${record.child.id}`;
    await record.owner.patch(path, { [field]: "🙂".repeat(limit) }).expect(200);

    const { body } = await record.owner.patch(path, { [field]: "🙂".repeat(limit + 1) }).expect(400);

    expect(body.error.details).toEqual([
      {
        field,
        message: expect.stringContaining(limitText),
        key: expect.any(String),
        params: expect.any(Object),
      },
    ]);
  },
);
