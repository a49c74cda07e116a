import { randomUUID } from "node:crypto";
import { DAY_MS, normalizeCode } from "@inchstones/core";
import { addMember, createChild, createFamily, generateEmail, signUp } from "../../test/support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../../test/support/invites";
import { createClinic } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("creating and revoking invites", (server) => {
  test("an emailed code is not returned to the inviter", async () => {
    const { owner, child } = await createFamily(server);

    const { body } = await owner
      .post("/invites", buildInvite(child.id, { email: generateEmail() }))
      .expect(201);

    expect(body.invite).not.toHaveProperty("code");
  });

  test("the pending list omits codes", async () => {
    const { owner, child } = await createFamily(server);
    const { code, ...invite } = await createQrInvite(owner, child.id);

    const { body } = await owner.get(`/children/${child.id}/invites`).expect(200);

    expect(body.invites).toEqual([invite]);
  });

  test("a code is stored only as a hash", async () => {
    const { owner, child } = await createFamily(server);

    const { code } = await createQrInvite(owner, child.id);

    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    expect(JSON.stringify(await server.readTables())).not.toContain(code);
  });

  test("the mail links to the invite page, with the code in the URL fragment", async () => {
    const { owner, child } = await createFamily(server);

    const { code, email } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));

    const [mail] = await server.readMail(email);
    expect(mail.text).toContain(`https://inchstones.example/open/invite#${normalizeCode(code)}\n`);
  });

  test("the mail does not name the child", async () => {
    const { owner, child } = await createFamily(server);

    const { email } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));

    expect(JSON.stringify(await server.readMail(email))).not.toContain(child.firstName);
  });

  test.each([
    "ABCD-2345",
    "Sam\nABCD-2345\nLee",
    "Sam\u2028ABCD-2345\u2029Lee",
    "Sam\r\nBcc: other@example.com",
  ])("the inviter name %j adds no code line or header", async (displayName) => {
    const owner = await signUp(server, { displayName });
    const child = await createChild(owner);

    const { email } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));

    const [mail] = await server.readMail(email);
    expect(mail.subject).toBe("You have an invite to Inchstones");
    expect(mail.text).not.toMatch(/^(ABCD-2345|Bcc:)/m);
  });

  test("inviting a member is refused, whatever the case and spacing of the address", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);

    const { body } = await owner
      .post("/invites", buildInvite(child.id, { email: ` ${member.email.toUpperCase()} ` }))
      .expect(409);

    expect(body.error.message).toContain("already in circle");
  });

  test.each([
    ["role", { role: "owner" }],
    ["role", { role: "admin" }],
    ["access", { access: undefined }],
    ["areaScope", { areaScope: undefined }],
    ["areaScope", { areaScope: ["other"] }],
    ["email", { email: "" }],
    ["childId", { childId: undefined }],
    ["childId", { orgId: "00000000-0000-4000-8000-000000000000" }],
  ])("the error names %s for the input %o", async (field, overrides) => {
    const { owner, child } = await createFamily(server);

    const { body } = await owner.post("/invites", buildInvite(child.id, overrides)).expect(400);

    expect(body.error.details).toEqual([
      { field, message: body.error.message, key: expect.any(String), params: expect.any(Object) },
    ]);
  });

  test("a revoked invite leaves the pending list", async () => {
    const { owner, child } = await createFamily(server);
    const invite = await createQrInvite(owner, child.id);

    await owner.delete(`/invites/${invite.id}`).expect(204);

    await owner.get(`/children/${child.id}/invites`).expect(200, { invites: [] });
  });

  test("revoking an accepted invite tells the owner that it is too late", async () => {
    const { owner, child } = await createFamily(server);
    const { id, code } = await createQrInvite(owner, child.id);
    await (await signUp(server)).post("/invites/accept", { code }).expect(200);

    const { body } = await owner.delete(`/invites/${id}`).expect(410);

    expect(body.error.message).toContain("already accepted");
  });

  test("inviting a member of the roster is refused", async () => {
    const { admin, org, therapist } = await createClinic(server);

    const { body } = await admin
      .post("/invites", { orgId: org.id, role: "therapist", email: therapist.email })
      .expect(409);

    expect(body.error.code).toBe("already-member");
  });

  test("the mail of an invite that is withdrawn before it goes out is dropped", async () => {
    const { owner, child } = await createFamily(server);
    const { invite } = (await owner.post("/invites", buildInvite(child.id, { email: generateEmail() }))).body;

    await owner.delete(`/invites/${invite.id}`).expect(204);

    expect(await server.readMail(invite.email)).toEqual([]);
  });

  test("a pending invite shows that the mail server rejected its address", async () => {
    const { owner, child } = await createFamily(server);
    const email = generateEmail();
    await owner.post("/invites", buildInvite(child.id, { email })).expect(201);

    const sendMail = jest.spyOn(server.context.mailer, "sendMail").mockResolvedValue("rejected");
    await server.readMail(email);
    sendMail.mockRestore();

    expect((await owner.get(`/children/${child.id}/invites`)).body.invites).toMatchObject([
      { email, undeliverable: true },
    ]);
  });

  describe("with a client-made id", () => {
    let owner, child, input;

    beforeEach(async () => {
      ({ owner, child } = await createFamily(server));
      input = buildInvite(child.id, { id: randomUUID() });
    });

    async function listPendingInvites() {
      return (await owner.get(`/children/${child.id}/invites`)).body.invites;
    }

    test("a retry returns the same invite and sends no second mail", async () => {
      const invite = await sendEmailInvite(server, owner, generateEmail(), input);

      expect(await sendEmailInvite(server, owner, invite.email, input)).toEqual(invite);
      expect(await server.readMail(invite.email)).toHaveLength(1);
    });

    test("a retry succeeds after the invite was accepted", async () => {
      const invitee = await signUp(server);
      const { code } = await sendEmailInvite(server, owner, invitee.email, input);
      await invitee.post("/invites/accept", { code }).expect(200);

      await owner.post("/invites", { ...input, email: invitee.email }).expect(201);
    });

    test("a retry with a corrected address replaces the first try", async () => {
      const wrongRecipient = await signUp(server);
      const { code } = await sendEmailInvite(server, owner, wrongRecipient.email, input);

      const { email } = await sendEmailInvite(server, owner, generateEmail(), input);

      expect(await listPendingInvites()).toMatchObject([{ email }]);
      await wrongRecipient.post("/invites/accept", { code }).expect(400);
    });

    test("a retried QR invite is one invite, whose latest code works", async () => {
      await createQrInvite(owner, child.id, input);

      const { code } = await createQrInvite(owner, child.id, input);

      expect(await listPendingInvites()).toHaveLength(1);
      await (await signUp(server)).post("/invites/accept", { code }).expect(200);
    });

    test("a first attempt that arrives late does not widen a corrected invite", async () => {
      const email = generateEmail();
      await owner.post("/invites", { ...input, email, access: "viewer", attempt: 2 }).expect(201);

      await owner.post("/invites", { ...input, email, access: "full", attempt: 1 }).expect(201);

      expect(await listPendingInvites()).toMatchObject([{ access: "viewer" }]);
    });

    test("a first attempt that arrives late leaves the QR code on screen valid", async () => {
      const { code } = await createQrInvite(owner, child.id, { ...input, attempt: 2 });

      await createQrInvite(owner, child.id, { ...input, attempt: 1 });

      await (await signUp(server)).post("/invites/accept", { code }).expect(200);
    });

    test("another family's id gets 403 and changes nothing", async () => {
      const { code, ...invite } = await createQrInvite(owner, child.id, input);
      const other = await createFamily(server);

      await other.owner.post("/invites", { ...input, childId: other.child.id }).expect(403);

      expect(await listPendingInvites()).toEqual([invite]);
    });
  });

  describe("with 50 pending invites", () => {
    let owner, child;

    beforeAll(async () => {
      ({ owner, child } = await createFamily(server));
      for (let index = 0; index < 50; index++) await createQrInvite(owner, child.id);
    });

    test("another invite is refused", async () => {
      const { body } = await owner.post("/invites", buildInvite(child.id)).expect(409);

      expect(body.error.code).toBe("invite-limit");
    });

    test("the owner's other child has its own limit", async () => {
      const sibling = await createChild(owner);

      await owner.post("/invites", buildInvite(sibling.id)).expect(201);
    });

    test("expired invites do not count", async () => {
      server.clock.advanceTime(7 * DAY_MS);

      await owner.post("/invites", buildInvite(child.id)).expect(201);
    });
  });
});
