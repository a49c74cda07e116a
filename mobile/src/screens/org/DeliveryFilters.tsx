import type { ReactNode } from "react";
import type { ChipOption } from "../../components/Chips";
import { FilterPicker } from "../../components/FilterPicker";
import { Row } from "../../components/Layout";
import { useCurrentOrg, useDeliveries } from "../../hooks/useOrgs";
import { t } from "../../i18n";

/** A therapist's id and name. */
export type TherapistOption = ChipOption<string>;

interface TherapistFilterProps {
  month: string;
  selected: TherapistOption | undefined;
  onChange(therapist: TherapistOption | undefined): void;
}

/** Offers everyone who delivered in `month`, on the roster or not, and keeps the selection across months. */
export function TherapistFilter({ month, selected, onChange }: TherapistFilterProps): ReactNode {
  const totals = useDeliveries(useCurrentOrg().id, { month }).data?.pages[0]?.totals;
  const options = (totals?.byTherapist ?? []).flatMap(({ therapistId, therapistName }) =>
    therapistId ? { value: therapistId, label: therapistName } : [],
  );
  if (selected && !options.some(({ value }) => value === selected.value)) options.unshift(selected);
  if (options.length === 0) return null;

  return (
    <Row>
      <FilterPicker
        title={t("org.deliveries.filter")}
        unfilteredLabel={t("org.deliveries.allTherapists")}
        options={options}
        value={selected?.value}
        onChange={(therapistId) => onChange(options.find(({ value }) => value === therapistId))}
      />
    </Row>
  );
}
