import type { AreaChoice, CareArea } from "@inchstones/core";
import { xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { t } from "../../i18n";
import { ChipGroup } from "../Chips";
import { Column } from "../Layout";
import { RowGroup } from "../Panel";
import { Field } from "./Field";
import { OptionRow } from "./OptionRow";

interface AreaScopeFieldProps {
  areas: CareArea[];
  value: AreaChoice;
  onChange(value: AreaChoice): void;
  error?: string;
  label?: string;
  /** Shown while only some areas are selected. */
  scopedHint?: string;
}

export function AreaScopeField({
  areas,
  value,
  onChange,
  error,
  label = t("common.areaScope.label"),
  scopedHint = t("common.areaScope.hint"),
}: AreaScopeFieldProps): ReactNode {
  const isAll = value === "all";
  const selectedKeys = isAll ? [] : value;
  // An inactive area is offered only if it was already shared.
  const [initialKeys] = useState(selectedKeys);
  const offeredAreas = areas.filter((area) => area.active || initialKeys.includes(area.key));

  return (
    <Field label={label} hint={isAll ? undefined : scopedHint} error={error}>
      <Column>
        <ChipGroup
          label={label}
          options={[
            { value: "all", label: t("labels.allAreas") },
            { value: "some", label: t("common.areaScope.some") },
          ]}
          value={isAll ? "all" : "some"}
          onChange={(mode) => onChange(mode === "all" ? "all" : selectedKeys)}
        />
        {!isAll && (
          <RowGroup>
            {offeredAreas.map(({ key, plainName }) => (
              <OptionRow
                key={key}
                role="checkbox"
                label={plainName}
                isChecked={selectedKeys.includes(key)}
                onPress={() => onChange(xor(selectedKeys, [key]))}
              />
            ))}
          </RowGroup>
        )}
      </Column>
    </Field>
  );
}
