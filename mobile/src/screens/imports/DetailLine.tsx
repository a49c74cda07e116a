import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";

export function DetailLine({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column gap="none">
      <AppText variant="smallLabel">{label}</AppText>
      <AppText variant="small" tone="neutral">
        {text}
      </AppText>
    </Column>
  );
}
