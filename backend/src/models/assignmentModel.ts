import { and, eq } from "drizzle-orm";
import type { Database } from "./database";
import { assignments, type AssignmentRecord } from "./tables/orgs";

/** The lists hold active assignments only. */
export interface AssignmentModel {
  listChildAssignments(childId: string): Promise<AssignmentRecord[]>;
  listOrgAssignments(orgId: string): Promise<AssignmentRecord[]>;
  /** Inserts or replaces the assignment. */
  saveAssignment(assignment: AssignmentRecord): Promise<void>;
}

export function createAssignmentModel({ orm }: Database): AssignmentModel {
  return {
    listChildAssignments: async (childId) =>
      orm
        .select()
        .from(assignments)
        .where(and(assignments.active, eq(assignments.childId, childId))),

    listOrgAssignments: async (orgId) =>
      orm
        .select()
        .from(assignments)
        .where(and(assignments.active, eq(assignments.orgId, orgId))),

    async saveAssignment(assignment) {
      await orm
        .insert(assignments)
        .values(assignment)
        .onConflictDoUpdate({
          target: [assignments.orgId, assignments.therapistId, assignments.childId],
          set: assignment,
        });
    },
  };
}
