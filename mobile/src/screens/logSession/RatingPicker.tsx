import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { useDevice } from "../../device/DeviceContext";
import { formatNumber } from "../../format/numbers";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE, usePalette } from "../../theme";

const RATINGS = [1, 2, 3, 4, 5];
/** The longest label, in characters at the default text size, that fits under its number on a narrow phone. */
const MAX_INLINE_LABEL_LENGTH = 6;

interface RatingPickerProps {
  /** What is rated. Each option repeats it, because screen readers on phones skip the label of a group. */
  label: string;
  /** Words for ratings 1 to 5, or empty. */
  ratingLabels: string[];
  value: number | null;
  onChange(value: number): void;
}

export function RatingPicker({ label, ratingLabels, value, onChange }: RatingPickerProps): ReactNode {
  const palette = usePalette();
  const { playTapFeedback } = useDevice();
  const { fontScale } = useWindowDimensions();
  const isStacked = ratingLabels.some((words) => words.length * fontScale > MAX_INLINE_LABEL_LENGTH);
  const { solid } = palette.tones.accent;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.inlineGroup]}>
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        const words = ratingLabels[rating - 1];
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={
              words
                ? t("logSession.rating.withWords", { rating, words, label })
                : t("logSession.rating.withoutWords", { rating, label })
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
              {formatNumber(rating)}
            </AppText>
            {words ? (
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
