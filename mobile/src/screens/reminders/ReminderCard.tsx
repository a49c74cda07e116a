import { WEEKDAYS } from "@inchstones/core";
import type { ReactNode } from "react";
import { DateTimeField } from "../../components/form/DateTimeField";
import { ErrorNotice } from "../../components/Notice";
import { SwitchCard, type SwitchCardProps } from "../../components/SwitchCard";
import { getDeviceTimeZone } from "../../format/dates";
import { formatZoneName } from "../../format/timeZones";
import type { ReminderEditor } from "../../hooks/useReminders";
import { t } from "../../i18n";
import { WeekdaysField } from "./WeekdaysField";

interface ReminderCardProps extends Omit<SwitchCardProps, "isOn"> {
  editor: ReminderEditor;
}

export function ReminderCard({ editor, children, ...cardProps }: ReminderCardProps): ReactNode {
  const { reminder, errorMessage, updateReminder } = editor;
  const zoneHint =
    reminder.type === "boardDigest" && reminder.timeZone !== getDeviceTimeZone()
      ? t("reminders.zoneHint", { zone: formatZoneName(reminder.timeZone) })
      : undefined;

  return (
    <SwitchCard {...cardProps} isOn={reminder.enabled}>
      {children}
      <ErrorNotice message={errorMessage && t("reminders.notSaved", { reason: errorMessage })} />
      {reminder.enabled && (
        <>
          <WeekdaysField
            value={reminder.weekdays.length > 0 ? reminder.weekdays : WEEKDAYS}
            onChange={(weekdays) => updateReminder({ weekdays })}
          />
          <DateTimeField
            label={t("reminders.time")}
            mode="time"
            hint={zoneHint}
            value={reminder.time}
            onChange={(time) => updateReminder({ time })}
          />
        </>
      )}
    </SwitchCard>
  );
}
