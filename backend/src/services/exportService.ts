import type { CareArea, Child, Goal, Post, Session, SessionReader } from "@inchstones/core";
import type { PostRecord } from "../models/tables/posts";
import { authorize, type Caller } from "./authorization";
import { getChild } from "./childService";
import type { ServiceContext } from "./context";
import { generateEntryCsv } from "./exportCsv";
import { listGoals } from "./goalService";
import { listMembers } from "./membershipService";
import { loadPostSerializer } from "./postService";
import { loadSessionDetails, loadSessionReader, selectVisibleSessions } from "./sessionReadService";

/** An export holds one page in memory, and no database connection while it waits for a slow client. */
export const EXPORT_PAGE_SIZE = 100;

interface ExportSource {
  child: Child;
  careAreas: CareArea[];
  goals: Goal[];
  /** Newest first. */
  sessionPages: AsyncIterable<Session[]>;
}

async function* generateSessionPages(
  context: ServiceContext,
  childId: string,
  reader: SessionReader,
): AsyncGenerator<Session[]> {
  const { sessions } = context.store;
  const selection = selectVisibleSessions(childId, reader);
  let page = await sessions.listSessions(selection, { limit: EXPORT_PAGE_SIZE });
  while (page.length > 0) {
    yield await loadSessionDetails(context, reader, page);
    page = await sessions.listSessions(selection, { before: page.at(-1), limit: EXPORT_PAGE_SIZE });
  }
}

async function* generatePostPages(context: ServiceContext, childId: string): AsyncGenerator<Post[]> {
  let sequenceNumber: number | undefined = 0;
  while (sequenceNumber !== undefined) {
    const page: PostRecord[] = await context.store.posts.listPostsAfter(
      childId,
      sequenceNumber,
      EXPORT_PAGE_SIZE,
    );
    yield page.map(await loadPostSerializer(context, page));
    sequenceNumber = page.at(-1)?.sequenceNumber;
  }
}

/** Writes one JSON object with the non-empty `fields`, followed by one array for each of `pagedFields`. */
async function* generateJsonObject(
  fields: object,
  pagedFields: Record<string, AsyncIterable<object[]>>,
): AsyncGenerator<string> {
  yield JSON.stringify(fields).slice(0, -"}".length);
  for (const [name, pages] of Object.entries(pagedFields)) {
    yield `,\n${JSON.stringify(name)}:[`;
    let separator = "\n";
    for await (const page of pages) {
      if (page.length === 0) continue;
      yield separator + page.map((item) => JSON.stringify(item)).join(",\n");
      separator = ",\n";
    }
    yield "]";
  }
  yield "}\n";
}

/** Authorizes and records the export before any of it is sent. */
async function startExport(context: ServiceContext, caller: Caller, childId: string): Promise<ExportSource> {
  const { store, clock } = context;
  const membership = authorize(context, caller, childId, "read");
  const [child, careAreas, goals, reader] = await Promise.all([
    getChild(context, caller, childId),
    store.careAreas.listCareAreas(),
    listGoals(context, caller, childId),
    loadSessionReader(context, membership),
  ]);
  await store.accessEvents.insertAccessEvent({
    type: "exported",
    childId,
    actorId: caller.userId,
    occurredAt: clock.now(),
  });
  return { child, careAreas, goals, sessionPages: generateSessionPages(context, childId, reader) };
}

export async function exportJson(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const { members } = await listMembers(context, caller, childId);
  const { child, careAreas, goals, sessionPages } = await startExport(context, caller, childId);
  return generateJsonObject(
    { exportedAt: context.clock.now().toISOString(), child, members, careAreas, goals },
    { sessions: sessionPages, posts: generatePostPages(context, childId) },
  );
}

export async function exportCsv(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const { child, ...source } = await startExport(context, caller, childId);
  return generateEntryCsv({ ...source, timeZone: child.timeZone });
}
