import { getTimesPerDay, listCheckInsSince, type CheckIn, type CheckInOutcome } from "@inchstones/core";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "../../api/requestError";
import { useCredentials } from "../../auth/AccountProvider";
import { ActionButton, type ActionButtonProps } from "../../components/ActionButton";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice, Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import { useSaveCheckIn } from "../../hooks/usePractices";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { CommentSheet } from "./CommentSheet";
import type { PracticeProps } from "./practiceProps";
import { labelWithTitle } from "./practiceText";

const OUTCOME_STYLES = {
  done: { icon: "checkmark-circle", tone: "success" },
  "too-hard": { icon: "leaf-outline", tone: "neutral" },
} as const;

/** Done and Too hard. The confirmation takes their position, so that a second tap lands on no button. */
export function CheckInControls({ child, practice, calendar }: PracticeProps): ReactNode {
  const { crypto, playTapFeedback, announceMessage } = useDevice();
  const { user } = useCredentials();
  const getTime = useServerClock();
  const saveCheckIn = useSaveCheckIn(child, practice);
  const [commentedCheckIn, setCommentedCheckIn] = useState<CheckIn>();
  const [errorMessage, setErrorMessage] = useState<string>();
  // A second tap can arrive before the first is stored.
  const isSaving = useRef(false);
  const ownCheckIns = listCheckInsSince(practice.checkIns, calendar.todayStart).filter(
    ({ authorId }) => authorId === user.id,
  );
  const latest = ownCheckIns.at(-1);

  async function saveOnce(checkIn: CheckIn, options: { isNew?: true; isDeleted?: true }): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await saveCheckIn(checkIn, options);
      setErrorMessage(undefined);
      announceMessage(t(options.isDeleted ? "practices.undone" : `practices.recorded.${checkIn.outcome}`));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isSaving.current = false;
  }

  function recordOutcome(outcome: CheckInOutcome): void {
    playTapFeedback();
    const checkIn = {
      id: crypto.generateUuid(),
      authorId: user.id,
      authorName: user.displayName,
      occurredAt: getTime().toISOString(),
      outcome,
      comment: "",
    };
    void saveOnce(checkIn, { isNew: true });
  }

  function renderButton(props: ActionButtonProps): ReactNode {
    return (
      <ActionButton
        {...props}
        accessibilityLabel={labelWithTitle(props.label, practice)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      {latest && (
        <Column gap="none">
          <Notice
            {...OUTCOME_STYLES[latest.outcome]}
            title={latest.comment ? t(`practices.recorded.${latest.outcome}`) : undefined}
            message={latest.comment || t(`practices.recorded.${latest.outcome}`)}
          />
          <Row wrap gap="none">
            {renderButton({
              label: t(latest.comment ? "practices.comment.edit" : "practices.comment.add"),
              variant: "plain",
              onPress: () => setCommentedCheckIn(latest),
            })}
            {renderButton({
              label: t("common.undo"),
              variant: "plain",
              onPress: () => saveOnce(latest, { isDeleted: true }),
            })}
          </Row>
        </Column>
      )}
      {ownCheckIns.length < getTimesPerDay(practice) && (
        <Row wrap>
          {renderButton({
            label: t("practices.outcomes.done"),
            icon: "checkmark",
            variant: "tinted",
            onPress: () => recordOutcome("done"),
          })}
          {renderButton({
            label: t("practices.outcomes.too-hard"),
            variant: "tinted",
            tone: "neutral",
            onPress: () => recordOutcome("too-hard"),
          })}
        </Row>
      )}
      <ErrorNotice message={errorMessage} />
      {commentedCheckIn && (
        <CommentSheet
          title={practice.title}
          comment={commentedCheckIn.comment}
          onSave={(comment) =>
            saveCheckIn({ ...commentedCheckIn, comment }, { clearsComment: comment === "" })
          }
          onClose={() => setCommentedCheckIn(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACE.sm } });
