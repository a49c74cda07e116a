import type { ReactNode } from "react";
import { Row } from "../../../components/Layout";
import { StatusTag } from "../../../components/StatusTag";
import { listReadingTags, type TaggedReading } from "./readingText";

export function ReadingTags({ progress }: { progress: TaggedReading }): ReactNode {
  return (
    <Row wrap gap="xs">
      {listReadingTags(progress).map((tag) => (
        <StatusTag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
