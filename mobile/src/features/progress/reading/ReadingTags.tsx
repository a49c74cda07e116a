import type { ReactNode } from "react";
import type { TrendTag } from "../../../components/charts/trendTagList";
import { Row } from "../../../components/Layout";
import { StatusTag } from "../../../components/StatusTag";

export function ReadingTags({ tags }: { tags: TrendTag[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <StatusTag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
