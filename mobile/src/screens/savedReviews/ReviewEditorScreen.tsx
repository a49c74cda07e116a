import { isParent, type Note, type ReviewFields, type SavedReview } from "@inchstones/core";
import { isEqual, pick, xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { NoteChecklist } from "../../features/pack/NoteChecklist";
import { parsePackOptions } from "../../features/pack/packOptions";
import { ParentNotesField } from "../../features/pack/ParentNotesField";
import { PeriodFields } from "../../features/pack/PeriodFields";
import { formatDate } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { ReviewLoader } from "./ReviewLoader";

function formatNoteCount(ids: string[]): string {
  return t("reviews.editor.noteCount", { count: ids.length });
}

function ReviewForm({ review }: { review: SavedReview }): ReactNode {
  const { id, childId, areaKeys } = review;
  const navigation = useAppNavigation();
  const canPickNotes = isParent(useCurrentChild().membership);
  const update = useEndpointMutation(childId, "updateReview");
  const [original] = useState<ReviewFields>(() =>
    pick(review, ["from", "to", "omittedWinIds", "parentNoteIds"]),
  );
  const [values, setValues] = useState(original);
  const changeValues = (changes: Partial<ReviewFields>): void => setValues({ ...values, ...changes });
  const disableGuard = useDiscardGuard(!isEqual(values, original));
  const saveChanges = useSaveChanges<ReviewFields>({
    from: { label: t("review.options.from"), formatValue: formatDate },
    to: { label: t("review.options.to"), formatValue: formatDate },
    omittedWinIds: { label: t("reviews.editor.omittedWins"), formatValue: formatNoteCount },
    parentNoteIds: { label: t("reviews.editor.parentNotes"), formatValue: formatNoteCount },
  });

  const { from, to, omittedWinIds, parentNoteIds } = values;
  const dateError = parsePackOptions({ from, to, areaChoice: "all" }).errors.dates;
  const isSharedInReview = ({ audience, areaKey }: Note): boolean =>
    areaKey ? areaKeys.length === 0 || areaKeys.includes(areaKey) : audience === "circle";

  const submission = useAsyncAction(async () => {
    if (dateError) return;
    await saveChanges({
      original,
      values,
      sendChanges: (body) => update.mutateAsync({ params: { id }, body }),
    });
    disableGuard();
    navigation.goBack();
  });

  return (
    <Page
      title={t(canPickNotes ? "reviews.editor.datesAndWins" : "reviews.editor.dates")}
      footer={
        <SubmitButton
          label={t("common.saveChanges")}
          submission={{ ...submission, hasFieldErrors: Boolean(dateError) }}
        />
      }
    >
      <PeriodFields period={values} error={dateError} onChange={changeValues} />
      {canPickNotes && !dateError && (
        <>
          <NoteChecklist
            label={t("reviews.editor.wins")}
            filter={{ kind: "win", from, to }}
            isOffered={isSharedInReview}
            isChecked={(noteId) => !omittedWinIds.includes(noteId)}
            onToggle={(noteId) => changeValues({ omittedWinIds: xor(omittedWinIds, [noteId]) })}
          />
          {(["win", "change"] as const).map((kind) => (
            <ParentNotesField
              key={kind}
              kind={kind}
              period={values}
              value={parentNoteIds}
              onChange={(ids) => changeValues({ parentNoteIds: ids })}
            />
          ))}
        </>
      )}
    </Page>
  );
}

export function ReviewEditorScreen({ route }: ScreenProps<"ReviewEditor">): ReactNode {
  return (
    <ReviewLoader reviewId={route.params.reviewId}>{(review) => <ReviewForm review={review} />}</ReviewLoader>
  );
}
