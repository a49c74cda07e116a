import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { RADII, SPACE, usePalette } from "../theme";
import { AppText } from "./AppText";
import type { ChipGroupProps, ChipValue } from "./Chips";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 2;

/** Switches between a few views of one screen. A choice in a form is a ChipGroup. */
export function SegmentedPicker<Value extends ChipValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChipGroupProps<Value>): ReactNode {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.card, borderColor: palette.controlBorder };

  return (
    <Row
      wrap
      gap="none"
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.tones.neutral.tint }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={t("common.labeledValue", { label, value: option.label })}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant="smallLabel" tone={isSelected ? "accent" : "neutral"} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: "stretch", padding: TRACK_PADDING, borderRadius: RADII.control + TRACK_PADDING },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { textAlign: "center" },
});
