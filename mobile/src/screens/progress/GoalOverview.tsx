import { calculateLatestResult, listQueuedEntries, mergeQueuedWork, type Goal } from "@inchstones/core";
import { useNavigationState } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import type { ChartData } from "../../components/charts/chartAxes";
import { listBaselineTags } from "../../components/charts/trendTagList";
import { Grid } from "../../components/Grid";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { listStatusTags, summarizeGoal } from "../../features/progress/goalSummary";
import { findCelebration } from "../../features/progress/reading/readingText";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useQueuedWork } from "../../hooks/useQueuedWork";
import { GoalHistory } from "./GoalHistory";
import { GoalResults } from "./GoalResults";
import { AchievementSuggestion, GoalStatusActions } from "./GoalStatusActions";
import { GoalTerms } from "./GoalTerms";
import { LocationAverages } from "./LocationAverages";
import { NextStageOffer, StageLadder } from "./StageLadder";
import { StepGrid } from "./StepGrid";
import { UnsentEntriesNotice } from "./UnsentEntriesNotice";
import { useWindowedProgress } from "./useWindowedProgress";
import { WindowChart } from "./WindowChart";
import { WindowControl } from "./WindowControl";

/** Everything on Goal Detail above the list of entries. */
export const GoalOverview = memo(function GoalOverview({ goal }: { goal: Goal }): ReactNode {
  const { timeZone } = useCurrentChild();
  // Opened from Progress, it keeps the window that suits all goals.
  const isAboveProgress = useNavigationState(({ routes }) => routes.some(({ name }) => name === "Progress"));
  const { window, chooseWindow, query, defaultQuery } = useWindowedProgress(
    isAboveProgress ? undefined : goal.id,
  );
  const work = useQueuedWork();
  const canManageGoals = usePermission("manageGoals");

  const findChart = (charts?: ChartData[]): ChartData | undefined =>
    charts?.find(({ progress }) => progress.goalId === goal.id);
  const chart = findChart(query.data);
  // Only the default window is kept current in the cache. Offline, another may be weeks old.
  const anyWindowChart = findChart(defaultQuery.data) ?? chart;
  const progress = anyWindowChart?.progress;
  const hasUnsentEntries = listQueuedEntries(goal, work).length > 0;
  // The goal carries its own latest entry, so its result also shows when no window is cached.
  const storedPoints = goal.latestEntry ? [goal.latestEntry] : [];
  const latest = progress ?? calculateLatestResult(goal, mergeQueuedWork(goal, storedPoints, work));
  const summary = anyWindowChart
    ? summarizeGoal(anyWindowChart)
    : { tags: [...listBaselineTags(latest.worseThanBaseline), ...listStatusTags(goal)], headline: "" };
  const isSuggestionShown = Boolean(
    progress && (progress.suggestAchieved || findCelebration(goal, progress)),
  );

  return (
    <Grid>
      <Panel>
        <GoalResults goal={goal} progress={progress} summary={summary} latestPercent={latest.latestPercent}>
          <WindowControl value={window} onChange={chooseWindow} />
          {chart ? <WindowChart chart={chart} window={window} /> : <QueryStatus query={query} />}
        </GoalResults>
        {hasUnsentEntries && <UnsentEntriesNotice />}
      </Panel>
      <Column gap="md">
        <GoalTerms goal={goal} progress={progress} />
        {progress && isSuggestionShown && <AchievementSuggestion goal={goal} progress={progress} />}
        <NextStageOffer goal={goal} />
        {goal.steps.length > 0 && <StepGrid goal={goal} />}
        <StageLadder goal={goal} />
        {chart && <LocationAverages goal={goal} progress={chart.progress} />}
        <GoalHistory goal={goal} timeZone={timeZone} />
        {canManageGoals && (
          <GoalStatusActions
            goal={goal}
            isSuggestionShown={isSuggestionShown}
            hasUnsentEntries={hasUnsentEntries}
          />
        )}
      </Column>
    </Grid>
  );
});
