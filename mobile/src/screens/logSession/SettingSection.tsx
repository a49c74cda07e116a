import { locationTypeSchema } from "@inchstones/core";
import { memo, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { LabeledInput } from "../../components/form/LabeledInput";
import { Section } from "../../components/Section";
import type { StoredSession } from "../../features/sessionDraft/credit";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { setDuration } from "../../features/sessionDraft/timer";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { OrgField } from "./OrgField";
import { StopTimerButton } from "./SessionTimer";
import { StartFields } from "./StartFields";

interface SettingSectionProps extends Pick<
  SessionDraft,
  "startedAt" | "durationMin" | "locationType" | "orgId" | "isOrgChosen" | "timer"
> {
  /** True in a group, where a change applies to every child. */
  isShared: boolean;
  /** Hides the start and the place until they are asked for, or the start is refused. */
  startsFolded: boolean;
  storedSession: StoredSession | undefined;
  startError: string | undefined;
  durationError: string | undefined;
  orgError: string | undefined;
  updateDraft: UpdateDraft;
}

export const SettingSection = memo(function SettingSection(props: SettingSectionProps): ReactNode {
  const { timer, updateDraft } = props;
  const getServerTime = useServerClock();
  const isTimerRunning = timer.status === "running";
  const [isFolded, setIsFolded] = useState(props.startsFolded);
  if (isFolded && props.startError) setIsFolded(false);

  function changeDuration(durationMin: string): void {
    const nowMs = getServerTime().getTime();
    updateDraft((draft) => setDuration(draft, durationMin, nowMs));
  }

  return (
    <Section
      title={t("logSession.setting.title")}
      description={props.isShared ? t("logSession.group.sharedSetting") : undefined}
    >
      {!isFolded && (
        <StartFields startedAt={props.startedAt} error={props.startError} updateDraft={updateDraft} />
      )}
      <LabeledInput
        label={t("sessions.fields.duration")}
        unit={t("logSession.setting.minuteUnit")}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        placeholder={isTimerRunning ? t("logSession.setting.timerPlaceholder") : undefined}
        hint={isTimerRunning ? t("logSession.setting.timerHint") : undefined}
        value={isTimerRunning ? "" : props.durationMin}
        onChangeText={changeDuration}
        error={props.durationError}
      />
      <StopTimerButton timer={timer} updateDraft={updateDraft} />
      {isFolded ? (
        <ActionButton
          label={t("logSession.setting.change")}
          icon="calendar-outline"
          variant="inline"
          onPress={() => setIsFolded(false)}
        />
      ) : (
        <Field label={t("sessions.fields.place")}>
          <ChipGroup
            label={t("sessions.fields.place")}
            options={locationTypeSchema.options.map((value) => ({
              value,
              label: t(`labels.location.${value}`),
            }))}
            value={props.locationType}
            onChange={(locationType) => updateDraft((draft) => ({ ...draft, locationType }))}
          />
        </Field>
      )}
      <OrgField
        startedAt={props.startedAt}
        orgId={props.orgId}
        isOrgChosen={props.isOrgChosen}
        storedSession={props.storedSession}
        error={props.orgError}
        updateDraft={updateDraft}
      />
    </Section>
  );
});
