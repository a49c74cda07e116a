import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import type { CheckInChange } from "../../offline/outbox/kinds/checkIn";
import type { RecordView } from "../sync/recordViews";

export function buildCheckInView(
  { revision: { checkIn, isDeleted }, labels }: CheckInChange,
  { mayBeDelivered }: { mayBeDelivered: boolean },
): RecordView {
  const name = t(isDeleted ? "practices.unsent.undo.name" : `practices.outcomes.${checkIn.outcome}`);
  const changeType = isDeleted ? "undo" : "checkIn";
  return {
    title: labels.childName,
    subtitle: [labels.practiceTitle, name, formatDayAndTime(checkIn.occurredAt, labels.timeZone)].join(" · "),
    text: isDeleted ? "" : checkIn.comment,
    discardMessage: t(`practices.unsent.${changeType}.${mayBeDelivered ? "discardIfDelivered" : "discard"}`),
  };
}
