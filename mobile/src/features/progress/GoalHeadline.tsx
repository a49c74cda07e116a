import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import type { GoalSummary } from "./goalSummary";
import { ReadingTags } from "./reading/ReadingTags";

export function GoalHeadline({ tags, headline }: GoalSummary): ReactNode {
  return (
    <Column gap="sm">
      <ReadingTags tags={tags} />
      {headline ? <AppText variant="subheading">{headline}</AppText> : null}
    </Column>
  );
}
