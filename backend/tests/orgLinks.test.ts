import { DAY_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { addMember, logSession, readSuccessBody } from "../../test/support/api";
import {
  assignThroughNewClinic,
  createAssignedFamily,
  findMembership,
  linkOrg,
} from "../../test/support/orgs";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("organisation links", (server) => {
  async function createLinkedFamily() {
    const family = await createAssignedFamily(server, { areaScope: ["communication"] });
    const linksPath = `/children/${family.child.id}/org-links`;
    return { ...family, linksPath, linkPath: `${linksPath}/${family.org.id}` };
  }

  describe("linking again", () => {
    test("the preview holds the current areas", async () => {
      const { owner, org, linksPath } = await createLinkedFamily();

      const { body } = await owner.post(`${linksPath}/preview`, { linkCode: org.linkCode }).expect(200);

      expect(body.link.areaScope).toEqual(["communication"]);
    });

    test("with other areas is refused, and the therapist keeps theirs", async () => {
      const { owner, org, therapist, child, linksPath } = await createLinkedFamily();

      await owner.post(linksPath, { linkCode: org.linkCode, areaScope: ["behavioural"] }).expect(409);

      expect((await findMembership(therapist, child.id)).areaScope).toEqual(["communication"]);
    });
  });

  describe("the preview of a change", () => {
    test.each([[["behavioural"]], [[]], [null]])("to %j names the therapist's areas", async (areaScope) => {
      const { owner, therapist, linkPath } = await createLinkedFamily();

      await owner.post(`${linkPath}/preview`, { areaScope }).expect({
        changes: [
          {
            userId: therapist.id,
            displayName: "Test Therapist",
            before: ["communication"],
            after: areaScope,
          },
        ],
      });
    });

    test("omits a therapist who keeps the same areas through another organisation", async () => {
      const family = await createLinkedFamily();
      await assignThroughNewClinic(server, family, ["communication"]);

      await family.owner.post(`${family.linkPath}/preview`, { areaScope: null }).expect({ changes: [] });
    });
  });

  describe("the record after an unlink", () => {
    /** The child and the owner are renamed, and the circle is handed over, after the unlink. */
    async function createUnlinkedFamily() {
      const family = await createLinkedFamily();
      const { owner, admin, org, therapist, child, linkPath } = family;
      const month = (await logSession(therapist, child.id)).startedAt.slice(0, 7);
      await owner.delete(linkPath).expect(204);
      await owner.patch(`/children/${child.id}`, { firstName: "Wren" }).expect(200);
      await owner.patch("/account", { displayName: "Renamed Parent" }).expect(200);
      const newOwner = await addMember(server, owner, child.id, { role: "parent", displayName: "Pat" });
      await owner.post(`/children/${child.id}/owner`, { membershipId: newOwner.membershipId }).expect(204);
      const readDelivery = async () =>
        (await readSuccessBody(admin.get(`/orgs/${org.id}/sessions?month=${month}`))).sessions[0];
      return { ...family, newOwner, readDelivery };
    }

    test("keeps the names that it had", async () => {
      const { readDelivery } = await createUnlinkedFamily();

      expect(await readDelivery()).toMatchObject({ childFirstName: "Robin", ownerName: "Test Parent" });
    });

    test("keeps them when the unlink is repeated", async () => {
      const { newOwner, linkPath, readDelivery } = await createUnlinkedFamily();

      await newOwner.delete(linkPath).expect(204);

      expect(await readDelivery()).toMatchObject({ childFirstName: "Robin", ownerName: "Test Parent" });
    });

    test("has the current names once the child is linked again", async () => {
      const { newOwner, child, org, readDelivery } = await createUnlinkedFamily();

      await linkOrg(newOwner, child.id, org);

      expect(await readDelivery()).toMatchObject({ childFirstName: "Wren", ownerName: "Pat" });
    });

    test("loses both names when the child is deleted", async () => {
      const { newOwner, child, readDelivery } = await createUnlinkedFamily();

      await newOwner.delete(`/children/${child.id}`).expect(204);

      expect(await readDelivery()).toMatchObject({ childFirstName: "Deleted record", ownerName: null });
    });

    test("loses the owner's name when their account is purged", async () => {
      const { owner, readDelivery } = await createUnlinkedFamily();
      await requestDeletion(owner);

      server.clock.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
      await purgeExpiredData(server.context);

      expect(await readDelivery()).toMatchObject({ childFirstName: "Robin", ownerName: "Former member" });
    });
  });
});
