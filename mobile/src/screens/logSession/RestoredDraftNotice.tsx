import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { isOnEarlierDay } from "../../features/sessionDraft/startTime";
import { formatDate } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { SPACE, type ToneName } from "../../theme";

export interface DraftNoticeContent {
  tone: ToneName;
  title: string;
  message: string;
}

function describeRestoredDraft(earlierDate: string | undefined): DraftNoticeContent {
  if (!earlierDate)
    return {
      tone: "accent",
      title: t("logSession.draft.restoredTitle"),
      message: t("logSession.draft.restoredMessage"),
    };
  return {
    tone: "warning",
    title: t("logSession.draft.earlierTitle", { date: earlierDate }),
    message: t("logSession.draft.earlierMessage"),
  };
}

interface RestoredDraftNoticeProps {
  /** Replaces the usual wording. */
  content: DraftNoticeContent | undefined;
  /** The draft's start, or undefined if it edits a saved session or writes up the visit that was opened. */
  newSessionStart: string | undefined;
  discardMessage?: string;
  discardDraft(): Promise<void>;
}

export function RestoredDraftNotice({
  content,
  newSessionStart,
  discardMessage = t("logSession.draft.discardMessage"),
  discardDraft,
}: RestoredDraftNoticeProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  // Computed once, because a change in the notice's height would move the tally buttons.
  const [earlierDate] = useState(() =>
    newSessionStart && isOnEarlierDay(newSessionStart, getServerTime(), timeZone)
      ? formatDate(newSessionStart, timeZone)
      : undefined,
  );
  const discarding = useConfirmedAction(
    {
      title: t("logSession.draft.discardTitle"),
      message: discardMessage,
      confirmLabel: t("common.discard"),
      cancelLabel: t("logSession.draft.keep"),
      isDestructive: true,
    },
    discardDraft,
  );

  return (
    <Notice icon="document-text-outline" {...(content ?? describeRestoredDraft(earlierDate))}>
      <SubmitButton
        label={t("logSession.draft.discard")}
        variant="plain"
        submission={discarding}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginLeft: SPACE.md, marginVertical: -SPACE.md },
});
