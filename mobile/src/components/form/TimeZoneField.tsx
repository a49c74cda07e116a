import { useState, type ReactNode } from "react";
import { formatZoneName, resolveTimeZone, searchTimeZones } from "../../format/timeZones";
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
            label="City or country"
            placeholder="City or country"
            icon="search"
            autoFocus
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 ? (
            <AppText tone="neutral">Type your country or the nearest large city.</AppText>
          ) : (
            <RowGroup>
              {matches.slice(0, MAX_RESULTS).map((zone) => (
                <ItemRow
                  key={zone.name}
                  title={formatZoneName(zone.name)}
                  subtitle={`${zone.countryName} · ${zone.alternativeName}`}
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
