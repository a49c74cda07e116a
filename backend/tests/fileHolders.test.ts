import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { unzipSync } from "fflate";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  syncSession,
} from "../../test/support/api";
import { createDocument, downloadBytes, sendFile, buildPdf, uploadFile } from "../../test/support/files";
import { createNote } from "../../test/support/notes";
import { createAssignedFamily } from "../../test/support/orgs";
import { createPost } from "../../test/support/posts";
import { createPractice, listPractices } from "../../test/support/practices";
import { requireSecondFactor } from "../../test/support/secondFactor";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { exportZip } from "../src/services/exports/exportArchive";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("an attached file", (server) => {
  let owner, child, goal, therapist, grandparent, speechTherapist;
  beforeAll(async () => {
    ({ owner, child, goal } = await createFamily(server));
    therapist = await addMember(server, owner, child.id);
    grandparent = await addMember(server, owner, child.id, { role: "caregiver" });
    speechTherapist = await addMember(server, owner, child.id, { areaScope: ["communication"] });
  });

  async function readZip(user) {
    return unzipSync((await downloadBytes(user, `/children/${child.id}/export.zip`).expect(200)).body);
  }

  async function isContentStored(fileId: string) {
    return (await server.readTables()).fileChunks.some((chunk) => chunk.fileId === fileId);
  }

  function buildEdit(session, fields = {}) {
    server.clock.advanceTime(1000);
    return buildSession(child.id, { id: session.id, updatedAt: server.clock.now().toISOString(), ...fields });
  }

  describe("on a motor practice", () => {
    let fileId, practice;
    beforeAll(async () => {
      fileId = await uploadFile(therapist, child.id);
      practice = await createPractice(therapist, child.id, goal.id, {
        title: "Pencil grip",
        fileIds: [fileId],
      });
    });

    test("is listed for a grandparent", async () => {
      expect(await listPractices(grandparent, child.id)).toMatchObject([{ fileIds: [fileId] }]);
    });

    test("is in a grandparent's zip, beside the record", async () => {
      const { body } = await downloadBytes(grandparent, `/files/${fileId}`).expect(200);

      const entries = await readZip(grandparent);

      expect(body.equals(entries[`files/practice/${practice.id}/${fileId}.jpg`])).toBe(true);
      expect(JSON.parse(Buffer.from(entries["record.json"]).toString()).child.id).toBe(child.id);
    });

    test.each(["", "/preview"])("is refused to a member of another area at /files/:id%s", async (path) => {
      await speechTherapist.get(`/files/${fileId}${path}`).expect(403);
    });

    test("is not in the zip of a member of another area", async () => {
      expect(Object.keys(await readZip(speechTherapist))).toEqual(["record.json"]);
    });

    test("cannot be put on a second record, even by its uploader", async () => {
      const post = { id: randomUUID(), body: "Look", fileIds: [fileId] };

      await therapist.post(`/children/${child.id}/posts`, post).expect(403);
    });
  });

  test("cannot be attached by anyone but its uploader", async () => {
    const fileIds = [await uploadFile(therapist, child.id)];

    await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Look", fileIds }).expect(403);
  });

  test("cannot be attached to another child's record", async () => {
    const fileIds = [await uploadFile(owner, (await createChild(owner)).id)];

    expect(await syncSession(owner, buildSession(child.id, { fileIds }))).toMatchObject({
      status: "refused",
    });
  });

  test("cannot be added to someone else's record", async () => {
    const { id } = await createPost(owner, child.id);

    await sendFile(therapist, child.id, buildPdf(), { holderType: "post", holderId: id }).expect(403);
  });

  test("is refused once its record is full", async () => {
    const holder = { holderType: "post", holderId: (await createPost(owner, child.id)).id };
    for (let index = 0; index < LIMITS.filesPerRecord; index++)
      await sendFile(owner, child.id, buildPdf(), holder).expect(201);

    await sendFile(owner, child.id, buildPdf(), holder).expect(409);
  });

  test("follows a change of its note's audience", async () => {
    const fileId = await uploadFile(owner, child.id);
    const note = await createNote(owner, child.id, { fileIds: [fileId] });
    await grandparent.get(`/files/${fileId}`).expect(200);

    await owner.patch(`/notes/${note.id}`, { audience: "parents" }).expect(200);

    await grandparent.get(`/files/${fileId}`).expect(403);
  });

  test("follows its practice's goal to another area", async () => {
    const { id: goalId } = await createGoal(owner, child.id, { areaKey: "communication" });
    const fileId = await uploadFile(owner, child.id);
    await createPractice(owner, child.id, goalId, { fileIds: [fileId] });
    await speechTherapist.get(`/files/${fileId}`).expect(200);

    await owner.patch(`/goals/${goalId}`, { areaKey: "motor" }).expect(200);

    await speechTherapist.get(`/files/${fileId}`).expect(403);
  });

  test("is hidden while its child is deleted, and returns with the child", async () => {
    const { id: childId } = await createChild(owner);
    const { fileIds } = await createDocument(owner, childId);
    await owner.delete(`/children/${childId}`).expect(204);
    await owner.get(`/files/${fileIds[0]}`).expect(403);

    await readSuccessBody(owner.post(`/children/${childId}/restore`));

    await owner.get(`/files/${fileIds[0]}`).expect(200);
  });

  test("of a new document is for the parents only", async () => {
    const { fileIds } = await createDocument(owner, child.id);

    await therapist.get(`/files/${fileIds[0]}`).expect(403);
  });

  test("of a document is not shared more widely by a delayed creation", async () => {
    const { id, title, fileIds } = await createDocument(owner, child.id);

    await owner
      .post(`/children/${child.id}/documents`, { id, title, fileIds, audience: "circle" })
      .expect(201);

    await therapist.get(`/files/${fileIds[0]}`).expect(403);
  });

  test("stops in the middle of a zip when the reader is removed", async () => {
    const family = await createFamily(server);
    const childId = family.child.id;
    const member = await addMember(server, family.owner, childId);
    const bytes = buildPdf("padding ".repeat(50_000));
    await createPost(family.owner, childId, "Plan", {
      fileIds: [await uploadFile(family.owner, childId, { bytes })],
    });
    const chunks = await exportZip(
      server.context,
      await authenticateToken(server.context, member.token),
      childId,
    );
    let chunk = Buffer.of();
    while (!chunk.includes("%PDF")) chunk = Buffer.from((await chunks.next()).value);

    await family.owner.delete(`/children/${childId}/members/${member.membershipId}`).expect(204);

    await expect(chunks.next()).rejects.toMatchObject({ code: "forbidden" });
  });

  test("replaces the child's earlier photo", async () => {
    const holder = { holderType: "child", holderId: child.id };
    const earlierId = await uploadFile(owner, child.id, holder);

    const photoId = await uploadFile(owner, child.id, holder);

    expect((await speechTherapist.get(`/children/${child.id}`)).body.child.photoId).toBe(photoId);
    expect(await isContentStored(earlierId)).toBe(false);
  });

  describe.each([
    ["post", (fileIds) => createPost(owner, child.id, "Look", { fileIds }), { body: "Edited" }],
    ["note", (fileIds) => createNote(owner, child.id, { fileIds }), { body: "Edited" }],
    ["practice", (fileIds) => createPractice(owner, child.id, goal.id, { fileIds }), { title: "Edited" }],
    ["document", (fileIds) => createDocument(owner, child.id, { fileIds }), { title: "Edited" }],
  ])("on a %s", (type, createRecord, edit) => {
    let fileId, path;
    beforeEach(async () => {
      fileId = await uploadFile(owner, child.id);
      path = `/${type}s/${(await createRecord([fileId])).id}`;
    });

    test("stays through an edit without fileIds", async () => {
      expect((await owner.patch(path, edit).expect(200)).body[type].fileIds).toEqual([fileId]);
    });

    test("is erased by an edit that leaves it out", async () => {
      await owner.patch(path, { fileIds: [await uploadFile(owner, child.id)] }).expect(200);

      expect(await isContentStored(fileId)).toBe(false);
    });

    test("is erased with the record", async () => {
      await owner.delete(path).expect(204);

      expect(await isContentStored(fileId)).toBe(false);
    });
  });

  describe("on a session", () => {
    let fileId;
    beforeEach(async () => (fileId = await uploadFile(therapist, child.id)));
    const getLockedStart = () => new Date(Date.now() - 10 * DAY_MS).toISOString();

    test("is withheld with the text from a member who sees only some entries", async () => {
      const speechGoal = await createGoal(owner, child.id, { areaKey: "communication" });
      const entries = [buildEntry(goal.id, 50), buildEntry(speechGoal.id, 50)];
      const { id } = await logSession(therapist, child.id, { entries, fileIds: [fileId] });

      expect((await speechTherapist.get(`/sessions/${id}`).expect(200)).text).not.toContain(fileId);
      await speechTherapist.get(`/files/${fileId}`).expect(403);
    });

    test("is for the author alone once the session is voided", async () => {
      const { id } = await logSession(therapist, child.id, {
        startedAt: getLockedStart(),
        fileIds: [fileId],
      });

      await therapist.post(`/sessions/${id}/addenda`, { body: "Wrong child", voidSession: true }).expect(201);

      await owner.get(`/files/${fileId}`).expect(403);
      await therapist.get(`/files/${fileId}`).expect(200);
    });

    test("can arrive after the lock", async () => {
      const { id } = await logSession(therapist, child.id, { startedAt: getLockedStart() });

      const lateId = await uploadFile(therapist, child.id, { holderType: "session", holderId: id });

      expect((await owner.get(`/sessions/${id}`)).body.session.fileIds).toEqual([lateId]);
    });

    test("stays through an edit without fileIds", async () => {
      const session = await logSession(therapist, child.id, { fileIds: [fileId] });

      expect(await syncSession(therapist, buildEdit(session))).toMatchObject({
        status: "synced",
        session: { fileIds: [fileId] },
      });
    });

    test("that was added later stays through a replay", async () => {
      const revision = buildSession(child.id, { fileIds: [fileId] });
      await syncSession(therapist, revision);
      const laterId = await uploadFile(therapist, child.id, { holderType: "session", holderId: revision.id });

      expect((await syncSession(therapist, revision)).session.fileIds).toEqual([fileId, laterId]);
    });

    test("is erased by the replay of an edit whose file step failed", async () => {
      const edit = buildEdit(await logSession(therapist, child.id, { fileIds: [fileId] }), { fileIds: [] });
      jest.spyOn(server.context.store, "runTransaction").mockRejectedValueOnce(new Error("Interrupted"));
      expect((await syncSession(therapist, edit)).error.code).toBe("internal");

      await syncSession(therapist, edit);

      expect(await isContentStored(fileId)).toBe(false);
    });

    test("is erased with the session", async () => {
      const session = await logSession(therapist, child.id, { fileIds: [fileId] });

      await syncSession(therapist, buildEdit(session, { deleted: true }));

      expect(await isContentStored(fileId)).toBe(false);
    });
  });

  describe("on a session that is moved", () => {
    let fileId, source;
    beforeEach(async () => {
      fileId = await uploadFile(owner, child.id);
      source = await logSession(owner, child.id, { fileIds: [fileId] });
    });

    function moveSession({ id, childId }) {
      return syncSession(owner, buildEdit(source, { deleted: true, movedTo: { id, childId } }));
    }

    test("goes to the other child's session", async () => {
      const target = await logSession(owner, (await createChild(owner)).id);

      await moveSession(target);

      expect((await owner.get(`/sessions/${target.id}`)).body.session.fileIds).toEqual([fileId]);
      await owner.get(`/files/${fileId}`).expect(200);
    });

    test("survives a replay of the other session", async () => {
      const target = buildSession((await createChild(owner)).id, { fileIds: [] });
      await syncSession(owner, target);
      await moveSession(target);

      await syncSession(owner, target);

      await owner.get(`/files/${fileId}`).expect(200);
    });

    test("stays, with its session, if an organisation withholds the other child from its author", async () => {
      const { therapist: author, child: withheldChild, admin, org } = await createAssignedFamily(server);
      const { id: childId } = await createChild(author);
      const session = await logSession(author, childId, { fileIds: [await uploadFile(author, childId)] });
      const movedTo = await logSession(author, withheldChild.id);
      await requireSecondFactor(admin, org.id, server.clock.now());

      const result = await syncSession(author, buildEdit(session, { childId, deleted: true, movedTo }));

      expect(result).toMatchObject({ status: "refused", error: { code: "second-factor-required" } });
    });

    test("is no longer for the first child's circle", async () => {
      await moveSession(await logSession(owner, (await createChild(owner)).id));

      await therapist.get(`/files/${fileId}`).expect(403);
    });

    test("stays, with its session, if the other session is someone else's", async () => {
      const result = await moveSession(await logSession(therapist, child.id));

      expect(result.status).toBe("refused");
      expect((await owner.get(`/sessions/${source.id}`)).body.session.fileIds).toEqual([fileId]);
    });

    test("stays, with its session, if its author has been removed from the other circle", async () => {
      const family = await createFamily(server);
      const author = await addMember(server, family.owner, family.child.id);
      const { id: childId } = await createChild(author);
      const photoId = await uploadFile(author, childId);
      const session = await logSession(author, childId, { fileIds: [photoId] });
      const movedTo = await logSession(author, family.child.id);
      await family.owner.delete(`/children/${family.child.id}/members/${author.membershipId}`).expect(204);

      const result = await syncSession(author, buildEdit(session, { childId, deleted: true, movedTo }));

      expect(result.status).toBe("refused");
      await author.get(`/files/${photoId}`).expect(200);
    });
  });

  describe("after the purge", () => {
    async function runPurge() {
      server.clock.advanceTime((PURGE_DELAY_DAYS + 1) * DAY_MS);
      await purgeExpiredData(server.context);
    }

    test("of its post's author is gone with the text", async () => {
      const fileId = await uploadFile(grandparent, child.id);
      await createPost(grandparent, child.id, "Look", { fileIds: [fileId] });
      await requestDeletion(grandparent);

      await runPurge();

      expect(await isContentStored(fileId)).toBe(false);
    });

    test("of its session's author stays with the text", async () => {
      const author = await addMember(server, owner, child.id);
      const fileId = await uploadFile(author, child.id);
      await logSession(author, child.id, { fileIds: [fileId] });
      await requestDeletion(author);

      await runPurge();

      await owner.get(`/files/${fileId}`).expect(200);
    });

    test("of its child is gone", async () => {
      const { fileIds } = await createDocument(owner, child.id);
      await owner.delete(`/children/${child.id}`).expect(204);

      await runPurge();

      expect(await isContentStored(fileIds[0])).toBe(false);
    });
  });
});
