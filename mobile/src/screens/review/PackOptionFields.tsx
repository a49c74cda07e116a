import { isAreaInScope } from "@inchstones/core";
import type { ReactNode } from "react";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import type { PackOptions, ParsedPackOptions } from "../../features/pack/packOptions";
import { ParentNotesField } from "../../features/pack/ParentNotesField";
import { PeriodFields } from "../../features/pack/PeriodFields";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

const PACK_NOTE_KINDS = ["change", "win"] as const;

interface PackOptionFieldsProps {
  options: PackOptions;
  errors: ParsedPackOptions["errors"];
  onChange(changes: Partial<PackOptions>): void;
}

export function PackOptionFields({ options, errors, onChange }: PackOptionFieldsProps): ReactNode {
  const { membership } = useCurrentChild();
  const areas = useCareAreas().filter(({ key }) => isAreaInScope(membership, key));

  return (
    <>
      <PeriodFields period={options} error={errors.dates} onChange={onChange} />
      <AreaScopeField
        label={t("review.options.areas")}
        scopedHint={t("review.options.areasHint")}
        areas={areas}
        value={options.areaChoice}
        onChange={(areaChoice) => onChange({ areaChoice })}
        error={errors.areaChoice}
      />
      {!errors.dates &&
        PACK_NOTE_KINDS.map((kind) => (
          <ParentNotesField
            key={kind}
            kind={kind}
            period={options}
            value={options.parentNoteIds ?? []}
            onChange={(parentNoteIds) => onChange({ parentNoteIds })}
          />
        ))}
    </>
  );
}
