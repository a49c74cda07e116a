import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, usePalette } from "../../theme";
import { AppText } from "../AppText";
import { Row } from "../Layout";
import { Panel } from "../Panel";
import { describeTableRow, type Table } from "./table";

export function SummaryTable({ table }: { table: Table }): ReactNode {
  const palette = usePalette();
  return (
    <Panel style={styles.table}>
      <Row aria-hidden gap="xs" style={styles.headings}>
        <AppText variant="small" tone="neutral" style={styles.label}>
          {table.labelHeading}
        </AppText>
        {table.valueHeadings.map((heading) => (
          <AppText key={heading} variant="small" tone="neutral" style={styles.value}>
            {heading}
          </AppText>
        ))}
      </Row>
      {table.rows.map((row, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          role="group"
          aria-label={describeTableRow(row, table.valueHeadings)}
          gap="xs"
          style={[styles.row, { borderColor: palette.hairline }]}
        >
          <View style={styles.label}>
            <AppText variant="smallLabel">{row.label}</AppText>
            {row.detail ? (
              <AppText variant="small" tone="neutral">
                {row.detail}
              </AppText>
            ) : null}
          </View>
          {row.values.map((value, columnIndex) => (
            <AppText key={columnIndex} variant="label" style={styles.value}>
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
  row: { borderTopWidth: 1, paddingVertical: SPACE.sm },
  label: { flex: 1.65 },
  value: { flex: 1, textAlign: "right" },
});
