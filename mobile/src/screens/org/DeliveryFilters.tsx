import { addMonths } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import type { ChipOption } from "../../components/Chips";
import { FilterPicker } from "../../components/FilterPicker";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { formatMonth } from "../../features/members/orgText";
import { useCurrentOrg, useDeliveries } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange(month: string): void;
}): ReactNode {
  return (
    <Panel style={styles.stepper}>
      <IconButton
        label={t("org.deliveries.previousMonth")}
        icon="chevron-back"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="subheading" aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        label={t("org.deliveries.nextMonth")}
        icon="chevron-forward"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Panel>
  );
}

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

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", padding: SPACE.xs },
  month: { flex: 1, textAlign: "center" },
});
