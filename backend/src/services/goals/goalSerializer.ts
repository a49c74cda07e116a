import type { Goal } from "@inchstones/core";
import { omit } from "es-toolkit";
import type { CallerMembership } from "../../models/authTokenModel";
import type { GoalUsage } from "../../models/goalModel";
import type { GoalRecord } from "../../models/tables/goals";
import type { ServiceContext } from "../context";
import { listEntryData } from "./progressService";

export function serializeGoal(goal: GoalRecord, usage?: GoalUsage): Goal {
  return {
    ...omit(goal, ["editedFields", "achievedBy", "allowsHelp", "stepCount"]),
    achievedAt: goal.achievedAt?.toISOString() ?? null,
    createdAt: goal.createdAt.toISOString(),
    updatedAt: goal.updatedAt.toISOString(),
    hasEntries: usage?.hasEntries ?? false,
    latestEntry: usage?.latestEntry ?? null,
  };
}

/** `goals` with the `latestEntry` of each in its basis. */
export async function convertLatestEntries(
  context: ServiceContext,
  membership: CallerMembership,
  goals: Goal[],
): Promise<Goal[]> {
  const counts = goals.filter(({ countBasis, latestEntry }) => latestEntry && countBasis !== "session");
  if (counts.length === 0) return goals;
  const entryData = await listEntryData(context, membership, counts, { from: context.clock.now() });
  return goals.map((goal) => {
    const data = entryData[counts.indexOf(goal)];
    if (!data) return goal;
    const { recentPoints, openSpan, countedItems } = data;
    return { ...goal, latestEntry: recentPoints.at(-1) ?? null, openSpan, countedItems };
  });
}
