import { countCodePoints, formatLimit, LIMITS } from "@inchstones/core";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/form/Field";
import { InputBox } from "../../components/form/LabeledInput";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { SIZES } from "../../theme";
import { QuotedPost } from "./QuotedPost";
import type { PostDraftControls } from "./usePostDraft";

const MAX_LENGTH = LIMITS.shortText;
const COUNTER_MIN_LENGTH = MAX_LENGTH - 200;
const TOO_LONG_MESSAGE = `A post can be up to ${formatLimit(MAX_LENGTH)} characters.`;
const AUDIENCE_HINT = "Everyone in the circle can read this.";
const DIVERGED_MESSAGE =
  "Your earlier wording was posted. Your changes are still here, if you want to post them too.";

export function PostComposer({ draft, dispatch, canSend, sendDraft }: PostDraftControls): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { text, replyTo, status } = draft;
  const length = countCodePoints(text.trim());
  const isTooLong = length > MAX_LENGTH;
  const error = isTooLong ? TOO_LONG_MESSAGE : draft.errorMessage;
  useAnnouncement(status === "diverged" ? DIVERGED_MESSAGE : undefined);

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo]);

  return (
    <Column gap="xs">
      {status === "diverged" && <Notice tone="warning" message={DIVERGED_MESSAGE} />}
      {replyTo && (
        <Row>
          <Column fill>
            <QuotedPost heading={`Replying to ${replyTo.authorName}`} text={replyTo.body} maxLines={1} />
          </Column>
          <IconButton
            label="Cancel reply"
            icon="close"
            tone="neutral"
            onPress={() => dispatch({ type: "replyTargetChanged", replyTo: null })}
          />
        </Row>
      )}
      <Row style={styles.inputRow}>
        <Column fill>
          <InputBox
            ref={inputRef}
            label="Write a post"
            placeholder={replyTo ? "Write a reply" : "Write a post"}
            hint={AUDIENCE_HINT}
            error={error}
            multiline
            value={text}
            onChangeText={(nextText) => dispatch({ type: "textChanged", text: nextText })}
            style={styles.input}
          />
        </Column>
        <ActionButton label="Post" disabled={!canSend} isBusy={status === "sending"} onPress={sendDraft} />
      </Row>
      <Row>
        <Column fill>
          <FieldMessage hint={AUDIENCE_HINT} error={error} />
        </Column>
        {length >= COUNTER_MIN_LENGTH && (
          <AppText variant="smallLabel" tone={isTooLong ? "danger" : "neutral"}>
            {formatLimit(length)} / {formatLimit(MAX_LENGTH)}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: "flex-end" },
  input: { minHeight: SIZES.control - 2, maxHeight: 120 },
});
