import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Column } from "../Layout";
import { Touchable } from "../Touchable";
import { FieldMessage, type FieldProps } from "./Field";

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
} as const;

interface OptionRowProps extends FieldProps {
  role: "checkbox" | "radio";
  isChecked: boolean;
  onPress(): void;
  disabled?: boolean;
}

/** A checkbox or radio button for an option that needs more words than a chip holds. */
export function OptionRow({
  role,
  label,
  hint,
  error,
  isChecked,
  onPress,
  disabled,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? "checked" : "unchecked"]}
        tone={isChecked ? "accent" : "neutral"}
        size={26}
      />
      <Column fill gap="none">
        <AppText>{label}</AppText>
        <FieldMessage hint={hint} error={error} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.xs },
});
