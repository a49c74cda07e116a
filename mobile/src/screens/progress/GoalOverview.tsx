import {
  calculateLatestResult,
  DEFAULT_PROGRESS_WINDOW,
  listQueuedPoints,
  mergeQueuedPoints,
  type Goal,
} from "@inchstones/core";
import { memo, useState, type ReactNode } from "react";
import { GoalChart } from "../../components/charts/GoalChart";
import { WORSE_THAN_BASELINE_TAG } from "../../components/charts/trendTagList";
import { TrendTags } from "../../components/charts/TrendTags";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { StatusTag } from "../../components/StatusTag";
import { GoalHeadline } from "../../features/progress/GoalHeadline";
import { useOpenSession } from "../../features/sessions/useOpenSession";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useProgress } from "../../hooks/useProgress";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { GoalHistory } from "./GoalHistory";
import { AchievementSuggestion, GoalStatusActions } from "./GoalStatusActions";
import { LocationAverages } from "./LocationAverages";
import { UnsentEntriesNotice } from "./UnsentEntriesNotice";
import { WindowChips } from "./WindowChips";

/** Everything on Goal Detail above the list of entries. */
export const GoalOverview = memo(function GoalOverview({ goal }: { goal: Goal }): ReactNode {
  const { timeZone } = useCurrentChild();
  const [window, setWindow] = useState(DEFAULT_PROGRESS_WINDOW);
  const query = useProgress(window, goal.id);
  const revisions = useQueuedRevisions(goal.childId);
  const canManageGoals = usePermission("manageGoals");
  const openSession = useOpenSession(goal.childId);

  const hasUnsentEntries = listQueuedPoints(goal.id, revisions).length > 0;
  const chart = query.data?.[0];
  // The goal carries its own latest entry, so the headline also shows for a window that is not cached.
  const storedPoints = goal.latestEntry ? [goal.latestEntry] : [];
  const latest =
    chart?.progress ?? calculateLatestResult(goal, mergeQueuedPoints(goal.id, storedPoints, revisions));

  return (
    <>
      <WindowChips value={window} onChange={setWindow} />
      {chart?.progress.suggestAchieved && <AchievementSuggestion goal={goal} progress={chart.progress} />}
      <Panel>
        <GoalHeadline goal={goal} latestPercent={latest.latestPercent} />
        {chart ? (
          <>
            <TrendTags progress={chart.progress} />
            <GoalChart data={chart} onPressPoint={openSession} />
          </>
        ) : (
          <>
            {latest.worseThanBaseline && <StatusTag {...WORSE_THAN_BASELINE_TAG} />}
            <QueryStatus query={query} />
          </>
        )}
        {hasUnsentEntries && <UnsentEntriesNotice />}
      </Panel>
      {chart && <LocationAverages goal={goal} progress={chart.progress} />}
      <GoalHistory goal={goal} timeZone={timeZone} />
      {canManageGoals && (
        <GoalStatusActions
          goal={goal}
          isSuggestionShown={chart?.progress.suggestAchieved ?? false}
          hasUnsentEntries={hasUnsentEntries}
        />
      )}
    </>
  );
});
