import { randomUUID } from "node:crypto";
import { createSessionReader } from "@inchstones/core";
import { createFamily, createGoal } from "../../test/support/api";
import { generateListPages } from "../src/services/exports/exportLists";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("the generic model", (server) => {
  let model, family, childId, posts;
  const getNumbers = (records) => records.map(({ sequenceNumber }) => sequenceNumber);

  beforeEach(async () => {
    model = server.context.store.getModel("posts");
    family = await createFamily(server);
    childId = family.child.id;
    posts = [1, 2, 3, 4].map((sequenceNumber) => ({
      id: randomUUID(),
      childId,
      sequenceNumber,
      authorId: sequenceNumber === 1 ? null : family.owner.id,
      parentId: null,
      pinned: sequenceNumber % 2 === 0,
      createdAt: new Date(sequenceNumber > 1 ? 2000 : 1000),
      editedAt: null,
      deletedAt: null,
      body: `Post ${sequenceNumber}`,
    }));
    for (const post of posts) await model.insertRecord(post);
  });

  test.each([
    [{ where: { pinned: true } }, [2, 4]],
    [{ where: { authorId: null } }, [1]],
    [{ where: { createdAt: new Date(1000) } }, [1]],
    [{ where: { pinned: undefined, editedAt: { lt: undefined } } }, [1, 2, 3, 4]],
    [{ where: { editedAt: { lt: new Date() } } }, []],
    [{ where: { sequenceNumber: { in: [1, 4] } } }, [1, 4]],
    [{ where: { sequenceNumber: { in: [] } } }, []],
    [{ where: { sequenceNumber: { gt: 1, lte: 3 } } }, [2, 3]],
    [{ where: { sequenceNumber: { gte: 2, lt: 3 } } }, [2]],
    [{ anyOf: [{ pinned: true }, { authorId: null }] }, [1, 2, 4]],
    [{ anyOf: [{ pinned: true }, {}] }, [1, 2, 3, 4]],
    [{ anyOf: [] }, []],
    [{ direction: "desc", after: { sequenceNumber: 4 }, limit: 2 }, [3, 2]],
  ])("lists by query %#", async (query, expected) => {
    const where = { ...query.where, childId };

    expect(getNumbers(await model.listRecords({ ...query, where, orderBy: ["sequenceNumber"] }))).toEqual(
      expected,
    );
  });

  test.each(["asc", "desc"])("pages through ties in %s order", async (direction) => {
    const query = { where: { childId }, orderBy: ["createdAt", "id"], direction };

    const firstPage = await model.listRecords({ ...query, limit: 2 });
    const secondPage = await model.listRecords({ ...query, after: firstPage[1] });

    expect([...firstPage, ...secondPage]).toEqual(await model.listRecords(query));
  });

  test("an insert leaves a record with the same id alone", async () => {
    expect(await model.insertRecord({ ...posts[0], body: "Other" })).toBe(false);
    expect(await model.findRecord(posts[0].id)).toEqual(posts[0]);
  });

  test("deletes up to a limit", async () => {
    expect(await model.deleteRecords({ where: { childId }, limit: 3 })).toBe(3);
    expect(await model.countRecords({ where: { childId } })).toBe(1);
  });

  test("saves a record of an unencrypted table", async () => {
    const tombstones = server.context.store.getModel("goalTombstones");
    const tombstone = { id: randomUUID(), childId, areaKey: "motor", deletedAt: new Date() };
    await tombstones.saveRecord({ ...tombstone, areaKey: "sensory" });

    await tombstones.saveRecord(tombstone);

    expect(await tombstones.lockRecord(tombstone.id)).toEqual(tombstone);
  });

  async function readExportedList(membership, list) {
    const reader = { ...createSessionReader(membership, []), membership };
    return (await generateListPages(server.context, reader, list).next()).value;
  }

  test("an exported list has its declared fields and the author's name", async () => {
    const { owner, child } = family;
    const list = {
      name: "posts",
      fields: ["body", "authorId"],
      orderBy: "createdAt",
      where: { sequenceNumber: 2 },
    };

    expect(await readExportedList(child.membership, list)).toEqual([
      { body: "Post 2", authorId: owner.id, authorName: owner.displayName },
    ]);
  });

  test("an exported list keeps to its table's scope", async () => {
    const { id } = await createGoal(family.owner, childId, { areaKey: "sensory" });
    const membership = { ...family.child.membership, role: "therapist", areaScope: ["sensory"] };

    expect(
      await readExportedList(membership, { name: "goals", fields: ["id"], orderBy: "createdAt" }),
    ).toEqual([{ id }]);
  });
});
