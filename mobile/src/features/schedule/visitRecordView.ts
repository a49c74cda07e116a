import { resolveSlotStart } from "@inchstones/core";
import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import type { VisitChange } from "../../offline/outbox/kinds/visit";
import type { RecordView } from "../sync/recordViews";

export function buildVisitView({ revision: { status, moveTo }, labels }: VisitChange): RecordView {
  const { childName, startsAt, timeZone } = labels;
  const movedStart = moveTo && resolveSlotStart(moveTo, timeZone).toISOString();
  const lines = [
    status && t(`schedule.status.${status}`),
    movedStart && t("schedule.unsent.moved", { when: formatDayAndTime(movedStart, timeZone) }),
  ];
  return {
    title: childName,
    subtitle: t("schedule.unsent.name", { when: formatDayAndTime(startsAt, timeZone) }),
    text: lines.filter(Boolean).join("\n"),
    discardMessage: t("schedule.unsent.discard"),
  };
}
