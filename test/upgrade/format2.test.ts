// What format 2 stores beyond format 1.
import { endpoints } from "@inchstones/core";
import { findEndpointName, hasData } from "../../mobile/src/offline/cache/cachedQueries";
import { buildDraftId } from "../../mobile/src/offline/drafts";
import { restorePostDraft } from "../../mobile/src/screens/board/postDraft";
import { noteDraftSchema } from "../../mobile/src/screens/notes/noteDraft";
import { createClient, readSuccessBody, TEST_PASSWORD } from "../support/api";
import { buildPdf, downloadBytes } from "../support/files";
import { generateAuthenticatorCode, TOTP_PERIOD_MS } from "../support/secondFactor";
import { connectAndSync, setUpUpgradedPhone } from "./support/releasedPhone";
import { setUpUpgradedServer } from "./support/releasedServer";

const upgraded = setUpUpgradedServer("format2");
const { server, captured, getClient } = upgraded;

function readChildRecords(path: string) {
  return readSuccessBody(getClient("owner").get(`/children/${captured.childId}/${path}`));
}

function listQueuedKinds(phone) {
  return phone
    .getQueuedRecords()
    .map(({ kind }) => kind)
    .sort();
}

describe("the database", () => {
  const signInAdmin = (secondFactorCode: string) =>
    createClient(server).post("/auth/signin", {
      email: "admin@example.com",
      password: TEST_PASSWORD,
      secondFactorCode,
    });

  test("a document downloads", async () => {
    const { body } = await downloadBytes(getClient("owner"), `/files/${captured.documentFileId}`);

    expect(body).toEqual(buildPdf());
  });

  test("an authenticator's next code signs in", () => {
    server.clock.advanceTime(TOTP_PERIOD_MS);

    return signInAdmin(generateAuthenticatorCode(captured.secondFactor.secret, server.clock.now())).expect(
      200,
    );
  });

  test("a recovery code signs in", () => signInAdmin(captured.secondFactor.recoveryCode).expect(200));
});

describe.each([
  { fileName: "phone.json", queryCount: 23 },
  { fileName: "parentPhone.json", queryCount: 19 },
])("the cache in $fileName", ({ fileName, queryCount }) => {
  const phone = setUpUpgradedPhone(upgraded, fileName);

  function listResponses() {
    return phone
      .getStore()
      .queryClient.getQueryCache()
      .getAll()
      .flatMap(({ queryKey, state: { data } }) => {
        const name = findEndpointName(queryKey);
        return name ? (data.pages ?? [data]).map((body) => ({ name, body })) : [];
      });
  }

  test("keeps every query", () => {
    expect(phone.getStore().queryClient.getQueryCache().getAll().filter(hasData)).toHaveLength(queryCount);
  });

  test("holds responses of today's shape", () => {
    for (const { name, body } of listResponses())
      expect({ name, body }).toMatchObject({ name, body: endpoints[name].response.parse(body) });
  });
});

describe("a therapist's phone", () => {
  const phone = setUpUpgradedPhone(upgraded);
  const readDraftForm = (kind) =>
    phone.getStore().drafts.getRecord(buildDraftId(captured.childId, undefined, kind)).form;

  test("every draft opens", () => {
    const drafts = phone.getStore().drafts.records.getValue();

    expect(drafts.map(({ kind, text }) => [kind, text.match(/The .*draft/)[0]]).sort()).toEqual([
      ["addendum", "The addendum draft"],
      ["note", "The note draft"],
      ["post", "The post draft"],
      ["review", "The review draft"],
      ["session", "The draft"],
      ["session", "The edit draft"],
    ]);
  });

  test("a note's draft fills its form", () => {
    expect(noteDraftSchema.parse(readDraftForm("note")).fields).toMatchObject({
      kind: "win",
      body: "The note draft",
    });
  });

  test("a post's draft fills the composer", () => {
    expect(restorePostDraft(readDraftForm("post"), "new-id").text).toBe("The post draft");
  });

  test("every queued record opens", () => {
    expect(listQueuedKinds(phone)).toEqual([
      "addendum",
      "note",
      "photo",
      "reminder",
      "seenMark",
      "session",
      "session",
      "visit",
    ]);
  });

  test("the server accepts all but the session that it had refused", async () => {
    await connectAndSync(phone);

    expect(phone.getQueuedRecords()).toMatchObject([{ revision: { whatHappened: "The refused session" } }]);
  });

  test("the queued note arrives with its photo", async () => {
    await connectAndSync(phone);

    expect((await readChildRecords("notes")).notes[0]).toMatchObject({
      body: "The queued note",
      fileIds: [expect.any(String)],
    });
  });
});

describe("a parent's phone", () => {
  const phone = setUpUpgradedPhone(upgraded, "parentPhone.json");

  test("every queued record opens", () => {
    expect(listQueuedKinds(phone)).toEqual(["checkIn", "opening", "opening", "session", "session"]);
  });

  test("the server accepts every record", async () => {
    await connectAndSync(phone);

    expect(phone.getQueuedRecords()).toEqual([]);
  });

  test("a moved session arrives under its new child", async () => {
    await connectAndSync(phone);

    expect((await readChildRecords("sessions")).sessions[0].whatHappened).toBe("The moved session");
  });
});
