import { getTrailingPeriod } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { renderPackHtml } from "../../features/pack/packHtml";
import { parsePackOptions, type PackOptions } from "../../features/pack/packOptions";
import { renderPackText } from "../../features/pack/packText";
import { PreviewHeading } from "../../features/pack/PreviewHeading";
import { listPreviewItems, PREVIEW_VIRTUALIZATION } from "../../features/pack/previewItems";
import { PrintActions } from "../../features/printing/PrintActions";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { PackOptionFields } from "./PackOptionFields";
import { useReviewPack } from "./useReviewPack";

export function ReviewPackScreen(): ReactNode {
  const child = useCurrentChild();
  const getServerTime = useServerClock();
  const [options, setOptions] = useState<PackOptions>(() => ({
    ...getTrailingPeriod({ months: 3 }, child.timeZone, getServerTime()),
    areaChoice: "all",
  }));
  const { request, errors } = parsePackOptions(options);
  const query = useReviewPack(request);
  const hasUnsentWork = useQueuedRevisions(child.id).length > 0;
  const pack = query.data;

  return (
    <ListPage
      title={t("review.title")}
      subtitle={t("review.subtitle")}
      items={pack ? listPreviewItems(pack) : []}
      virtualization={PREVIEW_VIRTUALIZATION}
      renderItem={({ element }) => element}
      emptyContent={
        request ? <QueryStatus query={query} /> : <AppText tone="neutral">{t("review.checkOptions")}</AppText>
      }
      footer={pack && <PrintActions fileSuffix="summary.pdf" renderHtml={() => renderPackHtml(pack)} />}
    >
      <PackOptionFields
        options={options}
        errors={errors}
        onChange={(changes) => setOptions((current) => ({ ...current, ...changes }))}
      />
      {hasUnsentWork && (
        <Notice tone="warning" icon="cloud-upload-outline" message={t("review.unsentWork")} />
      )}
      <PreviewHeading fileSuffix="summary.txt" renderText={pack && (() => renderPackText(pack))} />
    </ListPage>
  );
}
