import {
  canManageReview,
  hasPermission,
  isParent,
  LANGUAGE_CODES,
  LANGUAGES,
  type SavedReview,
} from "@inchstones/core";
import { uniq } from "es-toolkit";
import { useMemo, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Field } from "../../components/form/Field";
import { IconButton } from "../../components/IconButton";
import { Column } from "../../components/Layout";
import { ErrorNotice, Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { renderPackHtml } from "../../features/pack/packHtml";
import { renderPackText } from "../../features/pack/packText";
import { PreviewHeading } from "../../features/pack/PreviewHeading";
import { listPreviewItems, PREVIEW_VIRTUALIZATION } from "../../features/pack/previewItems";
import { PrintActions } from "../../features/printing/PrintActions";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { getLanguage, runInLanguage, t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { DraftActions } from "./DraftActions";
import { RemoveCommentButton } from "./RemoveCommentButton";
import { buildReviewDocument } from "./reviewDocument";
import { ReviewLoader } from "./ReviewLoader";
import { UnsavedTextNotice } from "./UnsavedTextNotice";
import { useWithdrawal } from "./useWithdrawal";

function DraftNotice({ review }: { review: SavedReview }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const names = uniq(review.comments.map(({ authorName }) => authorName)).join(", ");
  const sentences = [t("reviews.screen.draftHint"), names && t("reviews.screen.written", { names })];
  return (
    <>
      <Notice
        tone="neutral"
        icon="create-outline"
        title={t("reviews.status.draft")}
        message={sentences.filter(Boolean).join(" ")}
      >
        <RemoveCommentButton review={review} />
      </Notice>
      {canManageReview(membership, review) && (
        <ActionButton
          label={t(isParent(membership) ? "reviews.editor.datesAndWins" : "reviews.editor.dates")}
          icon="calendar-outline"
          variant="tinted"
          onPress={() => navigation.navigate("ReviewEditor", { childId, reviewId: review.id })}
        />
      )}
    </>
  );
}

function ReviewPreview({ review }: { review: SavedReview }): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const areas = useCareAreas();
  const refreshData = useRefresh(review.childId);
  useRevisionPolling(review.childId);
  const [language, setLanguage] = useState(getLanguage);
  const pack = useMemo(
    () => runInLanguage(language, () => buildReviewDocument(review, areas, timeZone)),
    [language, review, areas, timeZone],
  );
  const withdrawal = useWithdrawal(review);
  const isDraft = review.status === "draft";
  const canWrite = isDraft && hasPermission(membership, "logSession");
  const languageField = (
    <Field
      label={t("reviews.screen.language")}
      hint={language === getLanguage() ? undefined : t("reviews.screen.languageHint")}
    >
      <SegmentedPicker
        label={t("reviews.screen.language")}
        options={LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }))}
        value={language}
        onChange={setLanguage}
      />
    </Field>
  );
  const printActions = (
    <PrintActions
      isSecondary={canWrite}
      fileSuffix="review.pdf"
      renderHtml={() => runInLanguage(language, () => renderPackHtml(pack))}
    />
  );

  return (
    <ListPage
      title={t("reviews.screen.title")}
      items={runInLanguage(language, () => listPreviewItems(pack, language))}
      virtualization={PREVIEW_VIRTUALIZATION}
      renderItem={({ element }) => element}
      emptyContent={<></>}
      closingContent={
        canWrite ? (
          <Column>
            {languageField}
            {printActions}
          </Column>
        ) : undefined
      }
      titleAction={
        withdrawal && (
          <IconButton
            label={withdrawal.label}
            icon="trash-outline"
            tone="neutral"
            disabled={withdrawal.isSubmitting}
            onPress={withdrawal.submit}
          />
        )
      }
      onRefresh={refreshData}
      footer={canWrite ? <DraftActions review={review} /> : printActions}
    >
      <ErrorNotice message={withdrawal?.errorMessage} />
      <UnsavedTextNotice reviewId={review.id} canSave={canWrite} />
      {isDraft && <DraftNotice review={review} />}
      {!canWrite && languageField}
      <PreviewHeading
        fileSuffix="review.txt"
        renderText={() => runInLanguage(language, () => renderPackText(pack))}
      />
    </ListPage>
  );
}

export function ReviewScreen({ route }: ScreenProps<"Review">): ReactNode {
  return (
    <ReviewLoader reviewId={route.params.reviewId}>
      {(review) => <ReviewPreview review={review} />}
    </ReviewLoader>
  );
}
