import { locationTypeSchema, MAX_REPEAT_WEEKS } from "@inchstones/core";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useCredentials } from "../../auth/AccountProvider";
import { ChipGroup } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { Field } from "../../components/form/Field";
import { FormChips, FormDate, FormInput } from "../../components/form/FormFields";
import { describeRepeat } from "../../features/schedule/visitText";
import { getDeviceTimeZone } from "../../format/dates";
import { formatZoneName } from "../../format/timeZones";
import { t } from "../../i18n";
import {
  getDefaultCredit,
  PRIVATE_CREDIT,
  type AppointmentFormInput,
  type AppointmentFormOutput,
} from "./appointmentForm";
import type { Provider } from "./useScheduleSubject";

interface FieldsProps {
  control: Control<AppointmentFormInput, unknown, AppointmentFormOutput>;
}

export function ProviderFields({
  control,
  providers,
  canChooseCredit,
}: FieldsProps & { providers: Provider[]; canChooseCredit: boolean }): ReactNode {
  const { field: therapist, fieldState } = useController({ control, name: "therapistId" });
  const { field: credit } = useController({ control, name: "credit" });
  const findProvider = (id: string): Provider | undefined => providers.find(({ userId }) => userId === id);
  const orgs = findProvider(therapist.value)?.orgs ?? [];
  const { user } = useCredentials();
  const isOwnOnly = providers.length === 1 && therapist.value === user.id;

  function chooseTherapist(therapistId: string): void {
    therapist.onChange(therapistId);
    credit.onChange(getDefaultCredit(findProvider(therapistId)));
  }

  return (
    <>
      {!isOwnOnly && (
        <Field label={t("schedule.fields.therapist")} error={fieldState.error?.message}>
          <ChipGroup
            label={t("schedule.fields.therapist")}
            options={providers.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
            value={therapist.value}
            onChange={chooseTherapist}
          />
        </Field>
      )}
      {canChooseCredit && orgs.length > 0 && (
        <FormChips
          control={control}
          name="credit"
          label={t("sessions.fields.org")}
          hint={t("schedule.fields.creditHint")}
          options={[
            ...orgs.map(({ id, name }) => ({ value: id, label: name })),
            { value: PRIVATE_CREDIT, label: t("sessions.org.none") },
          ]}
        />
      )}
    </>
  );
}

export function PatternFields({ control, timeZone }: FieldsProps & { timeZone: string }): ReactNode {
  const isRepeating = Boolean(useWatch({ control, name: "repeatWeeks" }));
  const date = useController({ control, name: "date" });
  const time = useController({ control, name: "time" });
  return (
    <>
      <DateTimeField
        label={t(isRepeating ? "schedule.fields.firstDate" : "schedule.fields.date")}
        mode="date"
        error={date.fieldState.error?.message}
        value={date.field.value}
        onChange={date.field.onChange}
      />
      <DateTimeField
        label={t("schedule.fields.time")}
        mode="time"
        hint={
          timeZone === getDeviceTimeZone()
            ? undefined
            : t("schedule.fields.zoneHint", { zone: formatZoneName(timeZone) })
        }
        error={time.fieldState.error?.message}
        value={time.field.value || null}
        onChange={time.field.onChange}
      />
      <FormInput
        control={control}
        name="durationMin"
        label={t("sessions.fields.duration")}
        unit={t("logSession.setting.minuteUnit")}
        inputMode="numeric"
      />
      <FormChips
        control={control}
        name="locationType"
        label={t("sessions.fields.place")}
        options={locationTypeSchema.options.map((value) => ({ value, label: t(`labels.location.${value}`) }))}
      />
      <FormChips
        control={control}
        name="repeatWeeks"
        label={t("schedule.fields.repeat")}
        options={range(MAX_REPEAT_WEEKS + 1).map((weekCount) => ({
          value: String(weekCount || ""),
          label: describeRepeat(weekCount),
        }))}
      />
      {isRepeating && <FormDate control={control} name="lastDate" label={t("schedule.fields.lastDate")} />}
    </>
  );
}
