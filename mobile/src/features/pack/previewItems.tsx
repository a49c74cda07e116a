import type { Language } from "@inchstones/core";
import type { ReactElement } from "react";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { t } from "../../i18n";
import { PackGoalCard } from "./PackGoalCard";
import { PackSectionView } from "./PackSectionView";
import type { PackSection, ReviewPack } from "./reviewPack";

/** A chart is slow to draw, so each is drawn only as it nears the viewport. */
export const PREVIEW_VIRTUALIZATION = { initialNumToRender: 1, maxToRenderPerBatch: 1, windowSize: 3 };

interface PreviewItem {
  id: string;
  element: ReactElement;
}

function renderSection(section: PackSection): ReactElement {
  return <PackSectionView key={section.title} section={section} />;
}

/** One tall item, because the list estimates the height of the items that it has not drawn from those that it has. */
function renderOpening(pack: ReviewPack): ReactElement {
  const { title, subtitle, facts = [], warnings = [], summarySections = [] } = pack;
  return (
    <Column>
      <Notice
        tone="neutral"
        icon="document-text-outline"
        title={title}
        message={[subtitle, ...facts].join("\n")}
      />
      {warnings.map((text) => (
        <Notice key={text} tone="warning" message={text} />
      ))}
      {[...summarySections, ...pack.openingSections].map(renderSection)}
      {pack.goals.length > 0 && renderSection({ title: t("review.goals.title") })}
    </Column>
  );
}

export function listPreviewItems(pack: ReviewPack, language?: Language): PreviewItem[] {
  return [
    { id: "opening", element: renderOpening(pack) },
    ...pack.goals.map((goal) => ({
      id: goal.id,
      element: <PackGoalCard packGoal={goal} language={language} />,
    })),
    ...pack.closingSections.map((section) => ({ id: section.title, element: renderSection(section) })),
  ];
}
