import { memo, type ReactNode } from "react";
import { Field } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Section } from "../../components/Section";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { SESSION_RATING_LABELS } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { RatingPicker } from "./RatingPicker";

interface OutcomeSectionProps extends Pick<SessionDraft, "rating" | "whatHappened" | "nextSteps"> {
  ratingError: string | undefined;
  whatHappenedError: string | undefined;
  nextStepsError: string | undefined;
  updateDraft: UpdateDraft;
}

export const OutcomeSection = memo(function OutcomeSection(props: OutcomeSectionProps): ReactNode {
  const { updateDraft } = props;
  const isTherapist = useCurrentChild().membership.role === "therapist";

  return (
    <Section title="How it went">
      <Field label="Overall" error={props.ratingError}>
        <RatingPicker
          label="Overall"
          ratingLabels={SESSION_RATING_LABELS}
          value={props.rating}
          onChange={(rating) => updateDraft((draft) => ({ ...draft, rating }))}
        />
      </Field>
      <LabeledInput
        label="What happened (optional)"
        multiline
        value={props.whatHappened}
        onChangeText={(whatHappened) => updateDraft((draft) => ({ ...draft, whatHappened }))}
        error={props.whatHappenedError}
      />
      <LabeledInput
        label="Next steps (optional)"
        hint={isTherapist ? "The family sees this as what to practise at home." : undefined}
        multiline
        value={props.nextSteps}
        onChangeText={(nextSteps) => updateDraft((draft) => ({ ...draft, nextSteps }))}
        error={props.nextStepsError}
      />
    </Section>
  );
});
