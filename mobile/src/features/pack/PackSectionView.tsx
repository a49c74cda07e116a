import { memo, type ReactNode } from "react";
import { SummaryTable } from "../../components/charts/SummaryTable";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { ParagraphList } from "../progress/ParagraphList";
import type { PackSection } from "./reviewPack";

export const PackSectionView = memo(function PackSectionView({
  section,
}: {
  section: PackSection;
}): ReactNode {
  return (
    <Section title={section.title} description={section.description}>
      {section.tables?.map((table) => (
        <SummaryTable key={table.labelHeading} table={table} />
      ))}
      {section.paragraphs && (
        <Panel>
          <ParagraphList paragraphs={section.paragraphs} />
        </Panel>
      )}
    </Section>
  );
});
