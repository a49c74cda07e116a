import type { ReactNode } from "react";
import { ModalSheet } from "../../components/ModalSheet";
import { ParagraphList } from "../../features/progress/ParagraphList";
import { READING_GUIDE } from "../../features/progress/readingGuide";

export function ReadingGuideSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <ModalSheet title="How to read this" onClose={onClose}>
      <ParagraphList paragraphs={READING_GUIDE} />
    </ModalSheet>
  );
}
