import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice, SuccessNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { useDevice } from "../../device/DeviceContext";
import { t } from "../../i18n";
import type { IconName, ToneName } from "../../theme";

const PREVIEW_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

export interface CardAction {
  label: string;
  icon: IconName;
  tone?: ToneName;
  /** Asked before the action runs. */
  confirmation?: ConfirmOptions;
  run(): unknown;
}

interface UnsentCardProps {
  title: string;
  subtitle: string;
  tag: ReactNode;
  /** Why the item has not been sent. */
  reason: ReactNode;
  text: string;
  /** Content other than text. */
  preview?: ReactNode;
  actions: CardAction[];
  discardMessage: string;
  onDiscard(): Promise<void>;
}

export function UnsentCard(props: UnsentCardProps): ReactNode {
  const { title, subtitle, tag, reason, text, preview, actions, discardMessage, onDiscard } = props;
  const { copyText } = useDevice();
  const requestConfirmation = useConfirm();
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_UNCOLLAPSED_LENGTH);
  const [copiedText, setCopiedText] = useState<string>();
  const [status, setStatus] = useState<{ runningLabel?: string; errorMessage?: string }>({});

  async function runAction({ label, confirmation, run }: CardAction): Promise<void> {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    setStatus({ runningLabel: label });
    try {
      await run();
      setStatus({});
    } catch (error) {
      setStatus({ errorMessage: getErrorMessage(error) });
    }
  }

  const copyAction: CardAction = {
    label: t("unsent.card.copy"),
    icon: "copy-outline",
    run: () => copyText(text).then(() => setCopiedText(text)),
  };
  const discardAction: CardAction = {
    label: t("common.discard"),
    icon: "trash-outline",
    tone: "danger",
    confirmation: {
      title: t("unsent.card.discardTitle"),
      message: discardMessage,
      confirmLabel: t("common.discard"),
      cancelLabel: t("unsent.card.keep"),
      isDestructive: true,
    },
    run: onDiscard,
  };

  return (
    <Panel>
      <Row wrap style={styles.header}>
        <Column gap="none" style={styles.titles}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="small" tone="neutral">
            {subtitle}
          </AppText>
        </Column>
        {tag}
      </Row>
      {reason}
      {preview}
      {text ? (
        <AppText selectable numberOfLines={isCollapsed ? PREVIEW_LINE_COUNT : undefined}>
          {text}
        </AppText>
      ) : null}
      {isCollapsed && (
        <ActionButton
          label={t("unsent.card.showAll")}
          variant="plain"
          onPress={() => setIsCollapsed(false)}
        />
      )}
      <Row wrap>
        {[...actions, ...(text ? [copyAction] : []), discardAction].map((action) => (
          <ActionButton
            key={action.label}
            label={action.label}
            accessibilityLabel={`${action.label}: ${title}, ${subtitle}`}
            icon={action.icon}
            tone={action.tone}
            variant={actions.includes(action) ? "tinted" : "plain"}
            isBusy={status.runningLabel === action.label}
            onPress={() => runAction(action)}
            style={styles.action}
          />
        ))}
      </Row>
      {copiedText === text && <SuccessNotice message={t("unsent.card.copied")} />}
      <ErrorNotice message={status.errorMessage} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start", justifyContent: "space-between" },
  titles: { flexShrink: 1 },
  action: { flexGrow: 1, minWidth: "45%" },
});
