import { toNestErrors } from "@hookform/resolvers";
import { translateIssue } from "@inchstones/core";
import { useRef } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { getErrorMessage, hasErrorCode, RequestError } from "../api/requestError";
import type { Submission } from "../components/form/SubmitButton";
import { t } from "../i18n";

export interface SchemaForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submission: Submission;
}

function createTranslatedResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues)
      errorsByPath[issue.path.join(".")] ??= { type: issue.code, message: translateIssue(issue, t) };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** A form validated by a core schema. If `onSubmit` throws, the error appears under its field or above the button. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  onSubmit: (values: Output) => Promise<unknown>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: createTranslatedResolver(schema),
    defaultValues,
    // Only text inputs can take focus, which would scroll away from an earlier error in another kind of field.
    shouldFocusError: false,
  });
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors =
      error instanceof RequestError ? error.details.filter(({ field }) => field in defaultValues) : [];
    for (const { field, message } of fieldErrors)
      form.setError(field as FieldPath<Input>, { message }, { shouldFocus: true });
    const type = hasErrorCode(error, "network", "timeout") ? "connection" : "refusal";
    if (fieldErrors.length === 0) form.setError("root", { type, message: getErrorMessage(error) });
  }

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(showError))();
    isRunning.current = false;
  }

  const { errors, isSubmitting } = form.formState;
  const hasFieldErrors = Object.keys(errors).some((field) => field !== "root");
  return {
    form,
    submission: {
      submit: submitForm,
      isSubmitting,
      hasFieldErrors,
      errorMessage: errors.root?.message,
      canRetry: errors.root?.type === "connection",
    },
  };
}
