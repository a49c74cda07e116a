import { type Delivery, type DeliveryTotal, type DeliveryTotals } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { Column, Row } from "../../components/Layout";
import { Panel, RowGroup } from "../../components/Panel";
import { StatusTag, type StatusTagProps } from "../../components/StatusTag";
import { describeAttendance } from "../../features/schedule/visitText";
import { VOIDED_TEXT_STYLE } from "../../features/sessions/VoidedTag";
import { describeFamily } from "../../format/childNames";
import { formatDayAndTime } from "../../format/dates";
import { forceLeftToRight } from "../../format/names";
import { formatMinutes } from "../../format/numbers";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

export function listDeliveryTags({ groupId, overlaps, voided }: Delivery): StatusTagProps[] {
  const tags: StatusTagProps[] = [];
  if (groupId) tags.push({ icon: "people-outline", label: t("org.deliveries.group") });
  if (overlaps) tags.push({ tone: "warning", icon: "warning-outline", label: t("org.deliveries.overlaps") });
  if (voided) tags.push({ tone: "warning", icon: "ban-outline", label: t("org.deliveries.voided") });
  return tags;
}

export function formatLeftMinutes(leftMinutes: number): string {
  const time = formatMinutes(Math.abs(leftMinutes));
  return leftMinutes < 0 ? t("org.deliveries.overBy", { time }) : time;
}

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
        {listDeliveryTags(delivery).map((tag) => (
          <StatusTag key={tag.label} {...tag} />
        ))}
      </Row>
    </Panel>
  );
}

export interface NamedTotal extends DeliveryTotal {
  id: string;
  title: string;
  ownerName?: string | null;
  workedMinutes?: number;
  leftMinutes?: number;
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
  }));
}

export function TotalCard({ total }: { total: NamedTotal }): ReactNode {
  const { attendance, minutes, workedMinutes = minutes, leftMinutes } = total;
  const details = [
    workedMinutes < minutes && t("org.deliveries.worked", { time: formatMinutes(workedMinutes) }),
    attendance && describeAttendance(attendance),
    leftMinutes !== undefined &&
      t("common.labeledValue", { label: t("org.columns.hoursLeft"), value: formatLeftMinutes(leftMinutes) }),
  ].filter(Boolean);
  return (
    <RowGroup>
      <ItemRow
        title={total.title}
        subtitle={total.ownerName ? describeFamily(total.ownerName) : undefined}
        trailing={
          <Column gap="none" style={styles.amounts}>
            <AppText variant="label">{formatMinutes(total.minutes)}</AppText>
            <AppText variant="small" tone="neutral">
              {t("common.sessionCount", { count: total.sessions })}
            </AppText>
          </Column>
        }
      >
        {details.length > 0 && <AppText variant="small">{details.join("\n")}</AppText>}
      </ItemRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  heading: { justifyContent: "space-between" },
  amounts: { alignItems: "flex-end" },
});
