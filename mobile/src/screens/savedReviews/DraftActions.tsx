import { isParent, type SavedReview } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionDock } from "../../components/ActionDock";
import { ErrorNotice } from "../../components/Notice";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useHasDraft } from "../../hooks/useHasDraft";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** The docked actions of a draft, for a member who may write in it. */
export function DraftActions({ review: { id, childId, comments } }: { review: SavedReview }): ReactNode {
  const navigation = useAppNavigation();
  const { membership } = useCurrentChild();
  const mutation = useEndpointMutation(childId, "issueReview");
  const hasDraft = useHasDraft(childId, id, "review");
  const hasUnsentWork = useQueuedRevisions(childId).length > 0 || hasDraft;
  const hasWritten = hasDraft || comments.some(({ authorId }) => authorId === membership.userId);

  const issuing = useConfirmedAction(
    {
      title: t("reviews.screen.issueTitle"),
      message: t(hasUnsentWork ? "reviews.screen.issueUnsentMessage" : "reviews.screen.issueMessage"),
      confirmLabel: t("reviews.screen.issueConfirm"),
    },
    () => mutation.mutateAsync({ params: { id } }),
  );

  return (
    <>
      <ErrorNotice message={issuing.errorMessage} />
      <ActionDock
        addAction={{
          label: t(hasWritten ? "reviews.comments.edit" : "reviews.comments.write"),
          icon: "create-outline",
          onPress: () => navigation.navigate("ReviewComments", { childId, reviewId: id }),
        }}
        secondaryAction={
          isParent(membership) && {
            label: t("reviews.screen.issue"),
            isBusy: mutation.isPending,
            onPress: issuing.submit,
          }
        }
      />
    </>
  );
}
