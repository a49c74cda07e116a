import { useState } from "react";
import { getErrorMessage } from "../api/requestError";
import type { Submission } from "../components/form/SubmitButton";

/** Tracks a button's action that has no form, for SubmitButton. */
export function useAsyncAction(action: () => Promise<unknown>): Submission & { hasSucceeded: boolean } {
  const [state, setState] = useState<{ status: "idle" | "running" | "succeeded"; errorMessage?: string }>({
    status: "idle",
  });

  async function runAction(): Promise<void> {
    setState({ status: "running" });
    try {
      await action();
      setState({ status: "succeeded" });
    } catch (error) {
      setState({ status: "idle", errorMessage: getErrorMessage(error) });
    }
  }

  return {
    submit: runAction,
    isSubmitting: state.status === "running",
    hasSucceeded: state.status === "succeeded",
    errorMessage: state.errorMessage,
  };
}
