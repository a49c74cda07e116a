import { memo, type ReactNode } from "react";
import { Field } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Section } from "../../components/Section";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { listSessionRatingLabels } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { RatingPicker } from "./RatingPicker";

interface OutcomeSectionProps extends Pick<SessionDraft, "rating" | "whatHappened" | "nextSteps"> {
  ratingError: string | undefined;
  whatHappenedError: string | undefined;
  nextStepsError: string | undefined;
  /** Offered under "What happened". */
  summary: ReactNode;
  updateDraft: UpdateDraft;
}

export const OutcomeSection = memo(function OutcomeSection(props: OutcomeSectionProps): ReactNode {
  const { updateDraft } = props;
  const isTherapist = useCurrentChild().membership.role === "therapist";

  return (
    <Section title={t("logSession.outcome.title")}>
      <Field label={t("sessions.fields.overall")} error={props.ratingError}>
        <RatingPicker
          label={t("sessions.fields.overall")}
          ratingLabels={listSessionRatingLabels()}
          value={props.rating}
          onChange={(rating) => updateDraft((draft) => ({ ...draft, rating }))}
        />
      </Field>
      <LabeledInput
        label={t("logSession.outcome.whatHappened")}
        multiline
        value={props.whatHappened}
        onChangeText={(whatHappened) => updateDraft((draft) => ({ ...draft, whatHappened }))}
        error={props.whatHappenedError}
      />
      {props.summary}
      <LabeledInput
        label={t("logSession.outcome.nextSteps")}
        hint={isTherapist ? t("logSession.outcome.nextStepsHint") : undefined}
        multiline
        value={props.nextSteps}
        onChangeText={(nextSteps) => updateDraft((draft) => ({ ...draft, nextSteps }))}
        error={props.nextStepsError}
      />
    </Section>
  );
});
