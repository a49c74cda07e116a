import type { DeliveryChild, DeliveryTherapist, Visit } from "@inchstones/core";
import type { DeliveryRecord } from "../../models/deliveryModel";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { loadChildNames } from "../orgs/orgChildNames";

type TherapistKeys = Pick<DeliveryRecord, "therapistId" | "therapistKey">;

export function extractTherapistKeys({ therapistId, formerTherapistKey }: Visit): TherapistKeys {
  return { therapistId, therapistKey: therapistId ?? formerTherapistKey ?? null };
}

export interface NameLookup {
  getTherapist(row: TherapistKeys): DeliveryTherapist;
  getChild(row: Pick<DeliveryRecord, "childId">): DeliveryChild;
}

export async function loadDeliveryNames(
  context: ServiceContext,
  orgId: string,
  rows: Pick<DeliveryRecord, "therapistId" | "childId">[],
): Promise<NameLookup> {
  const [namesByChildId, getDisplayName] = await Promise.all([
    loadChildNames(
      context,
      orgId,
      rows.flatMap((row) => row.childId ?? []),
    ),
    loadDisplayNames(
      context,
      rows.map((row) => row.therapistId),
    ),
  ]);
  const deletedChild = { childId: null, childFirstName: context.t("labels.deletedRecord"), ownerName: null };
  return {
    getTherapist: ({ therapistId, therapistKey }) => ({
      therapistId,
      therapistName: getDisplayName(therapistId),
      formerTherapistKey: therapistId ? undefined : (therapistKey ?? undefined),
    }),
    getChild({ childId }) {
      const names = childId && namesByChildId.get(childId);
      return names ? { childId, childFirstName: names.firstName, ownerName: names.ownerName } : deletedChild;
    },
  };
}
