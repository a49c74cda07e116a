import type { AssignmentModel } from "../../../backend/src/models/assignmentModel";
import type { PastAssignmentRecord } from "../../../backend/src/models/tables/orgs";
import { upsertRow, type MemoryDatabase } from "../database";

declare module "../database" {
  interface MemoryTables {
    pastAssignments: PastAssignmentRecord[];
  }
}

const KEY_FIELDS = ["orgId", "therapistId", "childId"] as const;

export function createAssignmentModel({ tables }: MemoryDatabase): AssignmentModel {
  return {
    listChildAssignments: async (childId) =>
      tables.assignments.filter((row) => row.active && row.childId === childId),
    listOrgAssignments: async (orgId) =>
      tables.assignments.filter((row) => row.active && row.orgId === orgId),
    saveAssignment: async (assignment) => upsertRow(tables.assignments, assignment, [...KEY_FIELDS]),
    async endAssignment(assignment, endedAt) {
      const { orgId, therapistId, childId, createdAt: startedAt } = assignment;
      upsertRow(tables.assignments, { ...assignment, active: false }, [...KEY_FIELDS]);
      upsertRow(tables.pastAssignments, { orgId, therapistId, childId, startedAt, endedAt }, [
        ...KEY_FIELDS,
        "startedAt",
      ]);
    },
  };
}
