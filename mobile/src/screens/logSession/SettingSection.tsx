import { LOCATION_LABELS, locationTypeSchema, type Child } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Section } from "../../components/Section";
import type { SessionDraft, UpdateDraft } from "./draft/draftSchema";
import { setDuration } from "./draft/timer";
import { FieldAnchor } from "./FieldAnchor";
import { StartFields } from "./StartFields";

const LOCATION_OPTIONS = locationTypeSchema.options.map((value) => ({
  value,
  label: LOCATION_LABELS[value],
}));

interface SettingSectionProps extends Pick<
  SessionDraft,
  "startedAt" | "durationMin" | "locationType" | "orgId"
> {
  isTimerRunning: boolean;
  orgChoices: Child["assignedOrgs"];
  startError: string | undefined;
  durationError: string | undefined;
  orgError: string | undefined;
  updateDraft: UpdateDraft;
}

export const SettingSection = memo(function SettingSection(props: SettingSectionProps): ReactNode {
  const { isTimerRunning, orgChoices, updateDraft } = props;

  function changeDuration(durationMin: string): void {
    const nowMs = Date.now();
    updateDraft((draft) => setDuration(draft, durationMin, nowMs));
  }

  return (
    <Section title="When and where">
      <FieldAnchor field="startedAt">
        <StartFields startedAt={props.startedAt} error={props.startError} updateDraft={updateDraft} />
      </FieldAnchor>
      <FieldAnchor field="durationMin">
        <LabeledInput
          label="Duration"
          unit="min"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          placeholder={isTimerRunning ? "Timer running" : undefined}
          hint={
            isTimerRunning
              ? "Filled in when you stop the timer or save. Typing here stops the timer."
              : undefined
          }
          value={isTimerRunning ? "" : props.durationMin}
          onChangeText={changeDuration}
          error={props.durationError}
        />
      </FieldAnchor>
      <Field label="Place">
        <ChipGroup
          label="Place"
          options={LOCATION_OPTIONS}
          value={props.locationType}
          onChange={(locationType) => updateDraft((draft) => ({ ...draft, locationType }))}
        />
      </Field>
      {orgChoices.length > 0 && (
        <FieldAnchor field="orgId">
          <Field
            label="Organisation"
            hint="This can't be changed once the session is sent."
            error={props.orgError}
          >
            <ChipGroup
              label="Organisation"
              options={orgChoices.map(({ id, name }) => ({ value: id, label: name }))}
              value={props.orgId}
              onChange={(orgId) => updateDraft((draft) => ({ ...draft, orgId }))}
            />
          </Field>
        </FieldAnchor>
      )}
    </Section>
  );
});
