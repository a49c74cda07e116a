import type { AssignmentModel } from "../../../backend/src/models/assignmentModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createAssignmentModel({ tables }: MemoryDatabase): AssignmentModel {
  return {
    listChildAssignments: async (childId) =>
      tables.assignments.filter((row) => row.active && row.childId === childId),
    listOrgAssignments: async (orgId) =>
      tables.assignments.filter((row) => row.active && row.orgId === orgId),
    saveAssignment: async (assignment) =>
      upsertRow(tables.assignments, assignment, ["orgId", "therapistId", "childId"]),
  };
}
