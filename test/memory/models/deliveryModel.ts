import type {
  DeliveryKey,
  DeliveryModel,
  DeliveryRange,
  DeliverySum,
} from "../../../backend/src/models/deliveryModel";
import type { MemoryDatabase } from "../database";

function compareKeys(a: DeliveryKey, b: DeliveryKey) {
  return a.startedAt.getTime() - b.startedAt.getTime() || a.id.localeCompare(b.id);
}

export function createDeliveryModel({ tables }: MemoryDatabase): DeliveryModel {
  function listInRange({ orgId, therapistId, from, to, isGroupsOnly }: DeliveryRange) {
    return [
      ...tables.sessions.map((row) => ({
        ...row,
        therapistId: row.authorId,
        therapistKey: row.formerAuthorKey,
      })),
      ...tables.retainedDeliveries.map((row) => ({
        therapistId: null,
        ...row,
        childId: null,
        voided: false,
      })),
    ]
      .map((row) => ({ ...row, therapistKey: row.therapistId ?? row.therapistKey ?? null }))
      .filter((row) => row.orgId === orgId && row.startedAt >= from && row.startedAt < to)
      .filter((row) => therapistId === null || row.therapistId === therapistId)
      .filter((row) => !isGroupsOnly || row.groupId);
  }

  return {
    listDeliveries: async (range, page) =>
      listInRange(range)
        .filter((row) => !page.after || compareKeys(row, page.after) > 0)
        .sort(compareKeys)
        .slice(0, page.limit),

    async sumDeliveries(range) {
      const sums = new Map<string, DeliverySum>();
      for (const { therapistId, therapistKey, childId, durationMin } of listInRange(range).filter(
        (row) => !row.voided,
      )) {
        const key = `${therapistKey} ${childId}`;
        const { sessions, minutes } = sums.get(key) ?? { sessions: 0, minutes: 0 };
        sums.set(key, {
          therapistId,
          therapistKey,
          childId,
          sessions: sessions + 1,
          minutes: minutes + durationMin,
        });
      }
      return [...sums.values()];
    },

    listSessionTimes: async (childIds, { from, to }) =>
      tables.sessions
        .filter(
          (row) =>
            childIds.includes(row.childId) && row.startedAt >= from && row.startedAt < to && !row.voided,
        )
        .map((row) => ({ ...row, therapistId: row.authorId })),

    listChildHeadings: async (ids) =>
      tables.children.filter(({ id, deletedAt }) => ids.includes(id) && !deletedAt),

    listPastAssignments: async (childId, therapistId) =>
      tables.pastAssignments.filter((row) => row.childId === childId && row.therapistId === therapistId),

    async anonymizeTherapist(userId, therapistKey) {
      tables.allowances = tables.allowances.map((row) =>
        row.therapistIds.includes(userId)
          ? { ...row, therapistIds: row.therapistIds.map((id) => (id === userId ? therapistKey : id)) }
          : row,
      );
      tables.appointments = tables.appointments.map((row) =>
        row.therapistId === userId ? { ...row, formerTherapistKey: therapistKey } : row,
      );
      tables.retainedDeliveries = tables.retainedDeliveries.map((row) =>
        row.therapistId === userId ? { ...row, therapistKey } : row,
      );
    },
  };
}
