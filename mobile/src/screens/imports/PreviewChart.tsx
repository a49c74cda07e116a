import type { Goal, GoalProgress, ImportEntry } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GoalChart } from "../../components/charts/GoalChart";
import { useCurrentChild } from "../../hooks/useChildren";
import { listPreviewPoints } from "./previewPoints";

/** A chart draws none of this. */
const EMPTY_READING = {
  trend: "not-enough-data",
  certainty: null,
  slopePerWeek: null,
  slopeInterval: null,
  overall: {
    trend: "not-enough-data",
    verdict: "too-early",
    recentDrop: false,
    startValue: null,
    currentValue: null,
    since: null,
  },
  latestPercent: null,
  worseThanBaseline: false,
  recentAtTarget: 0,
  success: null,
  suggestAchieved: false,
  suggestPlanReview: false,
  suggestedWindow: "all",
} satisfies Partial<GoalProgress>;

/** The goal's usual chart, with only `entries` on it. They must be oldest first, and at least one. */
export const PreviewChart = memo(function PreviewChart({
  goal,
  entries,
}: {
  goal: Goal;
  entries: ImportEntry[];
}): ReactNode {
  const { weekStartDay } = useCurrentChild();
  const points = listPreviewPoints(goal, entries, weekStartDay);
  return (
    <View style={styles.chart}>
      <GoalChart
        data={{
          goal: { ...goal, targetDate: null, history: [] },
          progress: {
            ...EMPTY_READING,
            goalId: goal.id,
            areaKey: goal.areaKey,
            status: goal.status,
            achievedAt: null,
            points,
            entryCount: entries.length,
            trackedSince: points[0]!.startedAt,
            authorAverages: [],
            locationAverages: [],
            recentPoints: [],
          },
          period: { from: null, to: entries.at(-1)!.date },
          timeZone: "UTC",
        }}
        canChooseSplit={false}
        onPressPoint={() => {}}
      />
    </View>
  );
});

const styles = StyleSheet.create({ chart: { pointerEvents: "none" } });
