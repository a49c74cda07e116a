import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE, usePalette, type IconName } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { Touchable } from "../Touchable";
import { Field, type FieldProps } from "./Field";

interface PickerTileProps extends FieldProps {
  icon: IconName;
  valueText: string | null;
  onPress(): void;
  /** Makes the field optional. */
  onClear?(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerTile({ icon, valueText, onPress, onClear, ...fieldProps }: PickerTileProps): ReactNode {
  const palette = usePalette();
  const text = valueText ?? t("common.form.notSet");
  return (
    <Field {...fieldProps}>
      <Row
        gap="none"
        style={[styles.box, { backgroundColor: palette.card, borderColor: palette.controlBorder }]}
      >
        <Touchable
          aria-label={t("common.labeledValue", { label: fieldProps.label, value: text })}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Icon name={icon} tone="accent" />
          <AppText tone={valueText ? undefined : "neutral"} style={styles.value}>
            {text}
          </AppText>
        </Touchable>
        {onClear && valueText ? (
          <IconButton
            label={t("common.form.clear", { label: fieldProps.label })}
            icon="close-circle-outline"
            tone="neutral"
            onPress={onClear}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADII.control },
  button: {
    flex: 1,
    minHeight: SIZES.control - 2,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  value: { flexShrink: 1 },
});
