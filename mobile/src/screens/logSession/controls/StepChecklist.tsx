import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/IconButton";
import { Column, Row } from "../../../components/Layout";
import { setStepResult } from "../../../features/sessionDraft/entries";
import { formatStep } from "../../../features/sessions/sessionLabels";
import { t } from "../../../i18n";
import { SPACE } from "../../../theme";
import type { MeasureControlProps } from "../measureControls";
import { CounterRow } from "./CounterControls";
import { OutcomeButton, OUTCOMES } from "./OutcomeButton";

interface StepButtonsProps extends MeasureControlProps {
  stepIndex: number;
  onMarked?(): void;
}

/** Tapping the marked outcome again returns the step to not observed. */
function StepButtons({ goal, entry, stepIndex, updateEntry, onMarked }: StepButtonsProps): ReactNode {
  return (
    <CounterRow>
      {OUTCOMES.map((outcome) => {
        const isChecked = entry.stepResults?.[stepIndex] === outcome;
        return (
          <OutcomeButton
            key={outcome}
            goal={goal}
            outcome={outcome}
            subject={`${formatStep(goal.steps, stepIndex)}, ${goal.title}`}
            isChecked={isChecked}
            onPress={() => {
              updateEntry((current) => setStepResult(current, goal, stepIndex, isChecked ? null : outcome));
              if (!isChecked) onMarked?.();
            }}
          />
        );
      })}
    </CounterRow>
  );
}

/** One step at a time. Marking a step moves on to the next, so the thumb stays where it is. */
function StepPager(props: MeasureControlProps): ReactNode {
  const { goal, entry } = props;
  const lastIndex = goal.steps.length - 1;
  const [chosenIndex, setChosenIndex] = useState((entry.stepResults?.findLastIndex(Boolean) ?? -1) + 1);
  const stepIndex = Math.min(chosenIndex, lastIndex);

  return (
    <Column gap="none">
      <Row gap="none">
        <AppText numberOfLines={2} style={[styles.step, styles.pagedStep]}>
          {formatStep(goal.steps, stepIndex)}
        </AppText>
        <IconButton
          label={t("logSession.steps.previous", { goal: goal.title })}
          icon="chevron-back"
          disabled={stepIndex === 0}
          onPress={() => setChosenIndex(stepIndex - 1)}
        />
        <IconButton
          label={t("logSession.steps.next", { goal: goal.title })}
          icon="chevron-forward"
          disabled={stepIndex === lastIndex}
          onPress={() => setChosenIndex(stepIndex + 1)}
        />
      </Row>
      <StepButtons {...props} stepIndex={stepIndex} onMarked={() => setChosenIndex(stepIndex + 1)} />
    </Column>
  );
}

export function StepChecklist(props: MeasureControlProps): ReactNode {
  const { steps } = props.goal;
  // A damaged goal has lost its steps.
  if (steps.length === 0) return null;
  if (!props.isExpanded) return <StepPager {...props} />;
  return steps.map((_step, stepIndex) => (
    <Column key={stepIndex} gap="xs" style={styles.listedStep}>
      <AppText style={styles.step}>{formatStep(steps, stepIndex)}</AppText>
      <StepButtons {...props} stepIndex={stepIndex} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  step: { paddingLeft: SPACE.xs },
  pagedStep: { flex: 1 },
  listedStep: { marginTop: SPACE.xs },
});
