import { DAY_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { addMember, createFamily } from "../../test/support/api";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("deleting and restoring a child", (server) => {
  async function createDeletedFamily() {
    const family = await createFamily(server);
    const member = await addMember(server, family.owner, family.child.id);
    await family.owner.delete(`/children/${family.child.id}`).expect(204);
    return { ...family, member };
  }

  async function readMailAbout(user, subjectPart: string) {
    return (await server.readMail(user.email)).filter(({ subject }) => subject.includes(subjectPart));
  }

  async function listDeletedChildren(user) {
    return (await user.get("/deleted-children").expect(200)).body.children;
  }

  test("a member's mail names the owner and not the child", async () => {
    const { owner, child, member } = await createDeletedFamily();

    const [mail] = await readMailAbout(member, "has closed");

    expect(mail.text).toContain(owner.displayName);
    expect(JSON.stringify(mail)).not.toContain(child.firstName);
  });

  test("a member can read who deleted the child, but not the child's name", async () => {
    const { owner, child, member } = await createDeletedFamily();

    expect(await listDeletedChildren(member)).toMatchObject([
      { id: child.id, firstName: null, ownerName: owner.displayName, cause: "child", canRestore: false },
    ]);
  });

  test("a member can read that the owner is deleting their account", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);

    await owner.delete("/account", { confirmation: "DELETE" });

    expect(await listDeletedChildren(member)).toMatchObject([{ id: child.id, cause: "account" }]);
  });

  test("a removed member is told nothing", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    await owner.delete(`/children/${child.id}/members/${member.membershipId}`).expect(204);

    await owner.delete(`/children/${child.id}`).expect(204);

    expect(await listDeletedChildren(member)).toEqual([]);
    expect(await readMailAbout(member, "has closed")).toEqual([]);
  });

  test("restoring gives a member their access back", async () => {
    const { owner, child, goal, member } = await createDeletedFamily();

    await owner.post(`/children/${child.id}/restore`).expect(200);

    await member.get(`/goals/${goal.id}`).expect(200);
    expect(await listDeletedChildren(owner)).toEqual([]);
  });

  test("a repeated restore succeeds and mails each member once", async () => {
    const { owner, child, member } = await createDeletedFamily();

    await Promise.all([1, 2].map(() => owner.post(`/children/${child.id}/restore`).expect(200)));

    expect(await readMailAbout(member, "open again")).toHaveLength(1);
  });

  test("a child whose purge is due is neither listed nor restored", async () => {
    const { owner, child } = await createDeletedFamily();

    server.clock.setTime(new Date(Date.now() + PURGE_DELAY_DAYS * DAY_MS).toISOString());

    expect(await listDeletedChildren(owner)).toEqual([]);
    await owner.post(`/children/${child.id}/restore`).expect(403);
  });
});
