import {
  canSetAppointment,
  hasPermission,
  resolveSessionCredit,
  resolveSlotStart,
  type AssignmentHistory,
  type NewAppointment,
} from "@inchstones/core";
import { createForbiddenError } from "../authorization";
import type { ServiceContext } from "../context";
import { createFieldError } from "../serviceError";
import type { ScheduleAccess } from "./scheduleAccess";

type AssignmentPeriods = AssignmentHistory["assignmentPeriods"];

async function loadAssignmentPeriods(
  { store }: ServiceContext,
  childId: string,
  therapistId: string,
): Promise<AssignmentPeriods> {
  const current = (await store.assignments.listChildAssignments(childId))
    .filter((assignment) => assignment.therapistId === therapistId)
    .map(({ orgId, createdAt, revokedAt }) => ({ orgId, startedAt: createdAt, endedAt: revokedAt }));
  const past = await store.deliveries.listPastAssignments(childId, therapistId);
  return [...past, ...current].map(({ orgId, startedAt, endedAt }) => ({
    orgId,
    from: startedAt.toISOString(),
    to: endedAt?.toISOString() ?? null,
  }));
}

/** An admin gets the same 403 for every therapist but their own, so that they learn of no other provider. */
function resolveAdminOrgId(
  { adminOrgIds }: ScheduleAccess,
  assigningOrgIds: string[],
  input: NewAppointment,
): string {
  const [orgId, ...otherOrgIds] = assigningOrgIds.filter(
    (id) => adminOrgIds.includes(id) && (input.orgId === null || id === input.orgId),
  );
  if (!orgId || input.isPrivate) throw createForbiddenError();
  if (otherOrgIds.length > 0) throw createFieldError("orgId", "schedule.errors.chooseOrg", "org-required");
  return orgId;
}

/**
 * Authorizes a new appointment, and decides which organisation it is credited to. `endedAt` is set if that
 * organisation's assignment is over, since the appointment can then cover only the past.
 */
export async function resolveAppointmentCredit(
  context: ServiceContext,
  access: ScheduleAccess,
  input: NewAppointment,
): Promise<{ orgId: string | null; endedAt: Date | null }> {
  const { child, membership } = access;
  const assignmentPeriods = await loadAssignmentPeriods(context, child.id, input.therapistId);
  const assigningOrgIds = assignmentPeriods.filter(({ to }) => to === null).map(({ orgId }) => orgId);
  const adminOrgId =
    membership && canSetAppointment(membership, input.therapistId)
      ? null
      : resolveAdminOrgId(access, assigningOrgIds, input);

  if (
    !hasPermission(await context.store.memberships.findMembership(child.id, input.therapistId), "logSession")
  )
    throw createFieldError("therapistId", "schedule.errors.therapist");

  const now = context.clock.now();
  const start = resolveSlotStart(input, child.timeZone);
  // A former organisation must not see what is arranged after it left.
  const isHistorical = !input.repeatWeeks && start <= now;
  const credit = resolveSessionCredit(
    {
      timeZone: child.timeZone,
      assignmentPeriods: assignmentPeriods.filter(({ to }) => isHistorical || to === null),
    },
    { startedAt: start.toISOString(), orgId: adminOrgId ?? input.orgId, isPrivate: input.isPrivate },
  );
  if ("error" in credit)
    throw createFieldError(
      "orgId",
      input.orgId ? "schedule.errors.orgNotAssigned" : "schedule.errors.chooseOrg",
      "org-required",
    );
  return { ...credit, endedAt: credit.orgId && !assigningOrgIds.includes(credit.orgId) ? now : null };
}
