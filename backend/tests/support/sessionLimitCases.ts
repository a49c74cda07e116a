import { randomUUID } from "node:crypto";
import { HOUR_MS, LIMITS } from "@inchstones/core";
import { chunk, range } from "es-toolkit";
import {
  buildSession,
  createFamily,
  logSession,
  syncSession,
  type ApiServer,
} from "../../../test/support/api";
import { buildDeletion, buildEdit, buildInstant, buildLockedStart, readSession, syncBatch } from "./sessions";

const LONGEST_TEXT = "字".repeat(LIMITS.longText);
const LONG_FIELDS = { whatHappened: LONGEST_TEXT, nextSteps: LONGEST_TEXT };
/** This many sessions with `LONG_FIELDS` fill more than two pages. */
const LONG_SESSION_COUNT = 40;
/** `LIMITS.pageBytes` bounds the stored text. This leaves room for ids, dates and field names. */
const MAX_RESPONSE_BYTES = 1.1 * LIMITS.pageBytes;

/** The tests of what bounds a session's growth and a response's size. They need only a server's public API. */
export function defineSessionLimitTests(server: ApiServer) {
  let owner, child;
  beforeEach(async () => {
    ({ owner, child } = await createFamily(server));
  });

  const postAddendum = (sessionId: string, overrides = {}) =>
    owner.post(`/sessions/${sessionId}/addenda`, { body: LONGEST_TEXT, ...overrides });

  async function logWithAddenda(addendumCount: number) {
    const revision = buildSession(child.id, { startedAt: buildLockedStart() });
    await syncSession(owner, revision);
    for (let count = 0; count < addendumCount; count++) await postAddendum(revision.id).expect(201);
    return revision;
  }

  /** Returns the last revision. */
  async function logWithEdits(editCount: number, overrides = {}) {
    const revisions = [buildSession(child.id, { updatedAt: buildInstant(-HOUR_MS), ...overrides })];
    while (revisions.length <= editCount) revisions.push(buildEdit(revisions.at(-1)));
    for (const batch of chunk(revisions, 10)) await syncBatch(owner, batch);
    return revisions.at(-1);
  }

  async function readAllPages(path: string, listName: string) {
    const responses = [];
    let cursor;
    do {
      responses.push(await owner.get(path).query({ limit: LIMITS.maxPageSize, cursor }).expect(200));
      cursor = responses.at(-1).body.nextCursor;
    } while (cursor);
    return {
      items: responses.flatMap(({ body }) => body[listName]),
      maxBytes: Math.max(...responses.map(({ text }) => Buffer.byteLength(text))),
    };
  }

  test("concurrent addenda stop at the limit", async () => {
    const { id } = await logWithAddenda(LIMITS.addendaPerSession - 1);

    const responses = await Promise.all(range(3).map(() => postAddendum(id)));

    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
      "limit-reached",
      "limit-reached",
    ]);
    expect((await readSession(owner, id)).addenda).toHaveLength(LIMITS.addendaPerSession);
  });

  test("the addendum that reached the limit can be repeated", async () => {
    const session = await logWithAddenda(LIMITS.addendaPerSession - 1);
    const id = randomUUID();
    const { body } = await postAddendum(session.id, { id }).expect(201);

    await postAddendum(session.id, { id }).expect(201, body);
  });

  test.each([
    ["another edit is refused", buildEdit, { status: "refused", error: { code: "limit-reached" } }],
    ["the last edit can be repeated", (revision) => revision, { status: "synced" }],
    ["the session can be deleted", buildDeletion, { status: "synced" }],
  ])("at the limit of edits, %s", async (_title, buildRevision, expected) => {
    const lastRevision = await logWithEdits(LIMITS.editsPerSession);

    expect(await syncSession(owner, buildRevision(lastRevision))).toMatchObject(expected);
  });

  test.each(["sessions", "session-details"])(
    "%s has every long session once, in bounded pages",
    async (list) => {
      const sessions = await Promise.all(
        range(LONG_SESSION_COUNT).map(() => logSession(owner, child.id, LONG_FIELDS)),
      );

      const { items, maxBytes } = await readAllPages(`/children/${child.id}/${list}`, "sessions");

      expect(items.map(({ id }) => id).sort()).toEqual(sessions.map(({ id }) => id).sort());
      expect(maxBytes).toBeLessThan(MAX_RESPONSE_BYTES);
    },
  );

  test("a session whose addenda exceed a page has a page to itself", async () => {
    await logWithAddenda(0);
    const { id } = await logWithAddenda(LIMITS.addendaPerSession);

    const { body } = await owner.get(`/children/${child.id}/session-details`).expect(200);

    expect(body).toMatchObject({ sessions: [{ id }], nextCursor: expect.any(String) });
    expect(body.sessions[0].addenda).toHaveLength(LIMITS.addendaPerSession);
  });

  test("every long version is listed once, in bounded pages", async () => {
    const { id } = await logWithEdits(LONG_SESSION_COUNT, LONG_FIELDS);

    const { items, maxBytes } = await readAllPages(`/sessions/${id}/versions`, "versions");

    expect(items.map(({ versionNumber }) => versionNumber)).toEqual(range(LONG_SESSION_COUNT, 0, -1));
    expect(maxBytes).toBeLessThan(MAX_RESPONSE_BYTES);
  });

  test("a batch that repeats a large session returns it once, and acknowledges every item", async () => {
    const revision = await logWithAddenda(LIMITS.addendaPerSession);

    const [first, ...others] = await syncBatch(owner, Array(LIMITS.sessionsPerBatch).fill(revision));

    expect(first.session.addenda).toHaveLength(LIMITS.addendaPerSession);
    expect(others).toEqual(
      Array(LIMITS.sessionsPerBatch - 1).fill({ id: revision.id, status: "synced", sessionOmitted: true }),
    );
  });
}
