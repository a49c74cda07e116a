import {
  findNextReviewPeriod,
  getTrailingPeriod,
  isAreaInScope,
  type AreaChoice,
  type DateSpan,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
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

export function NewReviewScreen({ navigation }: ScreenProps<"NewReview">): ReactNode {
  const { id: childId, timeZone, membership } = useCurrentChild();
  const areas = useCareAreas().filter(({ key }) => isAreaInScope(membership, key));
  const getServerTime = useServerClock();
  const query = useEndpointQuery(childId, "listReviews", { params: { id: childId } });
  const creation = useEndpointMutation(childId, "createReview");
  const [id] = useState(useDevice().crypto.generateUuid);
  const [areaChoice, setAreaChoice] = useState<AreaChoice>("all");
  const [chosenPeriod, setChosenPeriod] = useState<DateSpan>();

  const trailingPeriod = getTrailingPeriod({ months: 3 }, timeZone, getServerTime());
  const areaKeys = areaChoice === "all" ? membership.areaScope : areaChoice;
  const nextPeriod = findNextReviewPeriod(query.data?.reviews ?? [], areaKeys, trailingPeriod.to);
  const period = chosenPeriod ?? nextPeriod ?? trailingPeriod;
  const { request, errors } = parsePackOptions({ ...period, areaChoice, statement: "" });

  const submission = useAsyncAction(async () => {
    if (!request) return;
    await creation.mutateAsync({
      params: { id: childId },
      body: { ...period, id, areaKeys: request.areaKeys },
    });
    navigation.replace("Review", { childId, reviewId: id });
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
