import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Layout";
import { Touchable } from "../../../components/Touchable";
import { useDevice } from "../../../device/DeviceContext";
import { formatNumber } from "../../../format/numbers";
import { t } from "../../../i18n";
import { RADII, SIZES, SPACE, usePalette, type ToneName } from "../../../theme";

/** A goal's buttons, which share one line unless the text is enlarged. */
export function CounterRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" wrap={useWindowDimensions().fontScale > 1} style={styles.row}>
      {children}
    </Row>
  );
}

interface CounterButtonProps {
  /** The goal or step. Screen readers on phones skip the label of a group, so each control names it. */
  subject: string;
  figure?: string;
  caption: string;
  /** Plain words for a clinical `caption`. */
  hint?: string;
  tone: ToneName;
  /** Makes the button a checkbox. */
  isChecked?: boolean;
  isFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A large tap target with haptic feedback, for use without looking at the screen. */
export function CounterButton(props: CounterButtonProps): ReactNode {
  const { subject, figure, caption, hint, isChecked, isFilled = isChecked } = props;
  const palette = usePalette();
  const { playTapFeedback } = useDevice();
  const { solid, tint } = palette.tones[props.tone];
  const textColor = { color: isFilled ? palette.onSolid : solid };

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={`${[figure, caption, hint].filter(Boolean).join(" ")}: ${subject}`}
      disabled={props.disabled}
      onPress={() => {
        playTapFeedback();
        props.onPress();
      }}
      style={[styles.button, { backgroundColor: isFilled ? solid : tint }, props.style]}
    >
      {figure ? (
        <AppText variant="heading" numberOfLines={1} style={[styles.figure, textColor]}>
          {figure}
        </AppText>
      ) : null}
      <AppText variant="smallLabel" numberOfLines={1} style={textColor}>
        {caption}
      </AppText>
      {hint ? (
        <AppText variant="small" numberOfLines={1} style={textColor}>
          {hint}
        </AppText>
      ) : null}
    </Touchable>
  );
}

interface SideButtonProps {
  goalTitle: string;
  disabled: boolean;
  onPress(): void;
}

/** Records a zero, which a blank entry is not. */
export function ZeroButton({ goalTitle, ...props }: SideButtonProps): ReactNode {
  return (
    <CounterButton
      {...props}
      subject={goalTitle}
      figure={formatNumber(0)}
      caption={t("logSession.count.none")}
      tone="neutral"
      style={styles.zeroButton}
    />
  );
}

export function UndoButton({ goalTitle, disabled, onPress }: SideButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={t("logSession.entry.undoFor", { goal: goalTitle })}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.undoButton}
    >
      <Icon name="arrow-undo-outline" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  button: {
    flexGrow: 1,
    minHeight: SIZES.largeControl,
    minWidth: SIZES.largeControl,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
  },
  figure: { fontVariant: ["tabular-nums"] },
  zeroButton: { flexGrow: 0, paddingHorizontal: SPACE.lg },
  undoButton: {
    flexBasis: SIZES.largeControl,
    flexShrink: 1,
    minHeight: SIZES.largeControl,
    alignItems: "center",
    justifyContent: "center",
  },
});
