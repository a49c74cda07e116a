import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import type { FormDraft } from "../../hooks/useDraftedForm";
import { t } from "../../i18n";
import { useRequiredContext } from "../../utils/useRequiredContext";
import { ReloadFormContext } from "./DraftFormBoundary";

interface DraftNoticeProps {
  draft: Pick<FormDraft, "isRestored" | "restoredRecordId" | "closeDraft">;
  /** For a form that creates a record. One of them is the draft's if its response was lost. */
  savedRecords?: { id: string }[];
}

/** Says that the form shows a restored draft, and offers to start again. */
export function DraftNotice({ draft, savedRecords = [] }: DraftNoticeProps): ReactNode {
  const reloadForm = useRequiredContext(ReloadFormContext, "DraftFormBoundary");
  const discarding = useConfirmedAction(
    {
      title: t("unsent.draft.discardTitle"),
      message: t("unsent.draft.discard"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    },
    () => draft.closeDraft().then(reloadForm),
  );
  if (!draft.isRestored) return null;

  const isSaved = savedRecords.some(({ id }) => id === draft.restoredRecordId);
  return (
    <Notice
      tone={isSaved ? "warning" : "neutral"}
      icon="document-text-outline"
      message={t(isSaved ? "unsent.draft.alreadySaved" : "unsent.draft.restored")}
    >
      <SubmitButton label={t("unsent.draft.discardAction")} variant="plain" submission={discarding} />
    </Notice>
  );
}
