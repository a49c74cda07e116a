import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { StatusTag } from "../../components/StatusTag";
import { formatDayAndTime } from "../../format/dates";
import { useDraftStore, type Draft } from "../../hooks/useDrafts";
import { useAppNavigation } from "../../navigation/routes";
import { UnsentCard, type CardAction } from "./UnsentCard";

export function DraftCard({ draft, canLogSessions }: { draft: Draft; canLogSessions: boolean }): ReactNode {
  const { childId, sessionId } = draft;
  const navigation = useAppNavigation();
  const { removeDraft } = useDraftStore();
  const continueAction: CardAction = {
    label: "Continue",
    icon: "create-outline",
    run: () => navigation.navigate("LogSession", { childId, sessionId }),
  };

  return (
    <UnsentCard
      title={draft.childName ?? "Session"}
      subtitle={`${sessionId ? "Unfinished edit" : "Unfinished session"} · ${formatDayAndTime(draft.savedAt)}`}
      tag={<StatusTag label="Draft" icon="document-text-outline" />}
      reason={
        <AppText variant="small" tone="neutral">
          {canLogSessions
            ? "Only on this phone until you finish and save it."
            : "You can't log sessions for this child at the moment, but your text is still here."}
        </AppText>
      }
      text={draft.text}
      actions={canLogSessions ? [continueAction] : []}
      discardMessage="This draft will be removed from this phone."
      onDiscard={() => removeDraft(childId, sessionId)}
    />
  );
}
