import type { Visit } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import { useConfirm } from "../../components/ConfirmProvider";
import { useDraftStore } from "../../hooks/useDrafts";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { hasResults } from "../sessionDraft/entries";
import { findGroupDrafts, removeFromGroup } from "../sessionDraft/group";
import { useStoredDrafts } from "../sessionDraft/useStoredDrafts";
import { findBegunDraft } from "../sessionDraft/visitDrafts";
import { formatDateAndTime } from "../sessions/sessionLabels";
import type { VisitGroup } from "./visitGroups";
import { buildVisitPreset, findVisitDraft } from "./visitPreset";

/** Each function takes visits of the user's own. */
export interface VisitDrafts {
  /** True if the visit's session has begun on this phone and is not saved. */
  hasBegun(visit: Visit): boolean;
  /** Opens Log Session. */
  startVisits(visits: VisitGroup): Promise<void>;
  /** Removes the visit's draft if it holds nothing, so that an absent child is not saved with their group. */
  removeBlankDraft(visit: Visit): Promise<void>;
}

export function useVisitDrafts(timetable: Visit[]): VisitDrafts {
  const navigation = useAppNavigation();
  const getServerTime = useServerClock();
  const requestConfirmation = useConfirm();
  const { readDraft, hasPhotos, saveDraft, removeDraft } = useDraftStore();
  const readStoredDrafts = useStoredDrafts();
  // The drafts are read again when the screen regains focus. A subscription would render it on every tally.
  useIsFocused();
  const context = { timetable, storedDrafts: readStoredDrafts() };

  function confirmOtherDraft({ childId, childFirstName, timeZone }: Visit): Promise<boolean> {
    const { startedAt } = findBegunDraft(context.storedDrafts, childId)!;
    return requestConfirmation({
      title: t("sessions.move.draftTitle", { name: childFirstName }),
      message: t("schedule.otherDraft", { when: formatDateAndTime(startedAt, timeZone) }),
      confirmLabel: t("sessions.move.openDraft"),
    });
  }

  return {
    hasBegun: (visit) => findVisitDraft(visit, context) !== undefined,

    async startVisits(visits) {
      const visit = buildVisitPreset(visits, context, getServerTime());
      const leadChild =
        visits.find((candidate) => findVisitDraft(candidate, context)?.groupIndex !== undefined) ??
        visit.children.find(({ otherDraftId }) => !otherDraftId);
      if (leadChild || (await confirmOtherDraft(visits[0])))
        navigation.navigate("LogSession", { childId: (leadChild ?? visits[0]).childId, visit });
    },

    async removeBlankDraft(visit) {
      const { childId } = visit;
      const draft = findVisitDraft(visit, context);
      if (!draft || hasResults(draft) || hasPhotos(childId)) return;
      await removeDraft(childId);
      for (const form of removeFromGroup(findGroupDrafts(context.storedDrafts, childId), childId))
        await saveDraft({ ...readDraft(form.childId)!, form });
    },
  };
}
