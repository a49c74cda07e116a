import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from "@inchstones/core";
import { chunk } from "es-toolkit";
import { buildSession, createFamily, generateEmail, signUp, signUpUnconfirmed } from "../../test/support/api";
import { createAssignedFamily, createOrg } from "../../test/support/orgs";
import { FORMER_MEMBER_NAME } from "../src/models/sessionRows";
import { hashToken } from "../src/security/secrets";
import { hashEmail } from "../src/services/accounts/emailCodeService";
import { PURGE_BATCH_SIZE, purgeExpiredData } from "../src/services/deletion/purgeService";
import { enqueueMail } from "../src/services/mailService";
import { postEmailLink, requestDeletion, signInByEmailLink } from "./support/accounts";
import { createFullRecord } from "./support/fullRecord";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";
import { listEmptyTables } from "./support/tableChanges";

describeWithEachStore("purge", (server) => {
  async function purgeAfter(durationMs: number) {
    server.clock.advanceTime(durationMs);
    await purgeExpiredData(server.context);
  }

  /** The decrypted rows, of any table, whose JSON holds one of `searchTerms`. */
  async function searchTables(searchTerms: string[]) {
    return Object.entries(await server.readTables())
      .flatMap(([tableName, rows]) => rows.map((row) => `${tableName} ${JSON.stringify(row)}`))
      .filter((line) => searchTerms.some((term) => line.includes(term)))
      .sort();
  }

  function listUserTerms({ id, email, displayName }) {
    return [id, email, displayName, JSON.stringify(hashEmail(server.context, email))];
  }

  function listChildTerms({ child, goal, session, post, reply, inviteeEmail }) {
    const ids = [child, goal, session, post, reply].map(({ id }) => id);
    return [...ids, child.firstName, goal.title, session.whatHappened, post.body, inviteeEmail];
  }

  test("the fixture fills every table", async () => {
    await createFullRecord(server);

    expect(await listEmptyTables(server)).toEqual([]);
  });

  test("a deleted goal's tombstone is erased after 30 days", async () => {
    const { owner, goal } = await createFamily(server);
    await owner.delete(`/goals/${goal.id}`).expect(204);
    await purgeAfter(29 * DAY_MS);
    expect(await searchTables([goal.id])).toHaveLength(1);

    await purgeAfter(2 * DAY_MS);

    expect(await searchTables([goal.id])).toEqual([]);
  });

  describe("of an owner", () => {
    test("nothing is erased before 14 days", async () => {
      const record = await createFullRecord(server);
      await requestDeletion(record.owner);
      const expectedRows = await searchTables([record.owner.id, record.child.id]);

      await purgeAfter(14 * DAY_MS - HOUR_MS);

      expect(await searchTables([record.owner.id, record.child.id])).toEqual(expectedRows);
    });

    test("no table holds anything of the person or their child after 14 days", async () => {
      const record = await createFullRecord(server);
      const searchTerms = [...listUserTerms(record.owner), ...listChildTerms(record)];
      await requestDeletion(record.owner);
      expect((await searchTables(searchTerms)).length).toBeGreaterThan(15);

      await purgeAfter(14 * DAY_MS);

      expect(await searchTables(searchTerms)).toEqual([]);
    });

    test("a code, mail and invite sent just before the purge are erased too", async () => {
      const { owner, child } = await createFamily(server);
      const user = await signUp(server, { displayName: "Last-minute recipient" });
      await requestDeletion(user);
      server.clock.advanceTime(14 * DAY_MS);
      const { email } = user;
      await postEmailLink(server, { email }).expect(202);
      await owner
        .post("/invites", { childId: child.id, email, role: "parent", access: "full", areaScope: [] })
        .expect(201);

      await purgeExpiredData(server.context);

      expect(await searchTables(listUserTerms(user))).toEqual([]);
    });

    test("another family's records are unchanged", async () => {
      const { owner } = await createFullRecord(server);
      await requestDeletion(owner);
      server.clock.advanceTime(14 * DAY_MS);
      const other = await createFullRecord(server);
      const searchTerms = [other.marker, ...listUserTerms(other.owner), ...listChildTerms(other)];
      const expectedRows = await searchTables(searchTerms);

      await purgeExpiredData(server.context);

      expect(await searchTables(searchTerms)).toEqual(expectedRows);
    });

    test("a cancelled request erases nothing", async () => {
      const { owner, child } = await createFamily(server);
      await requestDeletion(owner);
      const restoredOwner = await signInByEmailLink(server, owner.email, { cancelDeletion: true });

      await purgeAfter(14 * DAY_MS);

      await restoredOwner.get(`/children/${child.id}`).expect(200);
    });
  });

  describe("of a deleted child", () => {
    let record;

    beforeAll(async () => {
      record = await createFullRecord(server);
      await record.owner.delete(`/children/${record.child.id}`).expect(204);
      await purgeAfter(14 * DAY_MS);
    });

    test("no table holds anything of the child", async () => {
      expect(await searchTables(listChildTerms(record))).toEqual([]);
    });

    test("the owner's account stays", async () => {
      await record.owner.get("/account").expect(200);
    });

    test("the organisation keeps only therapist, date, duration and location", async () => {
      const { retainedDeliveries } = await server.readTables();

      expect(retainedDeliveries.filter((row) => row.orgId === record.org.id)).toEqual([
        {
          id: expect.any(String),
          orgId: record.org.id,
          therapistId: record.therapist.id,
          therapistKey: null,
          groupId: null,
          startedAt: new Date(record.session.startedAt),
          durationMin: record.session.durationMin,
          locationType: record.session.locationType,
        },
      ]);
    });
  });

  describe("of a therapist", () => {
    let record;

    beforeAll(async () => {
      record = await createFullRecord(server);
      await requestDeletion(record.therapist);
      await purgeAfter(14 * DAY_MS);
    });

    test("no table holds the person or the text of their post", async () => {
      expect(await searchTables([...listUserTerms(record.therapist), record.post.body])).toEqual([]);
    });

    test("their session stays whole, by a former member", async () => {
      const { whatHappened, nextSteps, entries } = record.session;

      const { body } = await record.owner.get(`/sessions/${record.session.id}`).expect(200);

      expect(body.session).toMatchObject({
        authorName: FORMER_MEMBER_NAME,
        whatHappened,
        nextSteps,
        entries,
      });
    });

    test("their post is blank and the reply stays", async () => {
      const { body } = await record.owner.get(`/children/${record.child.id}/posts`).expect(200);

      expect(body.posts.map((post) => post.body).sort()).toEqual(["", record.reply.body]);
    });
  });

  test("a post that its author chose to keep stays pinned, by a former member", async () => {
    const { owner, therapist, child, post } = await createFullRecord(server);
    await owner.patch(`/posts/${post.id}`, { pinned: true }).expect(200);
    await requestDeletion(therapist, { keepPosts: true });

    await purgeAfter(14 * DAY_MS);

    expect((await owner.get(`/children/${child.id}/posts`)).body.posts).toContainEqual(
      expect.objectContaining({
        body: post.body,
        pinned: true,
        authorId: null,
        authorName: FORMER_MEMBER_NAME,
      }),
    );
    expect(await searchTables(listUserTerms(therapist))).toEqual([]);
  });

  test("a one-person organisation goes with its admin", async () => {
    const admin = await signUp(server);
    const org = await createOrg(admin);
    await requestDeletion(admin);

    await purgeAfter(14 * DAY_MS);

    expect(await searchTables([org.id])).toEqual([]);
  });

  describe("of expired rows", () => {
    async function expectRetention(searchTerm: string, retentionMs: number) {
      await purgeAfter(retentionMs - MINUTE_MS);
      expect(await searchTables([searchTerm])).toHaveLength(1);
      await purgeAfter(MINUTE_MS);
      expect(await searchTables([searchTerm])).toEqual([]);
    }

    test("a code goes after 10 minutes", async () => {
      const email = generateEmail();
      await postEmailLink(server, { email });

      await expectRetention(JSON.stringify(hashEmail(server.context, email)), 10 * MINUTE_MS);
    });

    test("an unsent mail goes after 5 days", async () => {
      const email = generateEmail();
      await postEmailLink(server, { email });

      await expectRetention(email, 5 * DAY_MS);
    });

    test("an invite goes 7 days after it expired", async () => {
      const { owner, child } = await createFamily(server);
      const { body } = await owner.post("/invites", {
        childId: child.id,
        role: "parent",
        access: "full",
        areaScope: [],
      });

      await expectRetention(body.invite.id, 14 * DAY_MS);
    });

    test("a token goes after 30 idle days", async () => {
      const { token } = await signUpUnconfirmed(server);

      await expectRetention(JSON.stringify(hashToken(token)), 30 * DAY_MS);
    });
  });
});

describe("purge on two servers at once", () => {
  const server = setUpPostgresServer();

  test("a delivery is retained once", async () => {
    await requestDeletion((await createFullRecord(server)).owner);
    server.clock.advanceTime(14 * DAY_MS);

    await Promise.all([purgeExpiredData(server.context), purgeExpiredData(server.context)]);

    expect((await server.readTables()).retainedDeliveries).toHaveLength(1);
  });
});

describe("purge with a fault in the database", () => {
  const server = setUpPostgresServer();

  test("a damaged mail row does not stop it", async () => {
    const user = await signUp(server);
    await requestDeletion(user);
    server.clock.advanceTime(14 * DAY_MS);
    await enqueueMail(server.context, { to: generateEmail(), subject: "Subject", text: "Text" });
    await server.pool.query("update outgoing_mail set ciphertext = ciphertext || '\\x00'::bytea");

    await purgeExpiredData(server.context);

    expect(await server.context.store.users.findUser(user.id)).toBeUndefined();
  });

  test("an interrupted purge keeps its progress, and the next run retains each delivery once", async () => {
    const { owner, therapist, child } = await createAssignedFamily(server);
    const revisions = Array.from({ length: PURGE_BATCH_SIZE + 1 }, () => buildSession(child.id));
    for (const sessions of chunk(revisions, LIMITS.sessionsPerBatch))
      await therapist.post("/sessions/sync", { sessions }).expect(200);
    await requestDeletion(owner);
    server.clock.advanceTime(14 * DAY_MS);
    await server.pool.query(`
      create table purge_blocker (child_id uuid references children);
      insert into purge_blocker values ('${child.id}')`);

    await purgeExpiredData(server.context);
    expect(await server.readTables()).toMatchObject({ sessions: [], children: [{ id: child.id }] });
    await server.pool.query("drop table purge_blocker");
    await purgeExpiredData(server.context);

    expect((await server.readTables()).retainedDeliveries).toHaveLength(revisions.length);
    expect(await server.context.store.users.findUser(owner.id)).toBeUndefined();
  });
});
