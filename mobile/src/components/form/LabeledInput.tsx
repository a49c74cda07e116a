import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONT_FAMILIES, RADII, SIZES, SPACE, usePalette, type IconName } from "../../theme";
import { AppText } from "../AppText";
import { useScrollIntoView } from "../FormScrollView";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Field, type FieldProps } from "./Field";

export interface InputProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** Shown after the text, as "%" or "min". */
  unit?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box whose `label` is for screen readers only. */
export function InputBox({
  label,
  hint,
  error,
  icon,
  unit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const scrollIntoViewProps = useScrollIntoView(isFocused);
  const validBorderColor = isFocused ? palette.tones.accent.solid : palette.controlBorder;
  const borderColor = error ? palette.tones.danger.solid : validBorderColor;

  return (
    <Row
      {...scrollIntoViewProps}
      style={[
        styles.box,
        !trailing && styles.endPadding,
        { backgroundColor: palette.card, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.tones.neutral.solid}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: palette.text }, style]}
      />
      {unit ? (
        <AppText tone="neutral" numberOfLines={1} style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </Row>
  );
}

export function LabeledInput(props: InputProps): ReactNode {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <InputBox {...props} />
    </Field>
  );
}

export const EMAIL_INPUT = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const satisfies TextInputProps;

export const CODE_INPUT = {
  placeholder: "ABCD-2345",
  autoComplete: "one-time-code",
  autoCapitalize: "characters",
  autoCorrect: false,
} as const satisfies TextInputProps;

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADII.control, paddingLeft: SPACE.md },
  endPadding: { paddingRight: SPACE.md },
  // The box draws the focus ring, so the input itself has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * SIZES.control,
    // Longer text scrolls inside the box, which therefore fits above the keyboard on a small phone.
    maxHeight: 4 * SIZES.control,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    textAlignVertical: "top",
  },
  unit: { maxWidth: "50%" },
});
