import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../theme";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

interface SectionProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, leading, action, children }: SectionProps): ReactNode {
  return (
    <Column style={styles.section}>
      <Row wrap style={styles.header}>
        {leading}
        <Column fill gap="none" style={styles.titles}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" tone="neutral">
              {description}
            </AppText>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm },
  header: { rowGap: 0 },
  // An action that would leave the title less than this goes under it.
  titles: { minWidth: "40%" },
});
