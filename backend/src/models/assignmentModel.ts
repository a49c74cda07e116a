import { and, eq } from "drizzle-orm";
import type { Database } from "./database";
import { assignments, pastAssignments, type AssignmentRecord } from "./tables/orgs";

/** The lists hold active assignments only. */
export interface AssignmentModel {
  listChildAssignments(childId: string): Promise<AssignmentRecord[]>;
  listOrgAssignments(orgId: string): Promise<AssignmentRecord[]>;
  /** Inserts or replaces the assignment. */
  saveAssignment(assignment: AssignmentRecord): Promise<void>;
  /** Deactivates the assignment and adds its period to the history. */
  endAssignment(assignment: AssignmentRecord, endedAt: Date): Promise<void>;
}

export function createAssignmentModel({ orm }: Database): AssignmentModel {
  async function saveAssignment(assignment: AssignmentRecord): Promise<void> {
    await orm
      .insert(assignments)
      .values(assignment)
      .onConflictDoUpdate({
        target: [assignments.orgId, assignments.therapistId, assignments.childId],
        set: assignment,
      });
  }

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

    saveAssignment,

    async endAssignment(assignment, endedAt) {
      const { orgId, therapistId, childId, createdAt: startedAt } = assignment;
      await saveAssignment({ ...assignment, active: false });
      await orm
        .insert(pastAssignments)
        .values({ orgId, therapistId, childId, startedAt, endedAt })
        .onConflictDoUpdate({
          target: [
            pastAssignments.childId,
            pastAssignments.therapistId,
            pastAssignments.startedAt,
            pastAssignments.orgId,
          ],
          set: { endedAt },
        });
    },
  };
}
