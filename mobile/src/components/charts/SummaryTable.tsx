import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE, usePalette } from "../../theme";
import { AppText } from "../AppText";
import { Row } from "../Layout";
import { Panel } from "../Panel";
import { useIsStackedLayout } from "../useIsStackedLayout";
import { describeTableRow, type Table } from "./table";

/** Keeps short values in neighbouring columns apart. */
const MIN_COLUMN_CHARACTERS = 6;
/** Longer text wraps. */
const MAX_COLUMN_CHARACTERS = 14;
/** With less of the window for each column, words would break. */
const MIN_WIDTH_PER_COLUMN = 88;

/** Columns share the width in proportion to their longest text. */
function listColumnStyles({ labelHeading, valueHeadings, rows }: Table): { flex: number }[] {
  const cellRows = rows.map(({ label, detail = "", values }) => [label + detail, ...values]);
  return [labelHeading, ...valueHeadings].map((heading, columnIndex) => {
    const characterCount = Math.max(heading.length, ...cellRows.map((cells) => cells[columnIndex]!.length));
    return { flex: clamp(characterCount, MIN_COLUMN_CHARACTERS, MAX_COLUMN_CHARACTERS) };
  });
}

export function SummaryTable({ table }: { table: Table }): ReactNode {
  const palette = usePalette();
  const widthPerColumn = useWindowDimensions().width / (table.valueHeadings.length + 1);
  const isStacked = useIsStackedLayout() || widthPerColumn < MIN_WIDTH_PER_COLUMN;
  const [labelStyle, ...valueStyles] = listColumnStyles(table);
  return (
    <Panel style={styles.table}>
      {!isStacked && (
        <Row aria-hidden gap="xs" style={styles.headings}>
          <AppText variant="small" tone="neutral" style={labelStyle}>
            {table.labelHeading}
          </AppText>
          {table.valueHeadings.map((heading, columnIndex) => (
            <AppText
              key={heading}
              variant="small"
              tone="neutral"
              style={[styles.value, valueStyles[columnIndex]]}
            >
              {heading}
            </AppText>
          ))}
        </Row>
      )}
      {table.rows.map((row, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          role="group"
          aria-label={describeTableRow(row, table.valueHeadings)}
          gap="xs"
          style={[
            styles.row,
            isStacked && styles.stackedRow,
            (!isStacked || rowIndex > 0) && styles.divider,
            { borderColor: palette.hairline },
          ]}
        >
          <View style={!isStacked && labelStyle}>
            <AppText variant="smallLabel">{row.label}</AppText>
            {row.detail ? (
              <AppText variant="small" tone="neutral">
                {row.detail}
              </AppText>
            ) : null}
          </View>
          {row.values.map((value, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="label"
              style={!isStacked && [styles.value, valueStyles[columnIndex]]}
            >
              {isStacked && <AppText tone="neutral">{table.valueHeadings[columnIndex]}: </AppText>}
              {value}
            </AppText>
          ))}
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
  headings: { alignItems: "flex-end", paddingVertical: SPACE.sm },
  row: { paddingVertical: SPACE.sm },
  divider: { borderTopWidth: 1 },
  stackedRow: { flexDirection: "column", alignItems: "stretch" },
  value: { textAlign: "right" },
});
