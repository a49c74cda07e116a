import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useCurrentChild } from "../../hooks/useChildren";
import { useHasDraft } from "../../hooks/useHasDraft";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** Renders nothing unless the phone holds a draft of comments for the review. */
export function UnsavedTextNotice({ reviewId, canSave }: { reviewId: string; canSave: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const hasDraft = useHasDraft(useCurrentChild().id, reviewId, "review");
  if (!hasDraft) return null;
  if (canSave) return <Notice tone="warning" icon="create-outline" message={t("reviews.draft.unsaved")} />;
  return (
    <Notice tone="warning" icon="create-outline" message={t("reviews.draft.kept")}>
      <ActionButton
        label={t("reviews.draft.open")}
        variant="plain"
        onPress={() => navigation.navigate("Unsent")}
      />
    </Notice>
  );
}
