import { randomUUID } from "node:crypto";
import { createBlankDraft } from "../../../mobile/src/features/sessionDraft/createDraft";
import { validateDraft } from "../../../mobile/src/features/sessionDraft/validateDraft";

export const NOW = new Date("2026-11-02T15:00:00.000Z");
export const CHILD = { dob: "2022-03-01", timeZone: "UTC", assignmentPeriods: [] };

export function buildGoal(overrides = {}) {
  return {
    id: randomUUID(),
    title: "Stack five blocks",
    measureType: "percent",
    unit: "",
    ratingLabels: [],
    allowedHelp: "",
    countBasis: "session",
    episodeSummary: "total",
    steps: [],
    status: "active",
    ...overrides,
  };
}

/** A valid draft with a blank entry for each of `goals`. */
export function buildDraft(goals = [], overrides = {}) {
  const setup = { goalIds: goals.map(({ id }) => id), locationType: "clinic", durationMin: 45 };
  const draft = createBlankDraft({ childId: randomUUID(), goals, setup, now: NOW, generateId: randomUUID });
  return { ...draft, rating: 4, ...overrides };
}

export function runValidation(draft, goals = [], overrides = {}) {
  return validateDraft(draft, {
    goals,
    child: CHILD,
    serverTime: NOW,
    ...overrides,
  });
}
