import type { Import } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { describeImporter, describeSpans } from "../../features/imports/importText";
import { useImports } from "../../features/imports/useImports";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";

function ImportCard({ item }: { item: Import }): ReactNode {
  const { id: childId, timeZone } = useCurrentChild();
  const goals = useGoals(childId).data?.goals ?? [];
  const undoImport = useEndpointMutation(childId, "undoImport");
  const submission = useConfirmedAction(
    {
      title: t("imports.history.undoTitle"),
      message: t("imports.history.undoMessage", { count: item.entryCount }),
      confirmLabel: t("imports.history.undo"),
      isDestructive: true,
    },
    () => undoImport.mutateAsync({ params: { id: item.id } }),
  );
  const span = describeSpans(item.goals);
  const titles = goals
    .filter(({ id }) => item.goals.some(({ goalId }) => goalId === id))
    .map(({ title }) => title);

  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="label">{span}</AppText>
        <AppText variant="small">{titles.join(" · ")}</AppText>
        <AppText variant="small" tone="neutral">
          {describeImporter(item, timeZone)}
        </AppText>
      </Column>
      {item.canUndo && (
        <SubmitButton
          label={t("imports.history.undo")}
          accessibilityLabel={t("imports.history.undoLabel", { span })}
          icon="arrow-undo-outline"
          variant="tinted"
          tone="danger"
          submission={submission}
        />
      )}
    </Panel>
  );
}

export function EarlierImports(): ReactNode {
  const query = useImports(useCurrentChild().id);
  if (!query.data) return query.error && <QueryStatus query={query} />;
  if (query.data.imports.length === 0) return null;
  return (
    <Section title={t("imports.history.title")}>
      {query.data.imports.map((item) => (
        <ImportCard key={item.id} item={item} />
      ))}
    </Section>
  );
}
