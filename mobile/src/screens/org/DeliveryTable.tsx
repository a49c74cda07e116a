import type { Delivery } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { formatDayAndTime } from "../../format/dates";
import { formatMinutes, formatNumber } from "../../format/numbers";
import { t } from "../../i18n";
import { SPACE, usePalette } from "../../theme";
import { formatLeftMinutes, listDeliveryTags, type NamedTotal } from "./DeliveryCards";

interface TableColumn<Item> {
  heading: string;
  /** Its share of the table's width. */
  flex: number;
  isNumeric?: boolean;
  formatCell(item: Item): string | null | undefined;
}

export function listDeliveryColumns(timeZone: string): TableColumn<Delivery>[] {
  return [
    {
      heading: t("csv.deliveries.date"),
      flex: 4.8,
      formatCell: ({ startedAt }) => formatDayAndTime(startedAt, timeZone),
    },
    { heading: t("csv.deliveries.therapist"), flex: 3.3, formatCell: ({ therapistName }) => therapistName },
    { heading: t("csv.deliveries.child"), flex: 2.2, formatCell: ({ childFirstName }) => childFirstName },
    { heading: t("csv.deliveries.circleOwner"), flex: 3.3, formatCell: ({ ownerName }) => ownerName },
    {
      heading: t("csv.deliveries.location"),
      flex: 2,
      formatCell: ({ locationType }) => t(`labels.location.${locationType}`),
    },
    {
      heading: t("org.columns.remarks"),
      flex: 3,
      formatCell: (delivery) =>
        listDeliveryTags(delivery)
          .map(({ label }) => label)
          .join(" · "),
    },
    {
      heading: t("org.columns.time"),
      flex: 2.5,
      isNumeric: true,
      formatCell: ({ durationMin }) => formatMinutes(durationMin),
    },
  ];
}

/** Fits "120 h 45 min" on a tablet, where a count's column has 1. */
const TIME_COLUMN_FLEX = 1.2;

const COUNT_COLUMNS = [
  ["cancelledByFamily", "cancelled-by-family"],
  ["cancelledByProvider", "cancelled-by-provider"],
  ["noShow", "no-show"],
  ["needsNote", "needs-note"],
] as const;

export function listTotalColumns(grouping: "therapists" | "children"): TableColumn<NamedTotal>[] {
  const buildNumericColumn = (
    heading: string,
    formatCell: TableColumn<NamedTotal>["formatCell"],
    flex = 1,
  ): TableColumn<NamedTotal> => ({ heading, flex, isNumeric: true, formatCell });
  return [
    {
      heading: t(grouping === "therapists" ? "csv.deliveries.therapist" : "csv.deliveries.child"),
      flex: 2,
      formatCell: ({ title, ownerName }) => (ownerName ? `${title} (${ownerName})` : title),
    },
    buildNumericColumn(t("org.views.sessions"), ({ sessions }) => formatNumber(sessions)),
    buildNumericColumn(
      t("org.deliveries.totalTime"),
      ({ minutes }) => formatMinutes(minutes),
      TIME_COLUMN_FLEX,
    ),
    grouping === "therapists"
      ? buildNumericColumn(
          t("org.columns.workedTime"),
          ({ workedMinutes, minutes }) => formatMinutes(workedMinutes ?? minutes),
          TIME_COLUMN_FLEX,
        )
      : buildNumericColumn(
          t("org.columns.hoursLeft"),
          ({ leftMinutes }) => (leftMinutes === undefined ? null : formatLeftMinutes(leftMinutes)),
          TIME_COLUMN_FLEX,
        ),
    ...COUNT_COLUMNS.map(([name, state]) =>
      buildNumericColumn(
        t(`schedule.status.${state}`),
        ({ attendance }) => attendance && formatNumber(attendance[name]),
      ),
    ),
  ];
}

export function DeliveryTable<Item extends { id: string }>({
  columns,
  items,
}: {
  columns: TableColumn<Item>[];
  items: Item[];
}): ReactNode {
  const borderColor = usePalette().hairline;
  const cellStyles = columns.map(({ flex, isNumeric }) => [{ flex }, isNumeric && styles.numericCell]);
  return (
    <Panel style={styles.panel}>
      <View role="table" aria-label={t("org.deliveries.title")}>
        <Row role="row" style={styles.headings}>
          {columns.map(({ heading }, index) => (
            <AppText
              key={heading}
              role="columnheader"
              variant="smallLabel"
              tone="neutral"
              style={cellStyles[index]}
            >
              {heading}
            </AppText>
          ))}
        </Row>
        {items.map((item) => {
          const cells = columns.map(({ heading, formatCell }) => ({
            label: heading,
            value: formatCell(item) ?? "",
          }));
          // A phone's screen reader cannot navigate a table, so it reads each row as one phrase.
          const spokenCells = cells
            .filter(({ value }) => value)
            .map((cell) => t("common.labeledValue", cell));
          return (
            <Row
              key={item.id}
              role="row"
              accessible
              aria-label={spokenCells.join(", ")}
              style={[styles.row, { borderColor }]}
            >
              {cells.map(({ label, value }, index) => (
                <AppText key={label} role="cell" variant="small" style={cellStyles[index]}>
                  {value}
                </AppText>
              ))}
            </Row>
          );
        })}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACE.xs },
  headings: { alignItems: "flex-end", paddingVertical: SPACE.sm },
  row: { alignItems: "flex-start", paddingVertical: 6, borderTopWidth: 1 },
  numericCell: { textAlign: "right" },
});
