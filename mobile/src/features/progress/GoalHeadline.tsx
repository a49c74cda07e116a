import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import type { GoalSummary } from "./goalSummary";

export function GoalHeadline({ tags, headline }: GoalSummary): ReactNode {
  return (
    <Column gap="sm">
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <StatusTag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
      {headline ? <AppText variant="subheading">{headline}</AppText> : null}
    </Column>
  );
}
