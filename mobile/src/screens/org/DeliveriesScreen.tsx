import { buildDeliveryFileName, getMonthInZone, type Delivery } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StatusMessage } from "../../components/StatusMessage";
import { MetricTile, TileRow } from "../../components/Tiles";
import { formatMinutes, formatNumber } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDownload } from "../../hooks/useDownload";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCurrentOrg, useDeliveries } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { DeliveryCard, listNamedTotals, TotalCard, type NamedTotal } from "./DeliveryCards";
import { MonthStepper, TherapistFilter, type TherapistOption } from "./DeliveryFilters";

const VIEWS = ["sessions", "therapists", "children"] as const;
type DeliveryView = (typeof VIEWS)[number];

export function DeliveriesScreen(): ReactNode {
  const { id, timeZone } = useCurrentOrg();
  const refreshData = useRefresh(null);
  const shareDownload = useDownload();
  const [month, setMonth] = useState(() => getMonthInZone(new Date(), timeZone));
  const [therapist, setTherapist] = useState<TherapistOption>();
  const [view, setView] = useState<DeliveryView>("sessions");

  const filter = { month, therapistId: therapist?.value };
  const query = useDeliveries(id, filter);
  const deliveries = query.data?.pages.flatMap((page) => page.sessions) ?? [];
  const totals = query.data?.pages[0]?.totals;
  const download = useAsyncAction(() =>
    shareDownload("exportDeliveries", { params: { id }, query: filter }, buildDeliveryFileName(month)),
  );

  return (
    <ListPage<Delivery | NamedTotal>
      title={t("org.deliveries.title")}
      onRefresh={refreshData}
      items={totals && view !== "sessions" ? listNamedTotals(totals, view) : deliveries}
      hasColumns
      renderItem={(item) =>
        "startedAt" in item ? <DeliveryCard delivery={item} /> : <TotalCard total={item} />
      }
      pager={view === "sessions" ? query : undefined}
      footer={
        deliveries.length > 0 && (
          <SubmitButton label={t("org.deliveries.export")} icon="download-outline" submission={download} />
        )
      }
      emptyContent={
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="calendar-outline"
              tone="neutral"
              title={t("org.deliveries.emptyTitle")}
              message={t("org.deliveries.emptyMessage")}
            />
          )}
        </QueryContent>
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      <TherapistFilter month={month} selected={therapist} onChange={setTherapist} />
      {totals && deliveries.length > 0 && (
        <>
          <TileRow>
            <MetricTile
              value={formatNumber(totals.sessions)}
              caption={t("org.deliveries.sessionCaption", { count: totals.sessions })}
            />
            <MetricTile value={formatMinutes(totals.minutes)} caption={t("org.deliveries.totalTime")} />
          </TileRow>
          <SegmentedControl<DeliveryView>
            label={t("org.views.label")}
            options={VIEWS.map((value) => ({ value, label: t(`org.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      )}
    </ListPage>
  );
}
