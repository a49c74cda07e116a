import { addMember, createFamily, readSuccessBody } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("About me", (server) => {
  test("edits of different fields merge, and a viewer of one area reads them", async () => {
    const { owner, child } = await createFamily(server);
    const coparent = await addMember(server, owner, child.id, { role: "parent", access: "full" });
    const viewer = await addMember(server, owner, child.id, { access: "viewer", areaScope: ["sensory"] });
    const path = `/children/${child.id}/about-me`;

    await owner.patch(path, { allergies: "Peanuts", expected: { allergies: "" } }).expect(200);
    await coparent.patch(path, { loves: "Trains", expected: { loves: "" } }).expect(200);

    const { aboutMe } = await readSuccessBody(viewer.get(`/children/${child.id}/home`));
    expect(aboutMe).toMatchObject({ allergies: "Peanuts", loves: "Trains" });
  });

  test.each([
    { role: "therapist", access: "full" },
    { role: "parent", access: "full", areaScope: ["motor"] },
  ])("the member %j cannot edit it", async (grant) => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id, grant);
    await member.patch(`/children/${child.id}/about-me`, { loves: "Trains" }).expect(403);
  });
});
