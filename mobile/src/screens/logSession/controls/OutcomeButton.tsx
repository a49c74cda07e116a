import { talliesOccurrences, type Goal } from "@inchstones/core";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { TrialOutcome } from "../../../features/sessionDraft/draftSchema";
import { t } from "../../../i18n";
import { CounterButton } from "./CounterControls";

export const OUTCOMES = ["independent", "prompted", "missed"] as const;
export const OUTCOME_TONES = { independent: "success", prompted: "blue", missed: "neutral" } as const;
const OCCURRENCE_TONES = { independent: "accent", missed: "neutral" } as const;

interface OutcomeButtonProps extends Pick<
  ComponentProps<typeof CounterButton>,
  "subject" | "figure" | "isChecked" | "onPress"
> {
  goal: Goal;
  outcome: TrialOutcome;
  showsHint?: boolean;
}

/** Scores a try or a step. The middle outcome is named by the help that the goal allows, if any. */
export function OutcomeButton({ goal, outcome, showsHint, ...props }: OutcomeButtonProps): ReactNode {
  if (talliesOccurrences(goal) && outcome !== "prompted")
    return (
      <CounterButton
        {...props}
        caption={t(`measures.occurrence.${outcome}`)}
        tone={OCCURRENCE_TONES[outcome]}
      />
    );

  const allowedHelp = outcome === "prompted" && goal.allowedHelp;
  const hintKey = allowedHelp
    ? "logSession.trials.helpCounts"
    : (`logSession.trials.${outcome}.meaning` as const);
  return (
    <CounterButton
      {...props}
      caption={allowedHelp || t(`logSession.trials.${outcome}.label`)}
      hint={showsHint ? t(hintKey) : undefined}
      tone={OUTCOME_TONES[outcome]}
      style={allowedHelp ? styles.shrinkable : undefined}
    />
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
