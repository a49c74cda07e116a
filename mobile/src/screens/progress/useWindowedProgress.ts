import { DEFAULT_PROGRESS_WINDOW, type ProgressWindow } from "@inchstones/core";
import type { ChartData } from "../../components/charts/chartAxes";
import type { QueryState } from "../../components/QueryContent";
import { useChosenWindow } from "../../features/progress/useChosenWindow";
import { useCurrentChild } from "../../hooks/useChildren";
import { useProgress } from "../../hooks/useProgress";

/** Shortest first. */
export const WINDOWS: ProgressWindow[] = ["4w", "3m", "all"];

interface WindowedProgress {
  window: ProgressWindow;
  chooseWindow(window: ProgressWindow): void;
  query: QueryState<ChartData[]>;
  /** The default window, which is cached for offline use. Read from it whatever is the same in every window. */
  defaultQuery: QueryState<ChartData[]>;
}

function suggestWindow(charts: ChartData[], goalId: string | undefined): ProgressWindow {
  const suggestions = charts
    .filter(({ goal }) => (goalId ? goal.id === goalId : goal.status !== "archived"))
    .map(({ progress }) => progress.suggestedWindow);
  return WINDOWS.findLast((window) => suggestions.includes(window)) ?? DEFAULT_PROGRESS_WINDOW;
}

/** Every goal's progress over the chosen window or, until one is chosen, the one that suits `goalId` or all goals. */
export function useWindowedProgress(goalId?: string): WindowedProgress {
  const [chosenWindow, chooseWindow] = useChosenWindow(useCurrentChild().id);
  const defaultQuery = useProgress(DEFAULT_PROGRESS_WINDOW);
  const window = chosenWindow ?? suggestWindow(defaultQuery.data ?? [], goalId);
  const query = useProgress(window);

  const isUnavailable = !query.data && (query.fetchStatus === "paused" || query.error !== null);
  if (isUnavailable && !chosenWindow) {
    return { window: DEFAULT_PROGRESS_WINDOW, chooseWindow, query: defaultQuery, defaultQuery };
  }
  return { window, chooseWindow, query, defaultQuery };
}
