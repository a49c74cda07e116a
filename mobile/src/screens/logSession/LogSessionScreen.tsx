import { useState, type ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { useAllGoals } from "../../hooks/useAllGoals";
import { usePermission } from "../../hooks/useChildren";
import type { ScreenProps } from "../../navigation/routes";
import { EditSessionForm } from "./EditSessionForm";
import { GroupSavedPage, type SavedSession } from "./group/GroupSavedPage";
import { NewSessionForm } from "./NewSessionForm";
import { ViewOnlyPage } from "./ViewOnlyPage";

export function LogSessionScreen({ route }: ScreenProps<"LogSession">): ReactNode {
  const { childId, sessionId } = route.params;
  const canLog = usePermission("logSession");
  const goalsQuery = useAllGoals(childId);
  const [discardCount, setDiscardCount] = useState(0);
  const [savedGroup, setSavedGroup] = useState<SavedSession[]>();

  if (savedGroup) return <GroupSavedPage sessions={savedGroup} />;

  if (!canLog) return <ViewOnlyPage />;

  if (!goalsQuery.data) {
    return (
      <Page>
        <QueryStatus query={goalsQuery} />
      </Page>
    );
  }

  const formKey = `${childId}/${sessionId}/${discardCount}`;
  const formProps = {
    goals: goalsQuery.data.goals,
    onDiscarded: (): void => setDiscardCount(discardCount + 1),
  };
  return (
    <DraftFormBoundary key={formKey}>
      {sessionId ? (
        <EditSessionForm {...formProps} sessionId={sessionId} />
      ) : (
        <NewSessionForm {...formProps} preset={route.params} onGroupSaved={setSavedGroup} />
      )}
    </DraftFormBoundary>
  );
}
