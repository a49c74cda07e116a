import {
  createSessionReader,
  isGoalVisible,
  isSameAreaScope,
  LIMITS,
  type Language,
  type Post,
  type Session,
  type SessionReader,
} from "@inchstones/core";
import { isSubset, omit } from "es-toolkit";
import { listAudienceKeys, type RecordReader } from "../../models/readScope";
import type { SessionPageRequest } from "../../models/sessionModel";
import type { ExportSection } from "../../models/tableDeclaration";
import { authorize, createForbiddenError, type Caller } from "../authorization";
import { loadPostSerializer } from "../board/postService";
import { getChild } from "../children/childService";
import { listMembers } from "../circle/memberListService";
import type { ServiceContext } from "../context";
import { guardDownload } from "../downloadGuard";
import { listGoals } from "../goals/goalService";
import { stringifyInLanguage } from "../placeholderText";
import { generateReviewPages } from "../reviews/reviewReadService";
import { loadSessionDetails, loadSessionReader, selectVisibleSessions } from "../sessions/sessionReadService";
import { generateSessionCsv, type ExportedImportEntry, type ExportSource } from "./exportCsv";
import { EXPORT_PAGE_SIZE, generateExportedLists, generateRecordPages } from "./exportLists";

/** Less than a list's page, because many exports can wait for their clients at once. */
const EXPORT_PAGE_BYTES = LIMITS.pageBytes / 4;

async function* generateSessionPages(
  context: ServiceContext,
  childId: string,
  reader: SessionReader,
): AsyncGenerator<Session[]> {
  const selection = selectVisibleSessions(childId, reader);
  const request = { limit: EXPORT_PAGE_SIZE, maxBytes: EXPORT_PAGE_BYTES, countsAddenda: true };
  let before: SessionPageRequest["before"];
  do {
    const { items, hasMore } = await context.store.sessions.listSessions(selection, { ...request, before });
    yield await loadSessionDetails(context, reader, items);
    before = hasMore ? items.at(-1) : undefined;
  } while (before);
}

async function* generatePostPages(context: ServiceContext, childId: string): AsyncGenerator<Post[]> {
  const pages = generateRecordPages(context.store.getModel("posts"), {
    where: { childId, deletedAt: null },
    orderBy: ["sequenceNumber"],
  });
  for await (const page of pages) yield page.map(await loadPostSerializer(context, page));
}

/** Writes one JSON object with the non-empty `fields`, followed by one array for each of `pagedFields`. */
async function* generateJsonObject(
  fields: object,
  pagedFields: Record<string, AsyncIterable<object[]>>,
  language: Language,
): AsyncGenerator<string> {
  yield stringifyInLanguage(fields, language).slice(0, -"}".length);
  for (const [name, pages] of Object.entries(pagedFields)) {
    yield `,\n${JSON.stringify(name)}:[`;
    let separator = "\n";
    for await (const page of pages) {
      if (page.length === 0) continue;
      yield separator + page.map((item) => stringifyInLanguage(item, language)).join(",\n");
      separator = ",\n";
    }
    yield "]";
  }
  yield "}\n";
}

interface StartedExport extends ExportSource {
  reader: RecordReader;
}

/** Authorizes and records the export before any of it is sent. */
async function startExport(context: ServiceContext, caller: Caller, childId: string): Promise<StartedExport> {
  const { store, clock } = context;
  const membership = authorize(context, caller, childId, "read");
  const [child, careAreas, goals] = await Promise.all([
    getChild(context, caller, childId),
    store.careAreas.listCareAreas(),
    listGoals(context, caller, childId),
  ]);
  const reader = { ...createSessionReader(membership, goals), membership };
  await store.accessEvents.insertAccessEvent({
    type: "exported",
    childId,
    actorId: caller.userId,
    occurredAt: clock.now(),
  });
  return { child, careAreas, goals, reader, sessionPages: generateSessionPages(context, childId, reader) };
}

/** Aborts the export when the caller's membership ends, their areas change, or they lose an audience or a goal. */
function guardExport(
  context: ServiceContext,
  caller: Caller,
  { child, goals, reader: { membership: initialMembership } }: StartedExport,
  chunks: AsyncIterable<string>,
): AsyncIterable<string> {
  return guardDownload(context, caller, chunks, async (currentCaller) => {
    const membership = authorize(context, currentCaller, child.id, "read");
    if (!isSameAreaScope(membership.areaScope, initialMembership.areaScope)) throw createForbiddenError();
    if (!isSubset(listAudienceKeys(membership), listAudienceKeys(initialMembership)))
      throw createForbiddenError();
    const reader = await loadSessionReader(context, membership);
    if (!goals.every((goal) => isGoalVisible(reader, goal.id))) throw createForbiddenError();
  });
}

export async function exportJson(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const { members } = await listMembers(context, caller, childId);
  const source = await startExport(context, caller, childId);
  const { child, careAreas, goals, reader, sessionPages } = source;
  const { sessions, posts, reviews, ...unpagedSections } = {
    child: omit(child, ["revision"]),
    members,
    careAreas,
    goals,
    sessions: sessionPages,
    posts: generatePostPages(context, childId),
    reviews: generateReviewPages(context, caller, childId),
  } satisfies Record<ExportSection, object>;
  const chunks = generateJsonObject(
    { exportedAt: context.clock.now().toISOString(), ...unpagedSections },
    { sessions, posts, reviews, ...generateExportedLists(context, reader) },
    context.language,
  );
  return guardExport(context, caller, source, chunks);
}

export async function exportCsv(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<string>> {
  const source = await startExport(context, caller, childId);
  const importedPages = generateExportedLists(context, source.reader).importedEntries as AsyncIterable<
    ExportedImportEntry[]
  >;
  return guardExport(context, caller, source, generateSessionCsv(source, importedPages, context.language));
}
