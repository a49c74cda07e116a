import { Socket } from "node:net";
import { Pool } from "pg";
import type { TestServer } from "../../test/memory/server";
import { addMember, createClient, createFamily } from "../../test/support/api";
import { createPost } from "../../test/support/posts";
import { waitUntil } from "../../test/support/wait";
import { CLUSTER_EVENT_CHANNEL } from "../src/models/clusterEventModel";
import { createPostgresEventSource, PROBE_INTERVAL_MS } from "../src/realtime/postgresEventSource";
import { sendDueDigests } from "../src/services/activity/digestService";
import { createSocket, openBoard, readHandshakeStatus, useFakeIntervals } from "./support/boardClient";
import { startSecondServer } from "./support/secondServer";
import { setUpPostgresServer } from "./support/servers";

const first = setUpPostgresServer();

afterEach(() => jest.useRealTimers());

describe("two servers on one database", () => {
  let second: TestServer;
  beforeAll(async () => {
    second = await startSecondServer(first);
  });
  afterEach(() => second.clock.resetTime());
  afterAll(() => second.stop());

  test("concurrent posts to both reach every socket once, in board order", async () => {
    const { owner, child } = await createFamily(first);
    const authors = [owner, { ...owner, ...createClient(second, owner.token) }];
    const boards = [await openBoard(first, owner, child.id), await openBoard(second, owner, child.id)];
    const sequenceNumbers = Array.from({ length: 20 }, (_, index) => index + 1);

    await Promise.all(sequenceNumbers.map((number) => createPost(authors[number % 2]!, child.id)));

    for (const board of boards)
      expect((await board.waitForEvents(20)).map(({ post }) => post.sequenceNumber)).toEqual(sequenceNumbers);
  });

  test("a removal on one closes the member's socket on the other", async () => {
    const { owner, child } = await createFamily(first);
    const member = await addMember(first, owner, child.id);
    const board = await openBoard(second, member, child.id);
    await owner.delete(`/children/${child.id}/members/${member.membershipId}`);
    expect(await board.closeCode).toBe(4403);
  });

  test.each([
    ["an ordinary day", "2030-01-15"],
    ["the day that skips 01:30", "2030-03-31"],
    ["the day that repeats 01:30", "2030-10-27"],
  ])("one digest is sent on %s", async (_name, date) => {
    first.clock.setTime(`${date}T00:00:00Z`);
    const { owner, child } = await createFamily(first);
    const member = await addMember(first, owner, child.id);
    const digest = {
      type: "boardDigest",
      enabled: true,
      weekdays: [],
      time: "01:30",
      timeZone: "Europe/London",
    };
    await owner.put("/reminders", { reminders: [digest] }).expect(200);

    for (const utcTime of ["00:30", "01:00", "01:30", "02:30"]) {
      await createPost(member, child.id);
      for (const { clock } of [first, second]) clock.setTime(`${date}T${utcTime}:00Z`);
      await Promise.all([first, second].map(({ context }) => sendDueDigests(context)));
    }

    const messages = [...first.pushSender.messages, ...second.pushSender.messages];
    expect(messages.filter(({ userId }) => userId === owner.id)).toHaveLength(1);
  });
});

describe("the LISTEN connection", () => {
  test("when it drops, sockets close, and new ones receive posts as soon as they are accepted", async () => {
    const { owner, child } = await createFamily(first);
    const board = await openBoard(first, owner, child.id);

    await first.pool.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
    );

    expect(await board.closeCode).toBe(1013);
    await waitUntil(
      async () => (await readHandshakeStatus(createSocket(first, owner.token, child.id))) !== 503,
    );
    const newBoard = await openBoard(first, owner, child.id);
    await createPost(owner, child.id);
    expect(await newBoard.waitForEvents(1)).toHaveLength(1);
  });

  test("when it stops answering, it is reported as lost and replaced", async () => {
    const streams: Socket[] = [];
    function createStream() {
      streams.push(new Socket());
      return streams.at(-1);
    }
    const pool = new Pool({ connectionString: first.databaseUrl, stream: createStream });
    const states: boolean[] = [];
    useFakeIntervals();
    const unsubscribe = await createPostgresEventSource(pool, first.context.logger).subscribe({
      onEvent() {},
      onConnectionChange: (isConnected) => states.push(isConnected),
    });

    streams[0]!.pause();
    jest.advanceTimersByTime(2 * PROBE_INTERVAL_MS);
    await waitUntil(() => states.length === 3);
    await unsubscribe();

    expect(states).toEqual([true, false, true]);
  });

  test("a malformed notification is skipped", async () => {
    const { owner, child } = await createFamily(first);
    const board = await openBoard(first, owner, child.id);
    await first.pool.query("select pg_notify($1, 'not JSON')", [CLUSTER_EVENT_CHANNEL]);
    await createPost(owner, child.id);
    expect(await board.waitForEvents(1)).toHaveLength(1);
  });
});
