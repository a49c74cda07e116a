import { getTrailingPeriod } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { parsePackOptions, type PackOptions } from "../../features/pack/packOptions";
import { listPreviewItems, PREVIEW_VIRTUALIZATION } from "../../features/pack/previewItems";
import { addFamilyStatement } from "../../features/pack/reviewPack";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { PackActions } from "./PackActions";
import { PackOptionFields } from "./PackOptionFields";
import { useReviewPack } from "./useReviewPack";

export function ReviewPackScreen(): ReactNode {
  const child = useCurrentChild();
  const [options, setOptions] = useState<PackOptions>(() => ({
    ...getTrailingPeriod({ months: 3 }, child.timeZone, new Date()),
    areaChoice: "all",
    statement: "",
  }));
  const { request, statement, errors } = parsePackOptions(options);
  const query = useReviewPack(request);
  const hasUnsentWork = useQueuedRevisions(child.id).length > 0;
  useDiscardGuard(options.statement.trim() !== "");

  const pack = query.data;
  const completePack = pack && statement !== undefined ? addFamilyStatement(pack, statement) : undefined;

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
      footer={<PackActions pack={completePack} />}
    >
      <PackOptionFields
        options={options}
        errors={errors}
        onChange={(changes) => setOptions((current) => ({ ...current, ...changes }))}
      />
      {hasUnsentWork && (
        <Notice tone="warning" icon="cloud-upload-outline" message={t("review.unsentWork")} />
      )}
      <Section title={t("review.preview")} />
    </ListPage>
  );
}
