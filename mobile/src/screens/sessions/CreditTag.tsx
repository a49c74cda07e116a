import { listCreditableOrgIds, type SessionSummary } from "@inchstones/core";
import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import { getOrgName } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

/** Tells the author which organisation is credited. Renders nothing if they had none to choose. */
export function CreditTag({
  session: { authorId, orgId, startedAt },
}: {
  session: SessionSummary;
}): ReactNode {
  const child = useCurrentChild();
  if (authorId !== child.membership.userId) return null;
  if (orgId === null && listCreditableOrgIds(child, startedAt).length === 0) return null;
  const label =
    orgId === null
      ? t("sessions.org.notCredited")
      : t("sessions.org.credited", { name: getOrgName(child, orgId) });
  return <StatusTag label={label} icon="business-outline" />;
}
