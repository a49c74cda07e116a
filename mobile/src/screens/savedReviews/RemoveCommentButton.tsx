import { hasPermission, type ReviewComment, type SavedReview } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { ModalSheet } from "../../components/ModalSheet";
import { RowGroup } from "../../components/Panel";
import { useAnnouncement } from "../../components/useAnnouncement";
import { QuotedPost } from "../../features/board/QuotedPost";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

interface RemovalSheetProps {
  review: SavedReview;
  comments: ReviewComment[];
  onClose(): void;
}

function RemovalSheet({ review, comments, onClose }: RemovalSheetProps): ReactNode {
  const [selected, setSelected] = useState<ReviewComment>();
  const deleteComment = useEndpointMutation(review.childId, "deleteReviewComment");
  const removal = useAsyncAction(async () => {
    await deleteComment.mutateAsync({ params: { id: review.id, commentId: selected!.id } });
    onClose();
  });
  useAnnouncement(selected && t("reviews.removal.message"));

  return (
    <ModalSheet title={t("reviews.removal.title")} onClose={onClose}>
      {selected ? (
        <>
          <QuotedPost heading={selected.authorName} text={selected.body} maxLines={6} />
          <AppText>{t("reviews.removal.message")}</AppText>
          <SubmitButton label={t("common.remove")} tone="danger" submission={removal} />
          <ActionButton label={t("common.cancel")} variant="tinted" tone="neutral" onPress={onClose} />
        </>
      ) : (
        <RowGroup>
          {comments.map((comment) => (
            <ItemRow key={comment.id} title={comment.authorName} onPress={() => setSelected(comment)}>
              <AppText variant="small" tone="neutral" numberOfLines={2}>
                {comment.body}
              </AppText>
            </ItemRow>
          ))}
        </RowGroup>
      )}
    </ModalSheet>
  );
}

/** Lets the owner remove another member's comment from a draft. Its author may have left the circle. */
export function RemoveCommentButton({ review }: { review: SavedReview }): ReactNode {
  const { membership } = useCurrentChild();
  const [isOpen, setIsOpen] = useState(false);
  const comments = review.comments.filter(({ authorId }) => authorId !== membership.userId);
  // Otherwise the sheet would reopen with the next comment.
  if (isOpen && comments.length === 0) setIsOpen(false);
  if (!hasPermission(membership, "manageCircle") || comments.length === 0) return null;
  return (
    <>
      <ActionButton label={t("reviews.removal.title")} variant="inline" onPress={() => setIsOpen(true)} />
      {isOpen && <RemovalSheet review={review} comments={comments} onClose={() => setIsOpen(false)} />}
    </>
  );
}
