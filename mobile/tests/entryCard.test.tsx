import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { ConfirmProvider } from "../src/components/ConfirmProvider";
import { DeviceContext } from "../src/device/DeviceContext";
import { addGoals } from "../src/features/sessionDraft/entries";
import { CurrentChildContext } from "../src/hooks/useChildren";
import { EntryCard } from "../src/screens/logSession/EntryCard";

jest.mock("../src/hooks/useSessionQueue", () => ({ useQueuedRevisions: () => [] }));
jest.mock("../src/hooks/usePractices", () => ({ usePractices: () => [], usePracticeCalendar: () => ({}) }));
jest.mock("../src/hooks/useServerClock", () => {
  const getTime = () => new Date();
  return { useServerClock: () => getTime };
});

const TITLE = "Stack five blocks";

function StatefulCard({ goal }) {
  const [draft, updateDraft] = useState(() => addGoals({ entries: [] }, [goal], () => "entry"));
  return (
    <EntryCard
      goal={goal}
      entry={draft.entries[0]}
      error={undefined}
      isExpandedByDefault
      updateDraft={updateDraft}
    />
  );
}

async function renderCard(measureType: string, overrides = {}) {
  const device = { announceMessage: jest.fn(), playTapFeedback: jest.fn() };
  const goal = {
    id: "goal",
    title: TITLE,
    areaKey: "motor",
    measureType,
    unit: "blocks",
    ratingLabels: [],
    allowedHelp: "",
    countBasis: "session",
    episodeSummary: "total",
    steps: ["Pick one up"],
    ...overrides,
  };
  render(
    <DeviceContext value={device}>
      <CurrentChildContext value={{ timeZone: "UTC", membership: {} }}>
        <ConfirmProvider>
          <StatefulCard goal={goal} />
        </ConfirmProvider>
      </CurrentChildContext>
    </DeviceContext>,
  );
  await screen.findByText(TITLE);
  return { getAnnouncements: () => device.announceMessage.mock.calls.flat() };
}

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

test("each change of a tally is announced, and opening it is not", async () => {
  const { getAnnouncements } = await renderCard("percent");

  for (const text of ["Independent", "Missed"]) await pressText(text);
  await act(async () => fireEvent.press(screen.getByLabelText(/^Undo/)));

  expect(getAnnouncements()).toEqual([
    "1 of 1, 100% independent",
    "1 of 2, 50% independent",
    "1 of 1, 100% independent",
  ]);
});

test("each change of a count is announced", async () => {
  const { getAnnouncements } = await renderCard("count");

  for (const text of ["Add one", "Add one"]) await pressText(text);

  expect(getAnnouncements()).toEqual(["1 blocks", "2 blocks"]);
});

test.each([
  ["percent", ["Independent", "Adjust"]],
  ["count", ["Add one"]],
  ["rating", ["3"]],
  ["duration", ["Start timing"]],
  ["steps", ["Prompted"]],
  ["attainment", ["+1"]],
])("every control of a %s goal names the goal", async (measureType, pressedTexts) => {
  await renderCard(measureType);
  for (const text of pressedTexts) await pressText(text);

  for (const control of screen.getAllByRole(/button|radio|checkbox/))
    expect(control).toHaveAccessibleName(new RegExp(TITLE));
});

test.each(["No tries yet", "Tap once for each try"])(
  "%j keeps to one line without shrinking, which can make it 4 points on iOS",
  async (text) => {
    await renderCard("percent");

    const { adjustsFontSizeToFit, numberOfLines } = screen.getByText(text).props;

    expect([adjustsFontSizeToFit, numberOfLines]).toEqual([undefined, 1]);
  },
);

test("the last value wraps instead of being cut", async () => {
  await renderCard("percent", {
    latestEntry: { sessionId: "session", startedAt: "2026-03-02T10:00:00Z", value: 50 },
  });

  expect(screen.getByText(/^Last: 50%/).props.numberOfLines).toBeUndefined();
});

test("a count of different items counts each typed name once", async () => {
  const { getAnnouncements } = await renderCard("count", { countsDistinct: true });

  await act(async () => fireEvent.changeText(screen.getByLabelText(/^Which ones/), "red, blue, Red"));

  expect(getAnnouncements()).toEqual(["2 blocks"]);
});

test("a percent that should fall tallies what happened", async () => {
  const { getAnnouncements } = await renderCard("percent", { baseline: 60, target: 20 });

  for (const text of ["Didn't happen", "Happened"]) await pressText(text);

  expect(getAnnouncements()).toEqual(["0 of 1, 0%", "1 of 2, 50%"]);
});

test.each([
  ["total", 1],
  ["average", 0],
])("a duration that keeps the %s has %i None buttons", async (episodeSummary, expectedCount) => {
  await renderCard("duration", { episodeSummary });

  expect(screen.queryAllByText("None")).toHaveLength(expectedCount);
});
