import { WEEKDAYS } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { DateTimeField } from "../../components/form/DateTimeField";
import { ItemRow } from "../../components/ItemRow";
import { Column } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { getDeviceTimeZone } from "../../format/dates";
import type { ReminderEditor } from "../../hooks/useReminders";
import { t } from "../../i18n";
import { SPACE, usePalette, type IconName, type ToneName } from "../../theme";
import { WeekdaysField } from "./WeekdaysField";

interface ReminderCardProps {
  title: string;
  description: string;
  icon: IconName;
  tone: ToneName;
  editor: ReminderEditor;
  onToggle(enabled: boolean): void;
  /** Shown under the switch. */
  children?: ReactNode;
}

export function ReminderCard({
  title,
  description,
  icon,
  tone,
  editor,
  onToggle,
  children,
}: ReminderCardProps): ReactNode {
  const palette = usePalette();
  const { reminder, errorMessage, updateReminder } = editor;
  const zoneHint =
    reminder.type === "boardDigest" && reminder.timeZone !== getDeviceTimeZone()
      ? t("reminders.zoneHint", { zone: reminder.timeZone.replaceAll("_", " ") })
      : undefined;

  return (
    <Panel>
      <Column role="group" aria-label={title}>
        <Column style={styles.switchRow}>
          <ItemRow
            title={title}
            subtitle={description}
            icon={icon}
            tone={tone}
            trailing={
              <Switch
                aria-label={title}
                value={reminder.enabled}
                onValueChange={onToggle}
                hitSlop={SPACE.md}
                trackColor={{ false: palette.controlBorder, true: palette.tones.accent.solid }}
                ios_backgroundColor={palette.controlBorder}
                thumbColor={palette.isDark ? palette.text : palette.card}
              />
            }
          />
        </Column>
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
      </Column>
    </Panel>
  );
}

// Cancels ItemRow's own padding, since the panel has some.
const styles = StyleSheet.create({ switchRow: { marginVertical: -SPACE.md } });
