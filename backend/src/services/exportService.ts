import {
  isSameAreaScope,
  type CareArea,
  type Child,
  type Goal,
  type Post,
  type Session,
  type SessionReader,
} from "@inchstones/core";
import type { PostRecord } from "../models/tables/posts";
import { authorize, createForbiddenError, type Caller } from "./authorization";
import { getChild } from "./childService";
import type { ServiceContext } from "./context";
import { guardDownload } from "./downloadGuard";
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

/** Aborts the export when the caller's membership ends or their areas change. */
function guardExport(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  chunks: AsyncIterable<string>,
): AsyncIterable<string> {
  const { areaScope } = authorize(context, caller, childId, "read");
  return guardDownload(context, caller, chunks, (currentCaller) => {
    const membership = authorize(context, currentCaller, childId, "read");
    if (!isSameAreaScope(membership.areaScope, areaScope)) throw createForbiddenError();
  });
}

export async function exportJson(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const { members } = await listMembers(context, caller, childId);
  const { child, careAreas, goals, sessionPages } = await startExport(context, caller, childId);
  const chunks = generateJsonObject(
    { exportedAt: context.clock.now().toISOString(), child, members, careAreas, goals },
    { sessions: sessionPages, posts: generatePostPages(context, childId) },
  );
  return guardExport(context, caller, childId, chunks);
}

export async function exportCsv(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const { child, ...source } = await startExport(context, caller, childId);
  return guardExport(context, caller, childId, generateEntryCsv({ ...source, timeZone: child.timeZone }));
}
