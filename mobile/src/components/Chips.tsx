import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { RADII, SPACE, usePalette, type IconName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  /** Spoken before `label`, because a phone's screen reader skips the label of the view around the chips. */
  groupLabel?: string;
  isSelected: boolean;
  onPress(): void;
  role: "radio" | "checkbox" | "button";
  icon?: IconName;
  disabled?: boolean;
}

export function ChoiceChip({
  label,
  groupLabel,
  isSelected,
  onPress,
  role,
  icon,
  disabled,
}: ChoiceChipProps): ReactNode {
  const palette = usePalette();
  const accent = palette.tones.accent;
  const color = isSelected ? accent.solid : palette.text;
  const shownIcon = role === "checkbox" && isSelected ? "checkmark" : icon;

  return (
    <Touchable
      role={role}
      aria-label={groupLabel ? t("common.labeledValue", { label: groupLabel, value: label }) : label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? accent.tint : palette.card,
          borderColor: isSelected ? accent.solid : palette.hairline,
        },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} color={color} size={16} />}
      <AppText variant="smallLabel" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export type ChipValue = string | number | boolean | null;

export interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends ChipValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          groupLabel={label}
          icon={option.icon}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
