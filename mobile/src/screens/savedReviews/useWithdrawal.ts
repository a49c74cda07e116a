import { canWithdrawReview, type SavedReview } from "@inchstones/core";
import { useConfirm } from "../../components/ConfirmProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

/** Discards a draft or withdraws an issued review. Undefined for a member who may not. */
export function useWithdrawal(review: SavedReview): (Submission & { label: string }) | undefined {
  const { membership } = useCurrentChild();
  const requestConfirmation = useConfirm();
  const mutation = useEndpointMutation(review.childId, "withdrawReview");
  const action = review.issuedAt ? "withdraw" : "discard";

  const submission = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`reviews.screen.${action}.title`),
      message: t(`reviews.screen.${action}.message`),
      confirmLabel: t(`reviews.screen.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutateAsync({ params: { id: review.id } });
  });

  return canWithdrawReview(membership, review)
    ? { ...submission, label: t(`reviews.screen.${action}.action`) }
    : undefined;
}
