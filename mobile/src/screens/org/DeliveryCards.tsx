import { type Delivery, type DeliveryTotal, type DeliveryTotals } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { Panel, RowGroup } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { VOIDED_TEXT_STYLE } from "../../features/sessions/VoidedTag";
import { describeFamily } from "../../format/childNames";
import { formatDayAndTime } from "../../format/dates";
import { forceLeftToRight } from "../../format/names";
import { formatMinutes } from "../../format/numbers";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

export function DeliveryCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { timeZone } = useCurrentOrg();
  return (
    <Panel style={styles.card}>
      <Column gap="none">
        <Row wrap style={styles.heading}>
          <AppText variant="label">{formatDayAndTime(delivery.startedAt, timeZone)}</AppText>
          <AppText variant="label" style={delivery.voided && VOIDED_TEXT_STYLE}>
            {formatMinutes(delivery.durationMin)}
          </AppText>
        </Row>
        <AppText>
          {forceLeftToRight(delivery.childFirstName)}
          {delivery.ownerName ? (
            <AppText tone="neutral"> · {describeFamily(delivery.ownerName)}</AppText>
          ) : null}
        </AppText>
      </Column>
      <Row wrap gap="xs">
        <StatusTag icon="person-outline" label={delivery.therapistName} />
        <StatusTag icon="location-outline" label={t(`labels.location.${delivery.locationType}`)} />
        {delivery.overlaps && (
          <StatusTag tone="warning" icon="warning-outline" label={t("org.deliveries.overlaps")} />
        )}
        {delivery.voided && (
          <StatusTag tone="warning" icon="ban-outline" label={t("org.deliveries.voided")} />
        )}
      </Row>
    </Panel>
  );
}

export interface NamedTotal extends DeliveryTotal {
  id: string;
  title: string;
  subtitle?: string;
}

export function listNamedTotals(totals: DeliveryTotals, grouping: "therapists" | "children"): NamedTotal[] {
  if (grouping === "therapists") {
    return totals.byTherapist.map((total) => ({
      ...total,
      id: String(total.therapistId ?? total.formerTherapistKey),
      title: total.therapistName,
    }));
  }
  return totals.byChild.map((total) => ({
    ...total,
    id: String(total.childId),
    title: total.childFirstName,
    subtitle: total.ownerName ? describeFamily(total.ownerName) : undefined,
  }));
}

export function TotalCard({ total }: { total: NamedTotal }): ReactNode {
  return (
    <RowGroup>
      <ItemRow
        title={total.title}
        subtitle={total.subtitle}
        trailing={
          <Column gap="none" style={styles.amounts}>
            <AppText variant="label">{formatMinutes(total.minutes)}</AppText>
            <AppText variant="small" tone="neutral">
              {t("common.sessionCount", { count: total.sessions })}
            </AppText>
          </Column>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  heading: { justifyContent: "space-between" },
  amounts: { alignItems: "flex-end" },
});
