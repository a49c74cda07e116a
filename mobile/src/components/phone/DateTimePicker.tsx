import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import type { DateTimePickerProps } from "../../device/types";
import { i18n, t } from "../../i18n";
import { ActionButton } from "../ActionButton";
import { ModalSheet } from "../ModalSheet";

type Mode = DateTimePickerProps["mode"];

/** Noon, or a day with no daylight saving change, so that every wall-clock value exists. */
function parseValue(mode: Mode, value: string): Date {
  return DateTime.fromISO(mode === "date" ? `${value}T12:00` : `2025-01-15T${value}`).toJSDate();
}

function formatValue(mode: Mode, date: Date): string {
  const localIso = DateTime.fromJSDate(date).toISO() ?? "";
  return mode === "date" ? localIso.slice(0, 10) : localIso.slice(11, 16);
}

function AndroidPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, initialValue),
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ mode, label, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const [date, setDate] = useState(() => parseValue(mode, initialValue));
  return (
    <ModalSheet title={label} onClose={onCancel}>
      <NativePicker
        mode={mode}
        display="spinner"
        locale={i18n.language}
        value={date}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.picker}
      />
      <ActionButton label={t("common.done")} onPress={() => onConfirm(formatValue(mode, date))} />
    </ModalSheet>
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
