import { useState, type ReactNode } from "react";
import { getErrorMessage } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { ErrorNotice } from "../../components/Notice";
import { OptionSheet } from "../../components/OptionSheet";
import { useDevice } from "../../device/DeviceContext";
import { describeDraft } from "../../features/sessionDraft/describeDraft";
import { createMoveDraft } from "../../features/sessionDraft/moveDraft";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { getDistinctChildName } from "../../format/childNames";
import { useAllGoals } from "../../hooks/useAllGoals";
import { filterLoggableChildren, useChildren } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** Starts a draft for another child from `session`. Renders nothing if the user can log for no other child. */
export function MoveSessionAction({ session }: { session: LocalSession }): ReactNode {
  const navigation = useAppNavigation();
  const { generateUuid } = useDevice().crypto;
  const requestConfirmation = useConfirm();
  const { readDraft, saveDraft } = useDraftStore();
  const children = useChildren().data?.children ?? [];
  const goals = useAllGoals(session.childId).data?.goals ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const options = filterLoggableChildren(children)
    .filter(({ id }) => id !== session.childId)
    .map(({ id, firstName }) => ({ value: id, label: getDistinctChildName(children, id) ?? firstName }));
  if (options.length === 0) return null;

  async function offerExistingDraft(childId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("sessions.move.draftTitle", { name: getDistinctChildName(children, childId) ?? "" }),
      message: t("sessions.move.draftMessage"),
      confirmLabel: t("sessions.move.openDraft"),
    });
    if (isConfirmed) navigation.navigate("LogSession", { childId });
  }

  async function startMove(childId: string): Promise<void> {
    if (readDraft(childId)) return offerExistingDraft(childId);
    const form = createMoveDraft(session, goals, childId, generateUuid);
    try {
      await saveDraft({ childId, form, text: describeDraft(form, [], formatDateAndTime(form.startedAt)) });
      navigation.replace("LogSession", { childId });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <ActionButton
        label={t("sessions.move.action")}
        icon="swap-horizontal-outline"
        variant="tinted"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<string>
          title={t("sessions.move.title")}
          options={options}
          value=""
          onChange={startMove}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
