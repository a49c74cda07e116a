import { MINUTE_MS } from "@inchstones/core";
import { act, renderHook } from "@testing-library/react-native";
import { useState } from "react";
import { IDLE_TIMER, pauseTimer, setDuration, startTimer } from "../src/features/sessionDraft/timer";
import { useFinishStep } from "../src/screens/logSession/useFinishStep";

let mockNowMs;
jest.mock("../src/hooks/useServerClock", () => ({ useServerClock: () => () => new Date(mockNowMs) }));

const RUNNING_DRAFT = startTimer(
  { timer: IDLE_TIMER, durationMin: "45", untimedDurationMin: null, rating: null, entries: [] },
  0,
);

/** Finishes at minute 10, applies `update` to the draft, and goes back to the goals. */
function finishAndReturn(initialDraft, update = (draft) => draft) {
  const { result } = renderHook(() => {
    const [draft, setDraft] = useState(initialDraft);
    return { draft, setDraft, ...useFinishStep([draft], setDraft) };
  });
  mockNowMs = 10 * MINUTE_MS;
  act(() => result.current.finishSession());
  act(() => result.current.setDraft(update));
  act(() => result.current.returnToGoals());
  return result;
}

test("the time after going back from Finish counts", () => {
  const result = finishAndReturn(RUNNING_DRAFT);

  mockNowMs = 40 * MINUTE_MS;
  act(() => result.current.finishSession());

  expect(result.current.draft.durationMin).toBe("40");
});

test.each([
  ["a rating", (draft) => ({ ...draft, rating: 4 })],
  ["a typed duration", (draft) => setDuration(draft, "30", mockNowMs)],
])("going back after %s leaves the timer stopped", (_input, update) => {
  expect(finishAndReturn(RUNNING_DRAFT, update).current.draft.timer.status).toBe("stopped");
});

test("going back leaves a paused timer paused", () => {
  expect(finishAndReturn(pauseTimer(RUNNING_DRAFT, MINUTE_MS)).current.draft.timer.status).toBe("paused");
});
