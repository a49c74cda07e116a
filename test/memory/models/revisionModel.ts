import { hash, randomUUID } from "node:crypto";
import { createSessionReader, getSessionVisibility, type Membership } from "@inchstones/core";
import { groupBy } from "es-toolkit";
import { DECLARED_TABLES } from "../../../backend/src/models/declaredTables";
import { buildReadFilters, type RecordReader } from "../../../backend/src/models/readScope";
import { matchesFilter } from "../../../backend/src/models/recordFilter";
import type { RevisionModel } from "../../../backend/src/models/revisionModel";
import type { MemoryDatabase } from "../database";

/** A write replaces a row object, so a revision is a hash of the identities of the rows that the member may read. */
export function createRevisionModel({ tables }: MemoryDatabase): RevisionModel {
  const identities = new WeakMap<object, string>();

  function getIdentity(row: object): string {
    const identity = identities.get(row) ?? randomUUID();
    identities.set(row, identity);
    return identity;
  }

  function selectChildRows<Row extends object>(rows: Row[], { membership }: RecordReader): Row[] {
    return rows.filter((row) => "childId" in row && row.childId === membership.childId);
  }

  function listDeclaredRows(reader: RecordReader): object[] {
    return DECLARED_TABLES.filter(({ scope }) => Array.isArray(scope) && scope.length > 0).flatMap(
      ({ name }) => {
        const filters = buildReadFilters(name, reader);
        return selectChildRows<object>(tables[name], reader).filter((row) =>
          filters.some((filter) => matchesFilter(row, filter)),
        );
      },
    );
  }

  /** The rows of the tables that have a joined scope. */
  function listJoinedRows(reader: RecordReader): object[] {
    const userIds = new Set(selectChildRows(tables.memberships, reader).map(({ userId }) => userId));
    const orgIds = new Set(selectChildRows(tables.orgChildLinks, reader).map(({ orgId }) => orgId));
    const entriesBySessionId = groupBy(tables.goalEntries, ({ sessionId }) => sessionId);
    const sessions = selectChildRows(tables.sessions, reader).filter((session) =>
      getSessionVisibility(reader, { ...session, entries: entriesBySessionId[session.id] ?? [] }),
    );
    const sessionIds = new Set(sessions.map(({ id }) => id));
    return [
      ...tables.children.filter(({ id }) => id === reader.membership.childId),
      ...tables.users.filter(({ id }) => userIds.has(id)),
      ...tables.orgs.filter(({ id }) => orgIds.has(id)),
      ...sessions,
      ...tables.addenda.filter(({ sessionId }) => sessionIds.has(sessionId)),
    ];
  }

  function getRevision(membership: Membership): string {
    const reader = { ...createSessionReader(membership, tables.goals), membership };
    const rows = [...listDeclaredRows(reader), ...listJoinedRows(reader)];
    return hash("sha256", rows.map(getIdentity).sort().join());
  }

  return { listRevisions: async (memberships) => memberships.map(getRevision) };
}
