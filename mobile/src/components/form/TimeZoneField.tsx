import { useState, type ReactNode } from "react";
import { describeZone, formatZoneName, resolveTimeZone, searchTimeZones } from "../../format/timeZones";
import { t } from "../../i18n";
import { AppText } from "../AppText";
import { ItemRow } from "../ItemRow";
import { ModalSheet } from "../ModalSheet";
import { RowGroup } from "../Panel";
import type { FieldProps } from "./Field";
import { InputBox } from "./LabeledInput";
import { PickerTile } from "./PickerTile";

const MAX_RESULTS = 15;

interface TimeZoneFieldProps extends FieldProps {
  value: string;
  onChange(zoneName: string): void;
}

export function TimeZoneField({ value, onChange, ...fieldProps }: TimeZoneFieldProps): ReactNode {
  /** Null while the sheet is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const matches = query ? searchTimeZones(query) : [];

  function selectZone(zoneName: string): void {
    setQuery(null);
    onChange(resolveTimeZone(zoneName));
  }

  return (
    <>
      <PickerTile
        {...fieldProps}
        icon="globe-outline"
        valueText={formatZoneName(value)}
        onPress={() => setQuery("")}
      />
      {query !== null && (
        <ModalSheet title={fieldProps.label} onClose={() => setQuery(null)}>
          <InputBox
            label={t("common.timeZone.search")}
            placeholder={t("common.timeZone.search")}
            icon="search"
            autoFocus
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 ? (
            <AppText tone="neutral">{t("common.timeZone.hint")}</AppText>
          ) : (
            <RowGroup>
              {matches.slice(0, MAX_RESULTS).map((zone) => (
                <ItemRow
                  key={zone.name}
                  title={formatZoneName(zone.name)}
                  subtitle={describeZone(zone)}
                  onPress={() => selectZone(zone.name)}
                />
              ))}
            </RowGroup>
          )}
        </ModalSheet>
      )}
    </>
  );
}
