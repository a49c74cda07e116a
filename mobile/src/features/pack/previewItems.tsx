import type { Language } from "@inchstones/core";
import type { ReactElement } from "react";
import { Notice } from "../../components/Notice";
import { t } from "../../i18n";
import { PackGoalCard } from "../pack/PackGoalCard";
import { PackSectionView } from "../pack/PackSectionView";
import { CHART_LIST_VIRTUALIZATION } from "../progress/goalListItems";
import type { PackSection, ReviewPack } from "./reviewPack";

/** The title and the first section can both be in the viewport. */
export const PREVIEW_VIRTUALIZATION = { ...CHART_LIST_VIRTUALIZATION, initialNumToRender: 2 };

interface PreviewItem {
  id: string;
  element: ReactElement;
}

function buildSectionItem(section: PackSection): PreviewItem {
  return { id: section.title, element: <PackSectionView section={section} /> };
}

export function listPreviewItems(pack: ReviewPack, language?: Language): PreviewItem[] {
  const { title, subtitle, facts = [], warnings = [], summarySections = [], goals } = pack;
  const message = [subtitle, ...facts].join("\n");
  return [
    {
      id: "title",
      element: <Notice tone="neutral" icon="document-text-outline" title={title} message={message} />,
    },
    ...warnings.map((text) => ({ id: text, element: <Notice tone="warning" message={text} /> })),
    ...[...summarySections, ...pack.openingSections].map(buildSectionItem),
    ...(goals.length > 0 ? [buildSectionItem({ title: t("review.goals.title") })] : []),
    ...goals.map((goal) => ({ id: goal.id, element: <PackGoalCard packGoal={goal} language={language} /> })),
    ...pack.closingSections.map(buildSectionItem),
  ];
}
