import { countCodePoints, LIMITS, postTextSchema } from "@inchstones/core";
import type { ReactNode, Ref } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/form/Field";
import { InputBox } from "../../components/form/LabeledInput";
import type { Submission } from "../../components/form/SubmitButton";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { QuotedPost } from "../../features/board/QuotedPost";
import { usePermission } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { SIZES } from "../../theme";

const MAX_LENGTH = LIMITS.shortText;
const COUNTER_MIN_LENGTH = MAX_LENGTH - 200;

interface PostInputHeaderProps {
  heading: string;
  text?: string;
  cancelLabel: string;
  onCancel(): void;
}

/** Names the post that is being answered or edited. */
export function PostInputHeader({ heading, text, cancelLabel, onCancel }: PostInputHeaderProps): ReactNode {
  return (
    <Row>
      <Column fill>
        <QuotedPost heading={heading} text={text} maxLines={1} />
      </Column>
      <IconButton label={cancelLabel} icon="close" tone="neutral" onPress={onCancel} />
    </Row>
  );
}

interface PostInputProps {
  ref?: Ref<TextInput>;
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  /** A control between the input and the submit button. */
  accessory?: ReactNode;
  submitLabel: string;
  submission: Submission;
}

export function PostInput({ accessory, submitLabel, submission, ...inputProps }: PostInputProps): ReactNode {
  const { submit, isSubmitting, errorMessage } = submission;
  const canWrite = usePermission("writeBoard");
  const hint = canWrite ? t("board.composer.audience") : t("board.composer.readOnly");
  const length = countCodePoints(inputProps.value.trim());
  const isTooLong = length > MAX_LENGTH;
  const isValid = postTextSchema.safeParse({ body: inputProps.value }).success;
  const error = isTooLong ? t("board.composer.tooLong", { max: MAX_LENGTH }) : errorMessage;
  const submitProps = { label: submitLabel, disabled: !isValid || isSubmitting, onPress: submit };
  const submitButton = useIsStackedLayout() ? (
    <IconButton {...submitProps} icon="send" />
  ) : (
    <ActionButton {...submitProps} isBusy={isSubmitting} />
  );

  return (
    <>
      <Row style={styles.inputRow}>
        <Column fill>
          <InputBox {...inputProps} hint={hint} error={error} multiline style={styles.input} />
        </Column>
        {canWrite && accessory}
        {canWrite && submitButton}
      </Row>
      <Row>
        <Column fill>
          <FieldMessage hint={hint} error={error} />
        </Column>
        {length >= COUNTER_MIN_LENGTH && (
          <AppText variant="smallLabel" tone={isTooLong ? "danger" : "neutral"}>
            {t("board.composer.length", { length, max: MAX_LENGTH })}
          </AppText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: "flex-end" },
  input: { minHeight: SIZES.control - 2, maxHeight: 120 },
});
