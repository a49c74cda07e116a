import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

export function NotesSection(): ReactNode {
  const { notes } = useCurrentChild();
  if (!notes) return null;
  return (
    <Section title={t("home.more.notes")}>
      <Panel>
        <AppText>{notes}</AppText>
      </Panel>
    </Section>
  );
}
