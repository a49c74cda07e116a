import { replayStatusHistory } from "@inchstones/core";
import { setUpUpgradedServer } from "./support/releasedServer";

const { captured, getClient } = setUpUpgradedServer("format1");

async function listGoals() {
  return (await getClient("owner").get(`/children/${captured.childId}/goals`).expect(200)).body.goals;
}

test.each(["active", "achieved", "archived"])(
  "a stored %s goal gets a history that leads to its state",
  async (status) => {
    const { statusHistory, achievedAt } = (await listGoals()).find((goal) => goal.status === status);

    expect(replayStatusHistory(statusHistory)).toEqual({ status, achievedAt });
  },
);

test("only a stored count from 0 to 0 stays at or below its target", async () => {
  const goals = (await listGoals()).filter(({ staysAtOrBelow }) => staysAtOrBelow);

  expect(goals).toMatchObject([{ measureType: "count", baseline: 0, target: 0 }]);
});
