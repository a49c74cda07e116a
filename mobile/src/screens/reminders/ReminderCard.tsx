import { WEEKDAYS } from "@inchstones/core";
import { Info } from "luxon";
import { useState, type ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { ChoiceChip } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { Field } from "../../components/form/Field";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { getDeviceTimeZone } from "../../format/dates";
import type { ReminderEditor } from "../../hooks/useReminders";
import { SPACE, usePalette, type IconName } from "../../theme";

interface WeekdaysFieldProps {
  value: number[];
  onChange(weekdays: number[]): void;
}

function WeekdaysField({ value, onChange }: WeekdaysFieldProps): ReactNode {
  const [error, setError] = useState<string>();

  function toggleWeekday(weekday: number): void {
    const weekdays = value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday];
    setError(weekdays.length === 0 ? "Keep at least one day, or turn this off." : undefined);
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <Field label="Days" error={error}>
      <Row wrap role="group" aria-label="Days">
        {Info.weekdays("short").map((name, index) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name}
            isSelected={value.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface ReminderCardProps {
  title: string;
  description: string;
  icon: IconName;
  editor: ReminderEditor;
  onToggle(enabled: boolean): void;
  /** Shown under the switch. */
  children?: ReactNode;
}

export function ReminderCard({
  title,
  description,
  icon,
  editor,
  onToggle,
  children,
}: ReminderCardProps): ReactNode {
  const palette = usePalette();
  const { reminder, errorMessage, updateReminder } = editor;
  const zoneHint =
    reminder.type === "boardDigest" && reminder.timeZone !== getDeviceTimeZone()
      ? `This is ${reminder.timeZone.replaceAll("_", " ")} time. Choose it again to use this phone's time zone.`
      : undefined;

  return (
    <Panel>
      <Column role="group" aria-label={title}>
        <Column style={styles.switchRow}>
          <ItemRow
            title={title}
            subtitle={description}
            icon={icon}
            trailing={
              <Switch
                aria-label={title}
                value={reminder.enabled}
                onValueChange={onToggle}
                hitSlop={SPACE.md}
                trackColor={{ false: palette.controlBorder, true: palette.tones.accent.solid }}
                ios_backgroundColor={palette.controlBorder}
                thumbColor="#FFFFFF"
              />
            }
          />
        </Column>
        {children}
        <ErrorNotice message={errorMessage && `That change wasn't saved. ${errorMessage}`} />
        {reminder.enabled && (
          <>
            <WeekdaysField
              value={reminder.weekdays.length > 0 ? reminder.weekdays : WEEKDAYS}
              onChange={(weekdays) => updateReminder({ weekdays })}
            />
            <DateTimeField
              label="Time"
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
