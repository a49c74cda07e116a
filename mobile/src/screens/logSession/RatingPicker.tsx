import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { useDevice } from "../../device/DeviceContext";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE, usePalette } from "../../theme";

const LEVEL_COUNT = 5;
/** The longest label, in characters at the default text size, that fits under its number on a narrow phone. */
const MAX_INLINE_LABEL_LENGTH = 6;

interface RatingPickerProps {
  /** What is rated. Each option repeats it, because screen readers on phones skip the label of a group. */
  label: string;
  /** The lowest of the five levels. */
  min?: number;
  /** Words for each level, or empty. */
  ratingLabels: string[];
  /** Keeps to one row, by leaving out words that do not fit in it. */
  isCompact?: boolean;
  value: number | null;
  onChange(value: number): void;
}

export function RatingPicker({
  label,
  min = 1,
  ratingLabels,
  isCompact,
  value,
  onChange,
}: RatingPickerProps): ReactNode {
  const palette = usePalette();
  const { playTapFeedback } = useDevice();
  const { fontScale } = useWindowDimensions();
  const hasLongWords = ratingLabels.some((words) => words.length * fontScale > MAX_INLINE_LABEL_LENGTH);
  const isStacked = hasLongWords && !isCompact;
  const { solid } = palette.tones.accent;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.inlineGroup]}>
      {range(min, min + LEVEL_COUNT).map((rating) => {
        const isSelected = rating === value;
        const words = ratingLabels[rating - min];
        const figure =
          min < 0 ? formatGoalValue({ measureType: "attainment", unit: "" }, rating) : formatNumber(rating);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={
              words
                ? t("logSession.rating.withWords", { rating: figure, words, label })
                : t(min < 0 ? "logSession.rating.level" : "logSession.rating.withoutWords", {
                    rating: figure,
                    label,
                  })
            }
            aria-checked={isSelected}
            onPress={() => {
              playTapFeedback();
              onChange(rating);
            }}
            style={[
              styles.option,
              isStacked ? styles.stackedOption : styles.inlineOption,
              isSelected
                ? { backgroundColor: solid, borderColor: solid }
                : { borderColor: palette.controlBorder },
            ]}
          >
            <AppText variant="subheading" style={[styles.number, isSelected && { color: palette.onSolid }]}>
              {figure}
            </AppText>
            {words && (isStacked || !hasLongWords) ? (
              <AppText
                variant={isStacked ? "body" : "small"}
                style={[styles.words, isSelected && { color: palette.onSolid }]}
              >
                {words}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  inlineGroup: { flexDirection: "row" },
  option: { alignItems: "center", borderRadius: RADII.control, borderWidth: 1, paddingVertical: SPACE.xs },
  inlineOption: { flex: 1, minHeight: SIZES.largeControl, justifyContent: "center" },
  stackedOption: { flexDirection: "row", gap: SPACE.md, paddingHorizontal: SPACE.lg },
  number: { fontVariant: ["tabular-nums"] },
  words: { flexShrink: 1 },
});
