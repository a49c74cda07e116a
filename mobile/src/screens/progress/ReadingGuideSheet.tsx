import type { ReactNode } from "react";
import { ModalSheet } from "../../components/ModalSheet";
import { ParagraphList } from "../../features/progress/ParagraphList";
import { buildReadingGuide } from "../../features/progress/readingGuide";
import { t } from "../../i18n";

export function ReadingGuideSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <ModalSheet title={t("progress.guide.title")} onClose={onClose}>
      <ParagraphList paragraphs={buildReadingGuide()} />
    </ModalSheet>
  );
}
