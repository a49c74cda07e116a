import { DAY_MS, hasAccessEnded } from "@inchstones/core";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { formatDate } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

const NOTICE_PERIOD_MS = 14 * DAY_MS;

/** Tells a member that their last day is near. */
export function AccessEndNotice(): ReactNode {
  const { membership, timeZone, ownerName } = useCurrentChild();
  const horizon = new Date(useServerClock()().getTime() + NOTICE_PERIOD_MS);
  if (!membership.endsOn || !hasAccessEnded(membership, timeZone, horizon)) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      title={t("security.endDate.comingTitle", { date: formatDate(membership.endsOn) })}
      message={t("security.endDate.comingMessage", { owner: ownerName })}
    />
  );
}
