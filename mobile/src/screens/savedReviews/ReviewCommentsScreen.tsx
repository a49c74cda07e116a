import { listWritableCommentKinds, type SavedReview } from "@inchstones/core";
import type { ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { LabeledInput } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { isShownInPack } from "../../features/pack/packGoals";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { formatSignature } from "./reviewDocument";
import { ReviewLoader } from "./ReviewLoader";
import { UnsavedTextNotice } from "./UnsavedTextNotice";
import { getTopicKey, useCommentForm, type CommentTopic } from "./useCommentForm";

function SignatureNotice(): ReactNode {
  const { displayName: authorName, profession = "" } = useCredentials().user;
  const signed = t("reviews.comments.signed", { signature: formatSignature({ authorName, profession }) });
  const text = profession
    ? { message: signed }
    : { title: signed, message: t("reviews.comments.addProfession") };
  return <Notice tone="neutral" icon="person-outline" {...text} />;
}

function CommentsForm({ review }: { review: SavedReview }): ReactNode {
  const navigation = useAppNavigation();
  const kinds = listWritableCommentKinds(useCurrentChild().membership);
  const isTherapist = kinds.includes("goal");
  const goalTopics = (isTherapist ? review.goals.filter(isShownInPack) : []).map(
    ({ goal }): CommentTopic => ({ kind: "goal", goalId: goal.id, label: goal.title }),
  );
  const overallTopics = kinds.flatMap((kind) =>
    kind === "goal" ? [] : { kind, goalId: null, label: t(`reviews.comments.kind.${kind}`) },
  );
  const { getInputProps, hasUnlistedEdits, submission } = useCommentForm(
    review,
    [...goalTopics, ...overallTopics],
    navigation.goBack,
  );

  const renderInput = (topic: CommentTopic): ReactNode => (
    <LabeledInput
      key={getTopicKey(topic)}
      multiline
      placeholder={t(`reviews.comments.placeholder.${topic.kind}`)}
      {...getInputProps(topic)}
    />
  );

  if (review.status !== "draft" || kinds.length === 0) {
    return (
      <Page title={t("reviews.comments.title")}>
        <Notice
          tone="neutral"
          message={t(kinds.length === 0 ? "errors.forbidden" : "reviews.errors.issued")}
        />
        <UnsavedTextNotice reviewId={review.id} canSave={false} />
      </Page>
    );
  }
  return (
    <Page
      title={t("reviews.comments.title")}
      footer={<SubmitButton label={t("reviews.comments.save")} submission={submission} />}
    >
      {hasUnlistedEdits && <UnsavedTextNotice reviewId={review.id} canSave={false} />}
      {isTherapist && <SignatureNotice />}
      {goalTopics.length > 0 && (
        <Section title={t("reviews.comments.goals")} description={t("reviews.comments.goalsHint")}>
          {goalTopics.map(renderInput)}
        </Section>
      )}
      <Section title={t("reviews.comments.overall")} description={t("reviews.comments.overallHint")}>
        {overallTopics.map(renderInput)}
      </Section>
    </Page>
  );
}

export function ReviewCommentsScreen({ route }: ScreenProps<"ReviewComments">): ReactNode {
  return (
    <ReviewLoader reviewId={route.params.reviewId}>
      {(review) => (
        <DraftFormBoundary key={review.id}>
          <CommentsForm review={review} />
        </DraftFormBoundary>
      )}
    </ReviewLoader>
  );
}
