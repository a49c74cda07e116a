import { useState, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";

export const AUTHENTICATOR_INPUT = { inputMode: "numeric", autoComplete: "one-time-code" } as const;
const RECOVERY_INPUT = { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" } as const;

interface SecondFactorInputProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

export function SecondFactorInput<Values extends FieldValues, Output>(
  props: SecondFactorInputProps<Values, Output>,
): ReactNode {
  const [isRecovery, setIsRecovery] = useState(false);
  const kind = isRecovery ? "recovery" : "authenticator";
  return (
    <Column gap="none">
      <FormInput
        key={kind}
        {...props}
        {...(isRecovery ? RECOVERY_INPUT : AUTHENTICATOR_INPUT)}
        label={t(`security.code.${kind}.label`)}
        hint={t(`security.code.${kind}.hint`)}
      />
      <ActionButton
        label={t(`security.code.${kind}.switch`)}
        variant="plain"
        onPress={() => setIsRecovery(!isRecovery)}
      />
    </Column>
  );
}
