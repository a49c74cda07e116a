import type { ProgressWindow } from "@inchstones/core";
import { createObservable } from "../../utils/observable";
import { useObservable } from "../../utils/useObservable";

const chosenWindows = createObservable<Record<string, ProgressWindow>>({});

/** The window last chosen for a child on any screen, kept until the app closes. */
export function useChosenWindow(
  childId: string,
): [ProgressWindow | undefined, (window: ProgressWindow) => void] {
  const windowsByChildId = useObservable(chosenWindows);
  return [
    windowsByChildId[childId],
    (window) => chosenWindows.setValue({ ...windowsByChildId, [childId]: window }),
  ];
}
