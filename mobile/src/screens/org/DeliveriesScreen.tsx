import {
  addMonths,
  buildDeliveryFileName,
  getMonthInZone,
  type Delivery,
  type DeliveryTotals,
} from "@inchstones/core";
import { chunk } from "es-toolkit";
import { useState, type ReactElement, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useIsWideLayout } from "../../components/Grid";
import { Column, Row } from "../../components/Layout";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { StatusMessage } from "../../components/StatusMessage";
import { MetricTile, TileRow } from "../../components/Tiles";
import { describeTotal, formatMonth } from "../../features/members/orgText";
import { PeriodStepper } from "../../features/schedule/PeriodStepper";
import { describeAttendance } from "../../features/schedule/visitText";
import { buildFileName } from "../../format/fileNames";
import { formatMinutes, formatNumber } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDownload } from "../../hooks/useDownload";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCurrentOrg, useDeliveries } from "../../hooks/useOrgs";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { DeliveryCard, listNamedTotals, TotalCard } from "./DeliveryCards";
import { TherapistFilter, type TherapistOption } from "./DeliveryFilters";
import { DeliveryTable, listDeliveryColumns, listTotalColumns } from "./DeliveryTable";

const VIEWS = ["sessions", "therapists", "children"] as const;
type DeliveryView = (typeof VIEWS)[number];

/** A long table comes in parts, which keeps its headings near and lets the list virtualise it. */
const ROWS_PER_TABLE = 25;

interface MonthRecord {
  deliveries: Delivery[];
  totals: DeliveryTotals;
  timeZone: string;
}

interface ListEntry {
  id: string | number;
  content: ReactElement;
}

function listCards({ deliveries, totals }: MonthRecord, view: DeliveryView): ListEntry[] {
  return view === "sessions"
    ? deliveries.map((delivery) => ({ id: delivery.id, content: <DeliveryCard delivery={delivery} /> }))
    : listNamedTotals(totals, view).map((total) => ({ id: total.id, content: <TotalCard total={total} /> }));
}

function listTables({ deliveries, totals, timeZone }: MonthRecord, view: DeliveryView): ListEntry[] {
  if (view === "sessions") {
    const columns = listDeliveryColumns(timeZone);
    return chunk(deliveries, ROWS_PER_TABLE).map((items, id) => ({
      id,
      content: <DeliveryTable columns={columns} items={items} />,
    }));
  }
  const columns = listTotalColumns(view);
  return chunk(listNamedTotals(totals, view), ROWS_PER_TABLE).map((items, id) => ({
    id,
    content: <DeliveryTable columns={columns} items={items} />,
  }));
}

export function DeliveriesScreen(): ReactNode {
  const { id, name, timeZone } = useCurrentOrg();
  const isWide = useIsWideLayout();
  const getServerTime = useServerClock();
  const refreshData = useRefresh(null);
  const shareDownload = useDownload();
  const [month, setMonth] = useState(() => getMonthInZone(getServerTime(), timeZone));
  const [therapist, setTherapist] = useState<TherapistOption>();
  const [view, setView] = useState<DeliveryView>("sessions");

  const filter = { month, therapistId: therapist?.value };
  const query = useDeliveries(id, filter);
  const deliveries = query.data?.pages.flatMap((page) => page.sessions) ?? [];
  const monthTotals = query.data?.pages[0]?.totals;
  const totals = deliveries.length > 0 || monthTotals?.attendance ? monthTotals : undefined;
  const fileName = buildFileName(therapist?.label ?? name, buildDeliveryFileName(month));
  const download = useAsyncAction(() =>
    shareDownload("exportDeliveries", { params: { id }, query: filter }, fileName),
  );

  const monthStepper = (
    <PeriodStepper
      unit="month"
      title={formatMonth(month)}
      onStep={(offset) => setMonth(addMonths(month, offset))}
    />
  );
  const therapistFilter = <TherapistFilter month={month} selected={therapist} onChange={setTherapist} />;
  const exportButton = totals && (
    <SubmitButton label={t("org.deliveries.export")} icon="download-outline" submission={download} />
  );
  const attendance = totals?.attendance && (
    <AppText variant="small" tone="neutral">
      {describeAttendance(totals.attendance)}
    </AppText>
  );
  const viewControl = totals && (
    <SegmentedPicker<DeliveryView>
      label={t("org.views.label")}
      options={VIEWS.map((value) => ({ value, label: t(`org.views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <ListPage
      title={t("org.deliveries.title")}
      onRefresh={refreshData}
      items={totals ? (isWide ? listTables : listCards)({ deliveries, totals, timeZone }, view) : []}
      hasColumns
      hasFullWidthItems
      virtualization={isWide ? { initialNumToRender: 1, maxToRenderPerBatch: 1 } : undefined}
      renderItem={({ content }) => content}
      pager={view === "sessions" ? query : undefined}
      footer={!isWide && exportButton}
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
      {isWide ? (
        <>
          <Row gap="md">
            <Column fill>{monthStepper}</Column>
            <Column fill>{viewControl}</Column>
          </Row>
          <Row gap="md">
            <Column fill gap="none">
              {totals && <AppText variant="subheading">{describeTotal(totals)}</AppText>}
              {attendance}
            </Column>
            {therapistFilter}
            {exportButton}
          </Row>
        </>
      ) : (
        <>
          {monthStepper}
          {therapistFilter}
          {totals && (
            <TileRow>
              <MetricTile
                value={formatNumber(totals.sessions)}
                caption={t("org.deliveries.sessionCaption", { count: totals.sessions })}
              />
              <MetricTile value={formatMinutes(totals.minutes)} caption={t("org.deliveries.totalTime")} />
            </TileRow>
          )}
          {attendance}
          {viewControl}
        </>
      )}
    </ListPage>
  );
}
