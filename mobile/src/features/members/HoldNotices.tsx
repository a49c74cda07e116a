import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { formatDate } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { useCircleHold, useHolds } from "../../hooks/useHolds";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SecondFactorNotice, useRequiringOrg } from "../security/SecondFactorRequirement";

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
      title={t("circle.hold.title")}
      message={t("circle.hold.message", { date: formatDate(backupDate) })}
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
      <ActionButton
        label={t("circle.hold.check")}
        onPress={() => navigation.navigate("Circle", { childId })}
      />
    </RestoreNotice>
  );
}

/** Tells a held member why a child or an organisation is missing. */
export function HeldMemberNotice(): ReactNode {
  const requiringOrg = useRequiringOrg();
  if (!useHolds()?.isCallerHeld) return <SecondFactorNotice org={requiringOrg} />;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t("circle.hold.waitingTitle")}
      message={t("circle.hold.waitingMessage")}
    />
  );
}
