import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACE, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { Icon, IconTile } from "./Icon";
import { Column, Row } from "./Layout";
import { Touchable } from "./Touchable";
import { useIsStackedLayout } from "./useIsStackedLayout";

interface ItemRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** A value, badge or control at the end. A row with `onPress` must hold no other control. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** A row of a RowGroup. */
export function ItemRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
}: ItemRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column fill style={styles.text}>
        <AppText variant="label" tone={tone === "danger" ? tone : undefined}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="neutral">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isStacked && trailing ? <Row style={styles.stackedTrailing}>{trailing}</Row> : null}
      </Column>
      {!isStacked && trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.largeControl,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { gap: 2 },
  stackedTrailing: { marginTop: SPACE.sm },
});
