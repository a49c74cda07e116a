import { useState, type ReactNode } from "react";
import { ActionButton } from "../../../mobile/src/components/ActionButton";
import { ModalSheet } from "../../../mobile/src/components/ModalSheet";
import type { DateTimePickerProps } from "../../../mobile/src/device/types";
import { t } from "../../../mobile/src/i18n";
import { FONT_FAMILIES, RADII, SPACE, usePalette } from "../../../mobile/src/theme";

export function DateTimePicker({
  mode,
  label,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [value, setValue] = useState(initialValue);
  const style = {
    colorScheme: palette.isDark ? "dark" : "light",
    font: `18px ${FONT_FAMILIES.regular}`,
    padding: SPACE.md,
    border: `1px solid ${palette.controlBorder}`,
    borderRadius: RADII.control,
    background: palette.card,
  };

  return (
    <ModalSheet title={label} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`Choose a ${mode}`}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={style}
      />
      <ActionButton label={t("common.done")} disabled={!value} onPress={() => onConfirm(value)} />
    </ModalSheet>
  );
}
