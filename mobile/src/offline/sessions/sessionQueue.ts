import type { SessionDeletion, SessionUpsert } from "@inchstones/core";
import type { QueryClient } from "@tanstack/react-query";
import type { ServerClock } from "../../api/serverClock";
import { getDistinctChildName } from "../../format/childNames";
import { findCachedChild, getCachedChildren, getCachedGoals } from "../cache/cachedQueries";
import { findCachedSession } from "../cache/sessionCache";
import type { OutboxRecord } from "../outbox/kinds";
import type { AddendumRevision } from "../outbox/kinds/addendum";
import { buildPhotoMove, type PhotoChange } from "../outbox/kinds/photo";
import { advanceUpdatedAt, type SessionChange, type SessionLabels } from "../outbox/kinds/session";
import type { Outbox } from "../outbox/outbox";
import { filterByKind } from "../outbox/recordLists";

export type SessionContent = Omit<SessionUpsert, "updatedAt" | "deleted">;
type SessionKey = Pick<SessionDeletion, "id" | "childId">;

/** Puts changes to sessions in the outbox. Each resolves once it is on the device, and rejects if it could not be stored. */
export interface SessionQueue {
  /** True if the session is waiting in the outbox or is in the cache. */
  hasSession(session: SessionKey): boolean;
  saveSession(content: SessionContent): Promise<void>;
  deleteSession(session: SessionKey): Promise<void>;
  /** Saves `content` as a new session, and deletes `source` once the server has acknowledged that. Photos follow. */
  moveSession(content: SessionContent, source: SessionKey): Promise<void>;
  /** Sends a superseded revision as a new one, which replaces the server's version. */
  overwriteSession(id: string): Promise<void>;
  saveAddendum(revision: AddendumRevision): Promise<void>;
}

export function createSessionQueue(
  outbox: Outbox,
  queryClient: QueryClient,
  clock: ServerClock,
): SessionQueue {
  function findQueuedSession(id: string): OutboxRecord<"session"> | undefined {
    return filterByKind(outbox.records.getValue(), "session").find(({ revision }) => revision.id === id);
  }

  function buildLabels({ id, childId }: SessionKey, goalIds: string[] = []): SessionLabels {
    return {
      childName: getDistinctChildName(getCachedChildren(queryClient), childId),
      timeZone: findCachedChild(queryClient, childId)?.timeZone,
      startedAt: findCachedSession(queryClient, childId, id)?.startedAt,
      goals: getCachedGoals(queryClient, childId)
        .filter((goal) => goalIds.includes(goal.id))
        .map((goal) => ({
          id: goal.id,
          title: goal.title,
          measureType: goal.measureType,
          unit: goal.unit,
          steps: goal.steps,
        })),
    };
  }

  function buildChange(content: SessionContent | Omit<SessionDeletion, "updatedAt">): SessionChange {
    const stored = findCachedSession(queryClient, content.childId, content.id);
    const goalIds = "entries" in content ? content.entries.map(({ goalId }) => goalId) : [];
    return {
      kind: "session",
      revision: { ...content, updatedAt: advanceUpdatedAt(clock.getTime().toISOString(), stored?.updatedAt) },
      isNew: !stored,
      labels: buildLabels(content, goalIds),
    };
  }

  function buildDeletion({ id, childId }: SessionKey, movedTo?: SessionKey): SessionChange {
    return buildChange({ id, childId, deleted: true, movedTo });
  }

  /** The server moves the photos that it has. These changes move the ones that are still waiting. */
  function buildPhotoMoves(sources: SessionKey[], target: SessionKey): PhotoChange[] {
    const { childName = "" } = buildLabels(target);
    return filterByKind(outbox.records.getValue(), "photo")
      .filter(({ revision }) => sources.some(({ id }) => id === revision.holder.id))
      .map(({ revision }) => buildPhotoMove(revision.id, { type: "session", ...target }, childName));
  }

  return {
    hasSession: ({ id, childId }) =>
      Boolean(findQueuedSession(id) ?? findCachedSession(queryClient, childId, id)),
    saveSession: (content) => outbox.enqueueRecord(buildChange(content)),
    // Deleting the unsent copy of a moved session cancels the deletion of its source.
    deleteSession: (session) => outbox.enqueueRecord(buildDeletion(session), []),

    moveSession(content, source) {
      // `source` may itself be the unsent copy of a moved session.
      const earlierSources = (findQueuedSession(source.id)?.dependents ?? []).flatMap((change) =>
        change.kind === "session" ? change.revision : [],
      );
      const sources = [source, ...earlierSources];
      const target = { id: content.id, childId: content.childId };
      return outbox.enqueueRecord(buildChange(content), [
        ...sources.map((session) => buildDeletion(session, target)),
        ...buildPhotoMoves(sources, target),
      ]);
    },

    async overwriteSession(id) {
      const record = findQueuedSession(id);
      if (record) await outbox.enqueueRecord(buildChange(record.revision));
    },

    saveAddendum(revision) {
      const labels = buildLabels({ id: revision.sessionId, childId: revision.childId });
      return outbox.enqueueRecord({ kind: "addendum", revision, labels });
    },
  };
}
