import {
  findNextReviewPeriod,
  getTrailingPeriod,
  isAreaInScope,
  type AreaChoice,
  type DateSpan,
  type NewReview,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import { useRef, useState, type ReactNode } from "react";
import { hasErrorCode } from "../../api/requestError";
import { AppText } from "../../components/AppText";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { useDevice } from "../../device/DeviceContext";
import { parsePackOptions } from "../../features/pack/packOptions";
import { PeriodFields } from "../../features/pack/PeriodFields";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

type NewReviewFields = Omit<NewReview, "id">;

/**
 * Returns a function that resolves to the review's id. An attempt that failed may have been stored, and its areas
 * cannot change, so a retry with other fields discards it first.
 */
function useCreateReview(childId: string): (fields: NewReviewFields) => Promise<string> {
  const { crypto } = useDevice();
  const creation = useEndpointMutation(childId, "createReview");
  const withdrawal = useEndpointMutation(childId, "withdrawReview");
  const attempt = useRef<{ id: string; fields: NewReviewFields }>(undefined);

  return async (fields) => {
    if (attempt.current && !isEqual(attempt.current.fields, fields)) {
      await withdrawal.mutateAsync({ params: { id: attempt.current.id } }).catch((error: unknown) => {
        // The server answers 403 for a review that it does not have.
        if (!hasErrorCode(error, "forbidden")) throw error;
      });
      attempt.current = undefined;
    }
    const { id } = (attempt.current ??= { id: crypto.generateUuid(), fields });
    await creation.mutateAsync({ params: { id: childId }, body: { ...fields, id } });
    return id;
  };
}

export function NewReviewScreen({ navigation }: ScreenProps<"NewReview">): ReactNode {
  const { id: childId, timeZone, membership } = useCurrentChild();
  const areas = useCareAreas().filter(({ key }) => isAreaInScope(membership, key));
  const getServerTime = useServerClock();
  const query = useEndpointQuery(childId, "listReviews", { params: { id: childId } });
  const createReview = useCreateReview(childId);
  const [areaChoice, setAreaChoice] = useState<AreaChoice>("all");
  const [chosenPeriod, setChosenPeriod] = useState<DateSpan>();

  const trailingPeriod = getTrailingPeriod({ months: 3 }, timeZone, getServerTime());
  const areaKeys = areaChoice === "all" ? membership.areaScope : areaChoice;
  const nextPeriod = findNextReviewPeriod(query.data?.reviews ?? [], areaKeys, trailingPeriod.to, timeZone);
  const period = chosenPeriod ?? nextPeriod ?? trailingPeriod;
  const { request, errors } = parsePackOptions({ ...period, areaChoice });

  const submission = useAsyncAction(async () => {
    if (!request) return;
    const reviewId = await createReview({ ...period, areaKeys: request.areaKeys });
    navigation.replace("Review", { childId, reviewId });
  });

  if (!query.data) {
    return (
      <Page title={t("reviews.editor.start")}>
        <QueryStatus query={query} />
      </Page>
    );
  }
  return (
    <Page
      title={t("reviews.editor.start")}
      subtitle={t("reviews.editor.subtitle")}
      footer={
        <SubmitButton
          label={t("reviews.editor.submit")}
          submission={{ ...submission, hasFieldErrors: !request }}
        />
      }
    >
      <PeriodFields
        period={period}
        error={errors.dates}
        onChange={(changes) => setChosenPeriod({ ...period, ...changes })}
      />
      {period.from === nextPeriod?.from && (
        <AppText variant="small" tone="neutral">
          {t("reviews.editor.continues")}
        </AppText>
      )}
      <AreaScopeField
        label={t("review.options.areas")}
        scopedHint={t("reviews.editor.areasHint")}
        areas={areas}
        value={areaChoice}
        onChange={setAreaChoice}
        error={errors.areaChoice}
      />
    </Page>
  );
}
