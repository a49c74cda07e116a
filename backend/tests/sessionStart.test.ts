import { HOUR_MS } from "@inchstones/core";
import { buildSession, createChild, logSession, signUp, syncSession } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";
import { buildEdit, buildInstant } from "./support/sessions";

const BEFORE_BIRTH = { status: "refused", error: { message: expect.stringContaining("date of birth") } };

describeWithEachStore("a session's start", (server) => {
  let owner, child;
  beforeEach(async () => {
    owner = await signUp(server);
    child = await createChild(owner, { dob: "2022-05-10" });
    // Puts the birth date in the server's cache.
    await logSession(owner, child.id, { startedAt: "2024-01-01T10:00:00Z" });
  });
  afterEach(() => jest.restoreAllMocks());

  const syncStart = (startedAt: string) => syncSession(owner, buildSession(child.id, { startedAt }));
  const changeBirthDate = (dob: string) => owner.patch(`/children/${child.id}`, { dob }).expect(200);

  test("before the child's birth is refused", async () => {
    expect(await syncStart("2017-05-10T10:00:00Z")).toMatchObject(BEFORE_BIRTH);
  });

  test("is refused by a birth date that has just been moved later", async () => {
    await changeBirthDate("2023-05-10");

    expect(await syncStart("2022-06-01T10:00:00Z")).toMatchObject(BEFORE_BIRTH);
  });

  test("is accepted by a birth date that has just been moved earlier", async () => {
    await changeBirthDate("2016-05-10");

    expect((await syncStart("2017-05-10T10:00:00Z")).status).toBe("synced");
  });

  test("is not checked again by an edit that keeps it", async () => {
    const revision = buildSession(child.id, { startedAt: buildInstant(-72 * HOUR_MS) });
    await syncSession(owner, revision);
    await changeBirthDate(buildInstant(-24 * HOUR_MS).slice(0, 10));

    expect((await syncSession(owner, buildEdit(revision, { rating: 1 }))).status).toBe("synced");
  });

  test("is checked without a read on the usual save", async () => {
    const readSyncState = jest.spyOn(server.context.store.sessionSync, "readSyncState");

    await logSession(owner, child.id);

    expect(readSyncState).not.toHaveBeenCalled();
  });
});
