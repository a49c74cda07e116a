import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";

export interface Paragraph {
  heading?: string;
  text: string;
}

export function ParagraphList({ paragraphs }: { paragraphs: Paragraph[] }): ReactNode {
  return paragraphs.map(({ heading, text }, index) => (
    <Column key={index} gap="none">
      {heading ? <AppText variant="label">{heading}</AppText> : null}
      <AppText>{text}</AppText>
    </Column>
  ));
}
