import type { ReactNode } from "react";
import { Row } from "../Layout";
import { StatusTag } from "../StatusTag";
import { listTrendTags, type TaggedTrend } from "./trendTagList";

export function TrendTags({ progress }: { progress: TaggedTrend }): ReactNode {
  return (
    <Row wrap gap="xs">
      {listTrendTags(progress).map((tag) => (
        <StatusTag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
