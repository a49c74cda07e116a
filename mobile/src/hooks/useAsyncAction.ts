import { useState } from "react";
import { getErrorMessage, hasErrorCode } from "../api/requestError";
import type { Submission } from "../components/form/SubmitButton";

/**
 * Tracks a button's action that has no form, for SubmitButton. A toggle passes the `toggledValue` that it flips.
 * If that changes after a failure, only the reply was lost, so the error goes: a retry would undo the action.
 */
export function useAsyncAction(
  action: () => Promise<unknown>,
  toggledValue?: boolean,
): Submission & { hasSucceeded: boolean } {
  const [state, setState] = useState<{
    status: "idle" | "running" | "succeeded" | "failed";
    error?: unknown;
    toggledValue?: boolean;
  }>({
    status: "idle",
  });
  if (state.status === "failed" && state.toggledValue !== toggledValue) setState({ status: "idle" });

  async function runAction(): Promise<void> {
    setState({ status: "running" });
    try {
      await action();
      setState({ status: "succeeded" });
    } catch (error) {
      setState({ status: "failed", error, toggledValue });
    }
  }

  return {
    submit: runAction,
    isSubmitting: state.status === "running",
    hasSucceeded: state.status === "succeeded",
    errorMessage: state.status === "failed" ? getErrorMessage(state.error) : undefined,
    canRetry: hasErrorCode(state.error, "network", "timeout"),
  };
}
