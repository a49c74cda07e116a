import type { ReactNode } from "react";
import { ModalSheet } from "../../components/ModalSheet";
import { ParagraphList } from "./ParagraphList";
import { READING_GUIDE } from "./readingGuide";

export function ReadingGuideSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <ModalSheet title="How to read this" onClose={onClose}>
      <ParagraphList paragraphs={READING_GUIDE} />
    </ModalSheet>
  );
}
