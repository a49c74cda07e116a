import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { formatDate } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { useCircleHold, useHolds } from "../../hooks/useHolds";
import { useAppNavigation } from "../../navigation/routes";

export function RestoreNotice({
  backupDate,
  children,
}: {
  backupDate: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="shield-checkmark-outline"
      title="Please confirm who has access"
      message={`Inchstones was restored from a backup made on ${formatDate(backupDate)}, so later changes are missing. Everyone else is on hold until you confirm them.`}
    >
      {children}
    </Notice>
  );
}

/** Leads the owner of a held circle from Child Home to the confirmation. */
export function CircleHoldNotice(): ReactNode {
  const navigation = useAppNavigation();
  const childId = useCurrentChild().id;
  const hold = useCircleHold(childId);
  if (!hold) return null;
  return (
    <RestoreNotice backupDate={hold.backupDate}>
      <ActionButton label="Check the circle" onPress={() => navigation.navigate("Circle", { childId })} />
    </RestoreNotice>
  );
}

/** Tells a held member why a child or an organisation is missing. */
export function HeldMemberNotice(): ReactNode {
  if (!useHolds()?.isCallerHeld) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title="Waiting to be confirmed"
      message="Inchstones was restored from a backup. Each circle or organisation comes back here once its owner or admin has confirmed you. Your unsent work is safe, and is sent then."
    />
  );
}
