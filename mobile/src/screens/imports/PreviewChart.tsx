import { DEFAULT_PROGRESS_WINDOW, type Goal, type ImportEntry } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GoalChart } from "../../components/charts/GoalChart";
import { useCurrentChild } from "../../hooks/useChildren";
import { useProgress } from "../../hooks/useProgress";
import { listPreviewPoints } from "./previewPoints";

/** The goal's usual chart, with only `entries` on it. They must be oldest first, and at least one. */
export const PreviewChart = memo(function PreviewChart({
  goal,
  entries,
}: {
  goal: Goal;
  entries: ImportEntry[];
}): ReactNode {
  const { weekStartDay } = useCurrentChild();
  const progress = useProgress(DEFAULT_PROGRESS_WINDOW).data?.find(
    (chart) => chart.goal.id === goal.id,
  )?.progress;
  if (!progress) return null;

  const points = listPreviewPoints(goal, entries, weekStartDay);
  return (
    <View style={styles.chart}>
      <GoalChart
        data={{
          goal: { ...goal, targetDate: null, history: [] },
          progress: {
            ...progress,
            points,
            entryCount: entries.length,
            trackedSince: points[0]!.startedAt,
            authorAverages: [],
            changeMarks: [],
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
