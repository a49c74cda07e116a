import type { AssignmentModel } from "../../../backend/src/models/assignmentModel";
import { upsertRow, type MemoryDatabase } from "../database";

const KEY_FIELDS = ["orgId", "therapistId", "childId"] as const;

export function createAssignmentModel({ tables }: MemoryDatabase): AssignmentModel {
  const listCurrentAssignments = (orgId: string) =>
    tables.assignments.filter((row) => row.orgId === orgId && row.active && !row.revokedAt);

  return {
    listChildAssignments: async (childId) =>
      tables.assignments.filter((row) => row.active && row.childId === childId),
    listAssignees: async (orgId) =>
      tables.assignments
        .filter((row) => row.orgId === orgId && !row.revokedAt)
        .filter(({ therapistId }) =>
          tables.orgMembers.some(
            (row) => row.orgId === orgId && row.userId === therapistId && row.status === "active",
          ),
        )
        .flatMap(({ childId, therapistId, active, createdAt }) => {
          const membership = tables.memberships.find(
            (row) => row.childId === childId && row.userId === therapistId,
          )!;
          const hasKeptMembership =
            membership.source === "direct" &&
            membership.status === "active" &&
            membership.createdAt <= createdAt;
          return active || hasKeptMembership ? { ...membership, therapistId, isAssigned: active } : [];
        }),
    countOrgAssignments: async (orgId) => listCurrentAssignments(orgId).length,
    saveAssignment: async (assignment) => upsertRow(tables.assignments, assignment, [...KEY_FIELDS]),
    async endAssignment(assignment, now) {
      const { orgId, therapistId, childId, createdAt: startedAt, revokedAt } = assignment;
      const period = { orgId, therapistId, childId, startedAt, endedAt: revokedAt ?? now };
      upsertRow(tables.assignments, { ...assignment, active: false }, [...KEY_FIELDS]);
      upsertRow(tables.pastAssignments, period, [...KEY_FIELDS, "startedAt"]);
    },
    async revokeAssignments({ orgId, therapistId }, revocation) {
      const rows = listCurrentAssignments(orgId).filter(
        (row) => !therapistId || row.therapistId === therapistId,
      );
      for (const row of rows) upsertRow(tables.assignments, { ...row, ...revocation }, [...KEY_FIELDS]);
      return rows;
    },
    listChildIdsWithPendingRevocation: async () => [
      ...new Set(tables.assignments.filter((row) => row.active && row.revokedAt).map((row) => row.childId)),
    ],
  };
}
