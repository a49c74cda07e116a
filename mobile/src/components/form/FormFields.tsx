import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { t } from "../../i18n";
import { ChipGroup, type ChipOption } from "../Chips";
import { IconButton } from "../IconButton";
import { DateTimeField } from "./DateTimeField";
import { Field, type FieldProps } from "./Field";
import { LabeledInput, type InputProps } from "./LabeledInput";
import { OptionRow } from "./OptionRow";
import { TimeZoneField } from "./TimeZoneField";

/** Binds a control to one field of a react-hook-form form. */
interface BoundFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledInput
      {...props}
      ref={ref}
      value={String(value ?? "")}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormPassword<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & InputProps,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      label={isVisible ? t("common.form.hideCharacters") : t("common.form.showCharacters")}
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      tone="neutral"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormInput
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
    />
  );
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  ...props
}: BoundFieldProps<Values, Output> & {
  options: readonly ChipOption<string | boolean>[];
  disabled?: boolean;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChipGroup
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionRow
      {...props}
      role="checkbox"
      isChecked={Boolean(field.value)}
      onPress={() => field.onChange(!field.value)}
      error={fieldState.error?.message}
    />
  );
}

/** A plain date, which can be cleared unless it `isRequired`. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  isRequired,
  ...props
}: BoundFieldProps<Values, Output> & { isRequired?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={isRequired ? undefined : () => field.onChange(null)}
      error={fieldState.error?.message}
    />
  );
}

export function FormTimeZone<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeZoneField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
