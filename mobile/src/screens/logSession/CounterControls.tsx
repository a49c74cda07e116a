import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { useDevice } from "../../device/DeviceContext";
import { RADII, SIZES, SPACE, usePalette, type ToneName } from "../../theme";

const BUTTON_HEIGHT = 76;
const MIN_BUTTON_WIDTH = 70;

interface CounterButtonProps {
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
  figure,
  caption,
  hint,
  tone,
  flexGrow = 1,
  disabled,
  onPress,
}: CounterButtonProps): ReactNode {
  const { solid, tint } = usePalette().tones[tone];
  const { playTapFeedback } = useDevice();

  return (
    <Touchable
      disabled={disabled}
      onPress={() => {
        playTapFeedback();
        onPress();
      }}
      style={[styles.button, { flexGrow, backgroundColor: tint, borderColor: solid }]}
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

interface CounterReadoutProps {
  total: string;
  caption: string;
  canUndo: boolean;
  onUndo(): void;
}

/** The running total. Each text is one line, so that the buttons below it never move. */
export function CounterReadout({ total, caption, canUndo, onUndo }: CounterReadoutProps): ReactNode {
  return (
    <Row>
      <Column fill gap="none" aria-live="polite">
        <AppText
          variant="heading"
          tone={canUndo ? undefined : "neutral"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total}
        </AppText>
        <AppText variant="small" tone="neutral" numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </AppText>
      </Column>
      <ActionButton
        label="Undo"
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
