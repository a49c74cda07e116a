import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../i18n";
import { RADII, usePalette } from "../theme";
import { Column, Row } from "./Layout";
import { Panel } from "./Panel";

const CARD_OPACITIES = [1, 0.7, 0.4];

export type SkeletonShape = "rows" | "charts";

/** The outline of cards that are loading. */
export function SkeletonCards({ shape = "rows" }: { shape?: SkeletonShape }): ReactNode {
  const fill = { backgroundColor: usePalette().tones.neutral.tint };
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")}>
      {CARD_OPACITIES.map((opacity) => (
        <Panel key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={[styles.icon, fill]} />
            <Column fill gap="sm">
              <View style={[styles.title, fill]} />
              <View style={[styles.caption, fill]} />
            </Column>
          </Row>
          {shape === "charts" && <View style={[styles.chart, fill]} />}
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, borderRadius: RADII.pill },
  title: { width: "70%", height: 14, borderRadius: RADII.pill },
  caption: { width: "45%", height: 10, borderRadius: RADII.pill },
  chart: { height: 140, borderRadius: RADII.control },
});
