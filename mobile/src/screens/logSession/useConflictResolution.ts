import { LOCATION_LABELS, type Child, type Goal } from "@inchstones/core";
import { useConflictChoice } from "../../components/ConflictProvider";
import {
  findEntry,
  isMergedField,
  keepOwnPart,
  listConflicts,
  takeCurrentPart,
  type MergedField,
} from "../../features/sessionDraft/baseVersion";
import { describeValue } from "../../features/sessionDraft/describeDraft";
import type { SessionDraft } from "../../features/sessionDraft/draftSchema";
import {
  formatDateAndTime,
  getOrgName,
  SESSION_RATING_LABELS,
  UNAVAILABLE_GOAL_TITLE,
} from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import type { SessionDraftState } from "./useSessionDraft";

interface PartDescription {
  label: string;
  formatPart(draft: SessionDraft, child: Child): string;
}

const FIELD_DESCRIPTIONS: Record<MergedField, PartDescription> = {
  startedAt: {
    label: "Start",
    formatPart: ({ startedAt }, { timeZone }) => formatDateAndTime(startedAt, timeZone),
  },
  durationMin: { label: "Duration", formatPart: ({ durationMin }) => `${durationMin} min` },
  locationType: { label: "Place", formatPart: ({ locationType }) => LOCATION_LABELS[locationType] },
  orgId: {
    label: "Organisation",
    formatPart: ({ orgId }, child) => getOrgName(child, orgId),
  },
  rating: { label: "Overall", formatPart: ({ rating }) => SESSION_RATING_LABELS[(rating ?? 0) - 1] ?? "" },
  whatHappened: { label: "What happened", formatPart: ({ whatHappened }) => whatHappened },
  nextSteps: { label: "Next steps", formatPart: ({ nextSteps }) => nextSteps },
};

function describePart(part: string, goals: Goal[]): PartDescription {
  if (isMergedField(part)) return FIELD_DESCRIPTIONS[part];
  const goal = goals.find(({ id }) => id === part);
  return {
    label: goal?.title ?? UNAVAILABLE_GOAL_TITLE,
    formatPart(draft) {
      const entry = findEntry(draft, part);
      return entry ? `${describeValue(entry, goal)}\n${entry.note}`.trim() : "";
    },
  };
}

/**
 * Returns a function that asks about each part that both the draft and a newer version have changed.
 * It resolves to false if the author closes a question without choosing.
 */
export function useConflictResolution(
  { getLatestDraft, getBaseDraft, updateDraft }: SessionDraftState,
  goals: Goal[],
): () => Promise<boolean> {
  const child = useCurrentChild();
  const requestChoice = useConflictChoice();

  return async function resolveConflicts(): Promise<boolean> {
    const draft = getLatestDraft();
    const current = getBaseDraft();
    const [part] = listConflicts(draft, current);
    if (!part) return true;

    const { label, formatPart } = describePart(part, goals);
    const ownText = formatPart(draft, child);
    const currentText = formatPart(current, child);
    const canKeepBoth =
      (part === "whatHappened" || part === "nextSteps") && ownText !== "" && currentText !== "";
    const choice = await requestChoice({ label, ownText, currentText, canKeepBoth });
    if (!choice) return false;

    if (choice === "both") updateDraft((latest) => ({ ...latest, [part]: `${currentText}\n\n${ownText}` }));
    updateDraft((latest) => (choice === "current" ? takeCurrentPart : keepOwnPart)(latest, current, part));
    return resolveConflicts();
  };
}
