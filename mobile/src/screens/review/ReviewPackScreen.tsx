import { getTrailingPeriod } from "@inchstones/core";
import { useState, type ReactElement, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { CHART_LIST_VIRTUALIZATION } from "../../features/progress/goalListItems";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { PackActions } from "./PackActions";
import { PackGoalCard } from "./PackGoalCard";
import { PackOptionFields } from "./PackOptionFields";
import { parsePackOptions, type PackOptions } from "./packOptions";
import { PackSectionView } from "./PackSectionView";
import { addFamilyStatement, type PackSection, type ReviewPack } from "./reviewPack";
import { useReviewPack } from "./useReviewPack";

/** The title and the first section can both be in the viewport. */
const PREVIEW_VIRTUALIZATION = { ...CHART_LIST_VIRTUALIZATION, initialNumToRender: 2 };

interface PreviewItem {
  id: string;
  element: ReactElement;
}

function buildSectionItem(section: PackSection): PreviewItem {
  return { id: section.title, element: <PackSectionView section={section} /> };
}

function listPreviewItems({
  title,
  subtitle,
  openingSections,
  goals,
  closingSections,
}: ReviewPack): PreviewItem[] {
  return [
    {
      id: "title",
      element: <Notice tone="neutral" icon="document-text-outline" title={title} message={subtitle} />,
    },
    ...openingSections.map(buildSectionItem),
    ...(goals.length > 0 ? [buildSectionItem({ title: t("review.goals.title") })] : []),
    ...goals.map((goal) => ({ id: goal.id, element: <PackGoalCard packGoal={goal} /> })),
    ...closingSections.map(buildSectionItem),
  ];
}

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
