import type { Goal, GoalProgress } from "@inchstones/core";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { GoalHeadline } from "../../features/progress/GoalHeadline";
import type { GoalSummary } from "../../features/progress/goalSummary";
import { ConcernNotice } from "../../features/progress/reading/ConcernNotice";
import { describeLengthEffect } from "../../format/progress";
import { TargetProgress } from "./TargetProgress";

interface GoalResultsProps {
  goal: Goal;
  progress: GoalProgress | undefined;
  summary: GoalSummary;
  latestPercent: number | null;
  /** The chart. */
  children: ReactNode;
}

/** A recent drop is said first. A suggestion to review the plan follows the chart that explains it. */
export function GoalResults({
  goal,
  progress,
  summary,
  latestPercent,
  children,
}: GoalResultsProps): ReactNode {
  const concernNotice = progress && <ConcernNotice progress={progress} />;
  const hasRecentDrop = progress?.overall.recentDrop;
  return (
    <>
      {hasRecentDrop && concernNotice}
      <GoalHeadline {...summary} />
      {children}
      {progress?.followsSessionLength && <Notice icon="time-outline" message={describeLengthEffect(goal)} />}
      <TargetProgress
        goal={goal}
        latestPercent={latestPercent}
        isDayOpen={progress?.recentPoints.at(-1)?.isOpen}
      />
      {!hasRecentDrop && concernNotice}
    </>
  );
}
