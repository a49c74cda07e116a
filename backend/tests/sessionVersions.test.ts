import { EDIT_WINDOW_MS, HOUR_MS, sessionVersionSchema } from "@inchstones/core";
import { buildEntry, buildSession, readSuccessBody, syncSession } from "../../test/support/api";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { describeWithEachStore } from "./support/servers";
import { buildDeletion, buildEdit, buildInstant, createCircle, readSession } from "./support/sessions";

describeWithEachStore("replaced versions", (server) => {
  let circle, therapist, writeUp, staleEdit;
  beforeEach(async () => {
    circle = await createCircle(server);
    ({ therapist } = circle);
    writeUp = buildSession(circle.child.id, {
      updatedAt: buildInstant(-HOUR_MS),
      whatHappened: "The full write-up",
      entries: [
        buildEntry(circle.speechGoal.id, 30, { note: "Speech note" }),
        buildEntry(circle.motorGoal.id, 60, { note: "Motor note" }),
      ],
    });
    staleEdit = buildEdit(writeUp, { whatHappened: "An old draft", entries: [] });
    await syncSession(therapist, writeUp);
    await syncSession(therapist, staleEdit);
  });

  const readPage = (query = {}) =>
    readSuccessBody(therapist.get(`/sessions/${writeUp.id}/versions`).query(query));
  const listStoredVersions = async () =>
    (await server.readTables()).sessionVersions.filter(({ sessionId }) => sessionId === writeUp.id);

  test("hold all that an edit replaced", async () => {
    const { id, childId, ...content } = writeUp;

    const { versions } = await readPage();

    expect(versions).toMatchObject([{ ...content, versionNumber: 1 }]);
    expect(sessionVersionSchema.parse(versions[0])).toEqual(versions[0]);
  });

  test("are restored by an edit, which keeps the version that it replaces", async () => {
    const [{ updatedAt, ...content }] = (await readPage()).versions;

    await syncSession(therapist, buildEdit(staleEdit, content));

    expect(await readSession(therapist, writeUp.id)).toMatchObject({
      ...writeUp,
      updatedAt: expect.any(String),
    });
    expect((await readPage()).versions).toMatchObject([
      { whatHappened: "An old draft" },
      { versionNumber: 1 },
    ]);
  });

  test("are counted for the author only", async () => {
    expect((await readSession(therapist, writeUp.id)).editCount).toBe(1);
    expect(await readSession(circle.owner, writeUp.id)).not.toHaveProperty("editCount");
  });

  test("gain nothing from a repeated edit", async () => {
    await syncSession(therapist, staleEdit);

    expect((await readPage()).versions).toHaveLength(1);
  });

  test("are paged", async () => {
    await syncSession(therapist, buildEdit(staleEdit));

    const firstPage = await readPage({ limit: 1 });

    expect(firstPage.versions).toMatchObject([{ versionNumber: 2 }]);
    expect(await readPage({ limit: 1, cursor: firstPage.nextCursor })).toMatchObject({
      versions: [{ versionNumber: 1 }],
      nextCursor: null,
    });
  });

  test("hide the entries outside the author's present areas", async () => {
    await circle.updateTherapist({ areaScope: ["communication"] });

    expect((await readPage()).versions[0].entries).toMatchObject([{ note: "Speech note" }]);
  });

  test("are deleted with the session", async () => {
    await syncSession(therapist, buildDeletion(staleEdit));

    expect(await listStoredVersions()).toEqual([]);
  });

  test("are not listed after the lock", async () => {
    server.clock.advanceTime(EDIT_WINDOW_MS);

    expect((await readPage()).versions).toEqual([]);
  });

  test.each([
    ["kept before", EDIT_WINDOW_MS - HOUR_MS, 1],
    ["deleted after", EDIT_WINDOW_MS, 0],
  ])("are %s the lock", async (_title, durationMs, expectedCount) => {
    server.clock.advanceTime(durationMs);

    await purgeExpiredData(server.context);

    expect(await listStoredVersions()).toHaveLength(expectedCount);
  });
});
