import { useConfirm, type ConfirmOptions } from "../components/ConfirmProvider";
import type { Submission } from "../components/form/SubmitButton";
import { useAsyncAction } from "./useAsyncAction";

/** As `useAsyncAction`, but `action` runs only if the user accepts `confirmation`. */
export function useConfirmedAction(confirmation: ConfirmOptions, action: () => Promise<unknown>): Submission {
  const requestConfirmation = useConfirm();
  return useAsyncAction(async () => {
    if (await requestConfirmation(confirmation)) await action();
  });
}
