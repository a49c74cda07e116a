import type { Child, Goal, MessageKey } from "@inchstones/core";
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
  listSessionRatingLabels,
  getGoalTitle,
} from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import type { SessionDraftState } from "./useSessionDraft";

interface PartDescription {
  label: string;
  formatPart(draft: SessionDraft, child: Child): string;
}

const FIELD_DESCRIPTIONS: Record<
  MergedField,
  { labelKey: MessageKey } & Pick<PartDescription, "formatPart">
> = {
  startedAt: {
    labelKey: "sessions.fields.start",
    formatPart: ({ startedAt }, { timeZone }) => formatDateAndTime(startedAt, timeZone),
  },
  durationMin: {
    labelKey: "sessions.fields.duration",
    formatPart: ({ durationMin }) => t("sessions.minutes", { minutes: durationMin }),
  },
  locationType: {
    labelKey: "sessions.fields.place",
    formatPart: ({ locationType }) => t(`labels.location.${locationType}`),
  },
  orgId: {
    labelKey: "sessions.fields.org",
    formatPart: ({ orgId }, child) => getOrgName(child, orgId),
  },
  rating: {
    labelKey: "sessions.fields.overall",
    formatPart: ({ rating }) => listSessionRatingLabels()[(rating ?? 0) - 1] ?? "",
  },
  whatHappened: { labelKey: "sessions.fields.whatHappened", formatPart: ({ whatHappened }) => whatHappened },
  nextSteps: { labelKey: "sessions.fields.nextSteps", formatPart: ({ nextSteps }) => nextSteps },
};

function describePart(part: string, goals: Goal[]): PartDescription {
  if (isMergedField(part)) {
    const { labelKey, formatPart } = FIELD_DESCRIPTIONS[part];
    return { label: t(labelKey), formatPart };
  }
  const goal = goals.find(({ id }) => id === part);
  return {
    label: getGoalTitle(goal),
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
