import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useDraftStore } from "../../hooks/useDrafts";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { sessionDraftSchema } from "../sessionDraft/draftSchema";
import { findGroupDrafts } from "../sessionDraft/group";
import { useStoredDrafts } from "../sessionDraft/useStoredDrafts";

/** For a child for whom the user can no longer log: leads to the rest of their group session, or to their drafts. */
export function KeptDraftNotice({ childId }: { childId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { drafts } = useUnsentWork();
  const { readDraft } = useDraftStore();
  const readStoredDrafts = useStoredDrafts();
  if (drafts.every((draft) => draft.childId !== childId)) return null;

  const sessionDraft = sessionDraftSchema.safeParse(readDraft(childId)?.form).data;
  const groupDrafts = sessionDraft ? findGroupDrafts([sessionDraft, ...readStoredDrafts()], childId) : [];
  const otherChildId = groupDrafts.find((draft) => draft.childId !== childId)?.childId;

  return otherChildId ? (
    <Notice icon="people-outline" message={t("unsent.kept.groupMessage")}>
      <ActionButton
        label={t("unsent.kept.groupAction")}
        variant="plain"
        onPress={() => navigation.replace("LogSession", { childId: otherChildId })}
      />
    </Notice>
  ) : (
    <Notice icon="document-text-outline" message={t("unsent.kept.message")}>
      <ActionButton
        label={t("unsent.kept.action")}
        variant="plain"
        onPress={() => navigation.navigate("Unsent")}
      />
    </Notice>
  );
}
