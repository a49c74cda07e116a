import { SECOND_MS } from "@inchstones/core";
import { startTestServer } from "../../test/memory/server";
import { createFamily, generateEmail, signUp, signUpUnconfirmed } from "../../test/support/api";
import { sendEmailInvite } from "../../test/support/invites";
import {
  addOrgMember,
  createAssignedFamily,
  createClinic,
  createOrg,
  joinRoster,
  linkOrg,
} from "../../test/support/orgs";
import { runInTransaction } from "../src/services/context";
import { suspendUserMemberships } from "../src/services/deletion/membershipSuspension";
import { changeAddress } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("organisations", (server) => {
  describe("creating and closing", () => {
    test("the creator is an admin and receives the link code", async () => {
      const admin = await signUp(server);
      await createOrg(admin, { name: "  Clínica   Norte " });

      const { body } = await admin.get("/orgs").expect(200);

      expect(body.orgs).toMatchObject([
        { name: "Clínica Norte", role: "admin", linkCode: expect.stringMatching(/^[0-9A-Z]{8}$/) },
      ]);
    });

    test("an unconfirmed address cannot create an organisation", async () => {
      const user = await signUpUnconfirmed(server);

      const { body } = await user.post("/orgs", { name: "Clinic", timeZone: "UTC" }).expect(403);

      expect(body.error.code).toBe("email-unconfirmed");
    });

    test("a therapist does not receive the link code", async () => {
      const { therapist } = await createClinic(server);

      const { body } = await therapist.get("/orgs").expect(200);

      expect(body.orgs[0].role).toBe("therapist");
      expect(body.orgs[0]).not.toHaveProperty("linkCode");
    });

    test("renaming keeps the time zone and the link code", async () => {
      const admin = await signUp(server);
      const org = await createOrg(admin);

      await admin.patch(`/orgs/${org.id}`, { name: "Renamed" }).expect(200);

      await admin.get("/orgs").expect({ orgs: [{ ...org, name: "Renamed" }] });
    });

    test("a repeated creation does not undo a later rename", async () => {
      const admin = await signUp(server);
      const { id } = await createOrg(admin);
      await admin.patch(`/orgs/${id}`, { name: "Renamed" }).expect(200);

      expect(await createOrg(admin, { id })).toMatchObject({ name: "Renamed" });
    });

    test("closing ends the roster, the links and the access that they gave", async () => {
      const { admin, org, therapist, owner, child } = await createAssignedFamily(server);

      await admin.delete(`/orgs/${org.id}`).expect(204);

      await therapist.get(`/children/${child.id}`).expect(403);
      await therapist.get("/orgs").expect({ orgs: [] });
      await owner.get(`/children/${child.id}/org-links`).expect({ links: [] });
      await admin.get(`/orgs/${org.id}/sessions`).expect(403);
    });
  });

  describe("access", () => {
    test("only the organisation's own admins reach its routes", async () => {
      const { admin, org, therapist, owner, child } = await createAssignedFamily(server);
      const { admin: otherAdmin } = await createClinic(server);
      const requests = [
        ["patch", "", { name: "Renamed" }],
        ["delete", ""],
        ["post", "/link-code"],
        ["get", "/members"],
        ["patch", `/members/${therapist.id}`, { role: "admin" }],
        ["delete", `/members/${admin.id}`],
        ["get", "/children"],
        ["post", "/assignments", { therapistId: therapist.id, childId: child.id }],
        ["delete", `/assignments/${therapist.id}/${child.id}`],
        ["get", "/sessions"],
        ["get", "/sessions.csv"],
      ] as const;

      for (const caller of [therapist, owner, otherAdmin]) {
        for (const [method, path, body] of requests)
          await caller[method](`/orgs/${org.id}${path}`, body).expect(403);
      }
    });

    test("only the owner reaches a child's links", async () => {
      const { admin, org, therapist, child } = await createAssignedFamily(server);
      const requests = [
        ["get", ""],
        ["post", "/preview", { linkCode: org.linkCode }],
        ["post", "", { linkCode: org.linkCode, areaScope: [] }],
        ["patch", `/${org.id}`, { areaScope: [] }],
        ["delete", `/${org.id}`],
      ] as const;

      for (const caller of [therapist, admin]) {
        for (const [method, path, body] of requests)
          await caller[method](`/children/${child.id}/org-links${path}`, body).expect(403);
      }
    });

    test("an admin cannot read a linked child's record", async () => {
      const { admin, child } = await createAssignedFamily(server);

      for (const path of ["", "/goals", "/sessions", "/posts", "/members"])
        await admin.get(`/children/${child.id}${path}`).expect(403);
    });
  });

  describe("roster", () => {
    test("the last admin cannot leave", async () => {
      const { admin, org } = await createClinic(server);

      await admin.delete(`/orgs/${org.id}/members/${admin.id}`).expect(409);
    });

    test("the last admin cannot become a therapist", async () => {
      const { admin, org } = await createClinic(server);

      await admin.patch(`/orgs/${org.id}/members/${admin.id}`, { role: "therapist" }).expect(409);
    });

    test("an admin can leave after handing over", async () => {
      const { admin, org, therapist } = await createClinic(server);
      await admin.patch(`/orgs/${org.id}/members/${therapist.id}`, { role: "admin" }).expect(204);

      await admin.delete(`/orgs/${org.id}/members/${admin.id}`).expect(204);

      const { body } = await therapist.get(`/orgs/${org.id}/members`).expect(200);
      expect(body.members).toMatchObject([{ userId: therapist.id, role: "admin" }]);
    });

    test("leaving can be repeated", async () => {
      const { org, therapist } = await createClinic(server);
      await therapist.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);

      await therapist.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);
    });

    test("someone who was never on the roster cannot leave it", async () => {
      const { org } = await createClinic(server);
      const stranger = await signUp(server);

      await stranger.delete(`/orgs/${org.id}/members/${stranger.id}`).expect(403);
    });

    test("stepping down as an admin can be repeated", async () => {
      const { admin, org } = await createClinic(server);
      await addOrgMember(server, admin, org.id, { role: "admin" });
      await admin.patch(`/orgs/${org.id}/members/${admin.id}`, { role: "therapist" }).expect(204);

      await admin.patch(`/orgs/${org.id}/members/${admin.id}`, { role: "therapist" }).expect(204);
    });

    test.each(["admin", "therapist"])(
      "a removal by the %s ends the therapist's assigned access",
      async (caller) => {
        const family = await createAssignedFamily(server);
        const { org, therapist, child } = family;

        await family[caller].delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);

        await therapist.get(`/children/${child.id}`).expect(403);
      },
    );

    test("removing an admin revokes the invites that they sent", async () => {
      const { admin, org } = await createClinic(server);
      const secondAdmin = await addOrgMember(server, admin, org.id, { role: "admin" });
      await secondAdmin
        .post("/invites", { orgId: org.id, role: "admin", email: generateEmail() })
        .expect(201);

      await admin.delete(`/orgs/${org.id}/members/${secondAdmin.id}`).expect(204);

      await admin.get(`/orgs/${org.id}/invites`).expect({ invites: [] });
    });

    test("a removed member cannot use an earlier invite to a second address of theirs", async () => {
      const { admin, org, therapist } = await createClinic(server);
      const email = generateEmail();
      const { code } = await sendEmailInvite(server, admin, email, { orgId: org.id, role: "admin" });
      server.clock.advanceTime(SECOND_MS);
      await admin.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);
      await changeAddress(server, therapist, email);

      const { body } = await therapist.post("/invites/accept", { code });

      expect(body.error?.code).toBe("invite-revoked");
    });

    test("a removed member can use a later invite", async () => {
      const { admin, org, therapist } = await createClinic(server);
      await admin.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);

      await joinRoster(server, admin, org.id, therapist);

      expect((await therapist.get("/orgs")).body.orgs).toMatchObject([{ id: org.id }]);
    });

    test("suspendUserMemberships closes an organisation that is left with no admin", async () => {
      const { admin, therapist, child } = await createAssignedFamily(server);

      await runInTransaction(server.context, (transaction) => suspendUserMemberships(transaction, admin.id));

      await therapist.get("/orgs").expect({ orgs: [] });
      await therapist.get(`/children/${child.id}`).expect(403);
    });

    test("suspendUserMemberships hides a therapist's assignments and keeps the organisation", async () => {
      const { admin, org, therapist } = await createAssignedFamily(server);

      await runInTransaction(server.context, (transaction) =>
        suspendUserMemberships(transaction, therapist.id),
      );

      const { body } = await admin.get(`/orgs/${org.id}/children`).expect(200);
      expect(body.children).toMatchObject([{ therapistIds: [] }]);
    });
  });

  describe("links", () => {
    async function createUnlinkedFamily() {
      const { owner, child } = await createFamily(server);
      const admin = await signUp(server);
      return {
        owner,
        child,
        admin,
        org: await createOrg(admin),
        linksPath: `/children/${child.id}/org-links`,
      };
    }

    test("a preview names the organisation and links nothing", async () => {
      const { owner, org, linksPath } = await createUnlinkedFamily();

      await owner
        .post(`${linksPath}/preview`, { linkCode: ` ${org.linkCode.toLowerCase()} ` })
        .expect(200, { org: { id: org.id, name: org.name } });

      await owner.get(linksPath).expect({ links: [] });
    });

    test("a link without areaScope is refused", async () => {
      const { owner, org, linksPath } = await createUnlinkedFamily();

      await owner.post(linksPath, { linkCode: org.linkCode }).expect(400);
    });

    test("a link with an unknown area is refused", async () => {
      const { owner, org, linksPath } = await createUnlinkedFamily();

      await owner.post(linksPath, { linkCode: org.linkCode, areaScope: ["unknown"] }).expect(400);
    });

    test("an admin sees only a linked child's first name and owner", async () => {
      const { owner, child, admin, org } = await createUnlinkedFamily();

      await linkOrg(owner, child.id, org, ["motor"]);

      await admin.get(`/orgs/${org.id}/children`).expect({
        children: [
          { id: child.id, firstName: child.firstName, ownerName: owner.displayName, therapistIds: [] },
        ],
      });
    });

    test("a deleted child leaves the organisation's list at once", async () => {
      const { owner, child, admin, org } = await createAssignedFamily(server);

      await owner.delete(`/children/${child.id}`).expect(204);

      await admin.get(`/orgs/${org.id}/children`).expect({ children: [] });
    });

    test("after the code is replaced, only the new one links", async () => {
      const { owner, admin, org, linksPath } = await createUnlinkedFamily();

      const { body } = await admin.post(`/orgs/${org.id}/link-code`).expect(200);

      await owner.post(linksPath, { linkCode: org.linkCode, areaScope: [] }).expect(400);
      await owner.post(linksPath, { linkCode: body.org.linkCode, areaScope: [] }).expect(201);
    });

    test("a closed organisation's code matches nothing", async () => {
      const { owner, admin, org, linksPath } = await createUnlinkedFamily();

      await admin.delete(`/orgs/${org.id}`).expect(204);

      await owner.post(`${linksPath}/preview`, { linkCode: org.linkCode }).expect(400);
    });
  });
});

test("previewing and linking share one limit on wrong codes", async () => {
  const server = await startTestServer(undefined, { rateLimitScale: 1 });
  try {
    const { owner, child } = await createFamily(server);
    const org = await createOrg(owner);
    const linksPath = `/children/${child.id}/org-links`;

    for (let round = 0; round < 5; round++) {
      await owner.post(`${linksPath}/preview`, { linkCode: "AAAA-AAAA" }).expect(400);
      await owner.post(linksPath, { linkCode: "AAAA-AAAA", areaScope: [] }).expect(400);
    }

    await owner.post(`${linksPath}/preview`, { linkCode: org.linkCode }).expect(429);
  } finally {
    await server.stop();
  }
});
