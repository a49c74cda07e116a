import { DEFAULT_PROGRESS_WINDOW, type Goal, type ImportEntry } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GoalChart } from "../../components/charts/GoalChart";
import { useProgress } from "../../hooks/useProgress";

const MAX_POINT_COUNT = 120;

/** A running total is charted from its baseline. */
function listChartValues(goal: Goal, entries: ImportEntry[]): number[] {
  let total = goal.baseline;
  return entries.map(({ value }) => (goal.countBasis === "total" ? (total += value) : value));
}

/** The goal's usual chart, with only `entries` on it. They must be oldest first, and at least one. */
export const PreviewChart = memo(function PreviewChart({
  goal,
  entries,
}: {
  goal: Goal;
  entries: ImportEntry[];
}): ReactNode {
  const progress = useProgress(DEFAULT_PROGRESS_WINDOW).data?.find(
    (chart) => chart.goal.id === goal.id,
  )?.progress;
  if (!progress) return null;

  const stride = Math.ceil(entries.length / MAX_POINT_COUNT);
  const points = listChartValues(goal, entries).flatMap((value, index) =>
    index % stride === 0 || index === entries.length - 1
      ? {
          value,
          sessionId: String(index),
          startedAt: `${entries[index]!.date}T12:00:00.000Z`,
          authorKey: "",
          locationType: null,
        }
      : [],
  );
  return (
    <View style={styles.chart}>
      <GoalChart
        data={{
          goal,
          progress: {
            ...progress,
            points,
            entryCount: entries.length,
            trackedSince: points[0]!.startedAt,
            authorAverages: [],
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
