import { useState } from "react";
import { getErrorMessage, hasErrorCode } from "../api/requestError";
import type { Submission } from "../components/form/SubmitButton";

/** Tracks a button's action that has no form, for SubmitButton. */
export function useAsyncAction(action: () => Promise<unknown>): Submission & { hasSucceeded: boolean } {
  const [state, setState] = useState<{
    status: "idle" | "running" | "succeeded" | "failed";
    error?: unknown;
  }>({
    status: "idle",
  });

  async function runAction(): Promise<void> {
    setState({ status: "running" });
    try {
      await action();
      setState({ status: "succeeded" });
    } catch (error) {
      setState({ status: "failed", error });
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
