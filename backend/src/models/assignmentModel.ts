import type { Assignment } from "@inchstones/core";
import { and, eq, isNotNull, isNull, lte, or, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { memberships, type MembershipRecord } from "./tables/memberships";
import { assignments, orgMembers, pastAssignments, type AssignmentRecord } from "./tables/orgs";

export interface AssigneeRecord
  extends
    Pick<Assignment, "childId" | "therapistId">,
    Pick<MembershipRecord, "role" | "access" | "source" | "status" | "endsOn"> {
  isAssigned: boolean;
}

export type Revocation = Pick<AssignmentRecord, "revokedAt" | "revokedBy">;

export interface AssignmentModel {
  /** The active assignments, including those whose revocation is pending. */
  listChildAssignments(childId: string): Promise<AssignmentRecord[]>;
  /** The roster's active members who are assigned, or who were and have kept the membership that they had before. */
  listAssignees(orgId: string): Promise<AssigneeRecord[]>;
  countOrgAssignments(orgId: string): Promise<number>;
  /** Inserts or replaces the assignment. */
  saveAssignment(assignment: AssignmentRecord): Promise<void>;
  /** Deactivates the assignment and adds its period, which ends at `revokedAt` or else `now`, to the history. */
  endAssignment(assignment: AssignmentRecord, now: Date): Promise<void>;
  /** Revokes the organisation's assignments, or one therapist's, in one statement. Resolves to those revoked. */
  revokeAssignments(
    filter: { orgId: string; therapistId?: string },
    revocation: Revocation,
  ): Promise<Omit<Assignment, "orgId">[]>;
  listChildIdsWithPendingRevocation(): Promise<string[]>;
}

const PAIR_COLUMNS = { childId: assignments.childId, therapistId: assignments.therapistId };

function matchCurrentAssignments(orgId: string): SQL | undefined {
  return and(eq(assignments.orgId, orgId), assignments.active, isNull(assignments.revokedAt));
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

    async listAssignees(orgId) {
      const { role, access, source, status, endsOn } = memberships;
      // Whom the family invites after an assignment has ended is not the organisation's to know.
      const hasKeptMembership = and(
        eq(source, "direct"),
        eq(status, "active"),
        lte(memberships.createdAt, assignments.createdAt),
      );
      return orm
        .select({ ...PAIR_COLUMNS, isAssigned: assignments.active, role, access, source, status, endsOn })
        .from(assignments)
        .innerJoin(
          orgMembers,
          and(eq(orgMembers.orgId, orgId), eq(orgMembers.userId, assignments.therapistId)),
        )
        .innerJoin(
          memberships,
          and(eq(memberships.childId, assignments.childId), eq(memberships.userId, assignments.therapistId)),
        )
        .where(
          and(
            eq(assignments.orgId, orgId),
            isNull(assignments.revokedAt),
            eq(orgMembers.status, "active"),
            or(assignments.active, hasKeptMembership),
          ),
        );
    },

    countOrgAssignments: async (orgId) => orm.$count(assignments, matchCurrentAssignments(orgId)),

    saveAssignment,

    async endAssignment(assignment, now) {
      const { orgId, therapistId, childId, createdAt: startedAt } = assignment;
      const endedAt = assignment.revokedAt ?? now;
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

    revokeAssignments: async ({ orgId, therapistId }, revocation) =>
      orm
        .update(assignments)
        .set(revocation)
        .where(
          and(
            matchCurrentAssignments(orgId),
            therapistId ? eq(assignments.therapistId, therapistId) : undefined,
          ),
        )
        .returning(PAIR_COLUMNS),

    async listChildIdsWithPendingRevocation() {
      const rows = await orm
        .selectDistinct({ childId: assignments.childId })
        .from(assignments)
        .where(and(assignments.active, isNotNull(assignments.revokedAt)));
      return rows.map((row) => row.childId);
    },
  };
}
