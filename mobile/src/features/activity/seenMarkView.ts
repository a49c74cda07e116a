import { t } from "../../i18n";
import type { RecordView } from "../sync/recordViews";

export function buildSeenMarkView(): RecordView {
  return {
    title: t("activity.title"),
    subtitle: t("activity.unsent.name"),
    text: "",
    discardMessage: t("activity.unsent.discard"),
  };
}
