import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACE, usePalette, type IconName, type ToneName } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = "neutral",
  icon = "information-circle-outline",
  children,
}: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <Column style={[styles.notice, { backgroundColor: palette.tones[tone].tint }]}>
      <Row style={styles.content}>
        <Icon name={icon} tone={tone} />
        <Column fill gap="none">
          {title ? (
            <AppText variant="label" tone={tone === "neutral" ? undefined : tone}>
              {title}
            </AppText>
          ) : null}
          <AppText tone={title ? undefined : tone}>{message}</AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorNotice({
  message,
  children,
}: {
  message: string | undefined;
  children?: ReactNode;
}): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" message={message}>
      {children}
    </Notice>
  );
}

export function SuccessNotice({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Notice tone="success" icon="checkmark-circle-outline" message={message} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.control, padding: SPACE.md },
  content: { alignItems: "flex-start" },
});
