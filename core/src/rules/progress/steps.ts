import type { StepResult } from "../../validators/sessionInput";

const STUCK_OBSERVATION_COUNT = 3;

/** Whether a step needed help or was missed each of the last three times it was observed. `results` is oldest first. */
export function isStepStuck(results: StepResult[]): boolean {
  const recent = results.filter(Boolean).slice(-STUCK_OBSERVATION_COUNT);
  return recent.length === STUCK_OBSERVATION_COUNT && !recent.includes("independent");
}
