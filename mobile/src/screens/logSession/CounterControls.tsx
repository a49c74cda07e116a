import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { useDevice } from "../../device/DeviceContext";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE, usePalette, type ToneName } from "../../theme";

const BUTTON_HEIGHT = 76;
const MIN_BUTTON_WIDTH = 70;

// Screen readers on phones skip the label of a group, so each control names its goal.

interface CounterButtonProps {
  goalTitle: string;
  figure: string;
  caption: string;
  /** Plain words for a clinical `caption`. */
  hint?: string;
  tone: ToneName;
  /** The button's share of the row's spare width. */
  flexGrow?: number;
  disabled?: boolean;
  onPress(): void;
}

/** A large tap target with haptic feedback, for use without looking at the screen. */
export function CounterButton({
  goalTitle,
  figure,
  caption,
  hint,
  tone,
  flexGrow = 1,
  disabled,
  onPress,
}: CounterButtonProps): ReactNode {
  const palette = usePalette();
  const { solid, tint } = palette.tones[tone];
  const colors =
    tone === "accent"
      ? { backgroundColor: tint, borderColor: solid }
      : { borderColor: palette.controlBorder };
  const { playTapFeedback } = useDevice();

  return (
    <Touchable
      aria-label={`${[figure, caption, hint].filter(Boolean).join(" ")}: ${goalTitle}`}
      disabled={disabled}
      onPress={() => {
        playTapFeedback();
        onPress();
      }}
      style={[styles.button, colors, { flexGrow }]}
    >
      <AppText variant="title" tone={tone} numberOfLines={1}>
        {figure}
      </AppText>
      <AppText variant="smallLabel" tone={tone} numberOfLines={1}>
        {caption}
      </AppText>
      {hint ? (
        <AppText variant="small" tone={tone} numberOfLines={1}>
          {hint}
        </AppText>
      ) : null}
    </Touchable>
  );
}

/** Skips the first `message`, or a form would announce each of its totals as it opens. */
function useChangeAnnouncement(message: string): void {
  const { announceMessage } = useDevice();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [announceMessage, message]);
}

interface CounterReadoutProps {
  goalTitle: string;
  total: string;
  caption: string;
  isBlank: boolean;
  canUndo: boolean;
  onUndo(): void;
}

/** The running total. Each text is one line, so that the buttons below it never move. */
export function CounterReadout(props: CounterReadoutProps): ReactNode {
  const { goalTitle, total, caption, isBlank, canUndo, onUndo } = props;
  useChangeAnnouncement(`${total}, ${caption}`);

  return (
    <Row>
      <Column fill gap="none">
        <AppText
          variant="heading"
          tone={isBlank ? "neutral" : undefined}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fittedText}
        >
          {total}
        </AppText>
        <AppText
          variant="small"
          tone="neutral"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fittedText}
        >
          {caption}
        </AppText>
      </Column>
      <ActionButton
        label={t("common.undo")}
        accessibilityLabel={t("logSession.entry.undoFor", { goal: goalTitle })}
        icon="arrow-undo-outline"
        variant="tinted"
        tone="neutral"
        disabled={!canUndo}
        onPress={onUndo}
        style={styles.undoButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With a fixed lineHeight, adjustsFontSizeToFit can shrink text to 4 points on iOS (react-native#52642).
  fittedText: { lineHeight: undefined },
  undoButton: { minHeight: SIZES.largeControl },
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: MIN_BUTTON_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
