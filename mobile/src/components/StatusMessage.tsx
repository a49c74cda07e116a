import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { IconTile } from "./Icon";
import { Column } from "./Layout";

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: ToneName;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Replaces content that is empty or unavailable. */
export function StatusMessage({ icon, title, message, tone, children }: StatusMessageProps): ReactNode {
  return (
    <Column style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="neutral" style={styles.text}>
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    paddingVertical: SPACE.xl,
  },
  text: { textAlign: "center" },
  actions: { alignSelf: "stretch", marginTop: SPACE.xs },
});
