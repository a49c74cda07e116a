import { WEEKDAYS } from "@inchstones/core";
import { xor } from "es-toolkit";
import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Field } from "../../components/form/Field";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette } from "../../theme";

interface WeekdaysFieldProps {
  /** ISO weekdays: Monday is 1. */
  value: number[];
  /** Never called with an empty list. */
  onChange(weekdays: number[]): void;
}

/** luxon's own weekday names rely on `formatToParts`, whose parts Hermes on iOS does not label. */
function formatWeekday(weekday: number, length: "short" | "long"): string {
  // January 2024 began on a Monday.
  return DateTime.local(2024, 1, weekday, 12).toLocaleString({ weekday: length });
}

/** Round toggles of constant width. Chips widen when ticked, which would shift the adjacent touch targets. */
export function WeekdaysField({ value, onChange }: WeekdaysFieldProps): ReactNode {
  const palette = usePalette();
  const [error, setError] = useState<string>();

  function toggleWeekday(weekday: number): void {
    const weekdays = xor(value, [weekday]);
    setError(weekdays.length === 0 ? t("reminders.lastDay") : undefined);
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <Field label={t("reminders.days")} error={error}>
      <Row wrap gap="none" role="group" aria-label={t("reminders.days")} style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          const backgroundColor = isSelected ? palette.tones.accent.solid : palette.card;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, "long")}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View
                style={[
                  styles.circle,
                  { backgroundColor, borderColor: isSelected ? backgroundColor : palette.controlBorder },
                ]}
              >
                <AppText variant="smallLabel" style={{ color: isSelected ? palette.onSolid : palette.text }}>
                  {formatWeekday(weekday, "short")}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that seven 44-point targets fit on a 360-point screen.
  row: { marginRight: -SPACE.lg },
  target: { padding: 2 },
  circle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
