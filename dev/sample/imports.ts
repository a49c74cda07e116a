import { randomUUID } from "node:crypto";
import { MEASURES } from "@inchstones/core";
import { clamp } from "es-toolkit";
import type { DateTime } from "luxon";
import type { SampleChild } from "./circles";
import type { SamplePerson } from "./people";

/** One for each week, around the baseline. */
const DEVIATIONS = [0, -1, 0, 1, 0, 0, -1, 1];

/** Made-up results for the child's first goal, from the weeks before `firstDay`. */
export async function importEarlierResults(
  owner: SamplePerson,
  child: SampleChild,
  firstDay: DateTime<true>,
): Promise<void> {
  const { id: goalId, baseline, measureType } = child.goals[0]!;
  const { min, max } = MEASURES[measureType];
  const entries = DEVIATIONS.map((deviation, index) => ({
    goalId,
    date: firstDay.minus({ weeks: DEVIATIONS.length - index }).toISODate(),
    value: clamp(Number(baseline) + deviation, min, max),
  }));
  await owner.callEndpoint("createImport", { id: child.id }, { id: randomUUID(), entries });
}
