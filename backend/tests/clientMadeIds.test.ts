import { randomUUID } from "node:crypto";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
  signUp,
  syncSession,
} from "../../test/support/api";
import { createOrg } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("client-made ids", (server) => {
  describe.each([
    {
      resource: "children",
      nameField: "firstName",
      createRecord: ({ owner }, fields) => createChild(owner, fields),
    },
    {
      resource: "goals",
      nameField: "title",
      createRecord: ({ owner, child }, fields) => createGoal(owner, child.id, fields),
    },
    { resource: "orgs", nameField: "name", createRecord: ({ owner }, fields) => createOrg(owner, fields) },
  ])("of $resource", ({ resource, nameField, createRecord }) => {
    const readRecords = async () => (await server.readTables())[resource];

    test("concurrent retries create one record", async () => {
      const family = await createFamily(server);
      const initialCount = (await readRecords()).length;
      const id = randomUUID();

      await Promise.all([1, 2, 3].map(() => createRecord(family, { id })));

      expect(await readRecords()).toHaveLength(initialCount + 1);
    });

    test("a retry saves the fields that were edited in between", async () => {
      const family = await createFamily(server);
      const { id } = await createRecord(family, { id: randomUUID() });

      const record = await createRecord(family, { id, [nameField]: "Corrected" });

      expect(record).toMatchObject({ id, [nameField]: "Corrected" });
    });

    test("another account's id gets 403 and changes nothing", async () => {
      const { id } = await createRecord(await createFamily(server), {});
      const otherFamily = await createFamily(server);
      const initialRecords = await readRecords();

      await expect(createRecord(otherFamily, { id, [nameField]: "Replaced" })).rejects.toThrow(
        "returned 403",
      );

      expect(await readRecords()).toEqual(initialRecords);
    });
  });

  test("the id of another member's goal gets 403", async () => {
    const { owner, child, goal } = await createFamily(server);
    const member = await addMember(server, owner, child.id, { access: "full" });

    await expect(createGoal(member, child.id, { id: goal.id })).rejects.toThrow("returned 403");
  });

  test("ids that are reused after a purge give no access to another child's goal", async () => {
    const { owner, child, goal } = await createFamily(server);
    await logSession(owner, child.id);
    await server.context.store.purge.deleteChild(child.id);
    await createChild(owner, { id: child.id });
    const otherOwner = await signUp(server);
    await createGoal(otherOwner, (await createChild(otherOwner)).id, { id: goal.id });

    const result = await syncSession(owner, buildSession(child.id, { entries: [buildEntry(goal.id, 50)] }));

    expect(result.status).toBe("refused");
  });
});
