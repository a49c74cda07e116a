import { canWithdrawReview, isParent, type SavedReview } from "@inchstones/core";
import type { Submission } from "../../components/form/SubmitButton";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

/** Discards a draft or withdraws an issued review. Undefined for a member who may not. */
export function useWithdrawal(review: SavedReview): (Submission & { label: string }) | undefined {
  const { membership } = useCurrentChild();
  const mutation = useEndpointMutation(review.childId, "withdrawReview");
  const action = review.issuedAt ? "withdraw" : "discard";

  const submission = useConfirmedAction(
    {
      title: t(`reviews.screen.${action}.title`),
      message: t(`reviews.screen.${action}.message`),
      confirmLabel: t(`reviews.screen.${action}.confirm`),
      isDestructive: true,
    },
    () => mutation.mutateAsync({ params: { id: review.id } }),
  );

  const mayEraseComments =
    isParent(membership) || review.comments.every(({ authorId }) => authorId === membership.userId);
  return canWithdrawReview(membership, review) && mayEraseComments
    ? { ...submission, label: t(`reviews.screen.${action}.action`) }
    : undefined;
}
