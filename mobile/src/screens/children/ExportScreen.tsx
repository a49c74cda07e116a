import { isScoped } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { useChildExport, type ExportFormat } from "../../hooks/useChildExport";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

interface ExportCardProps {
  format: ExportFormat;
  title: string;
  description: string;
}

function ExportCard({ format, title, description }: ExportCardProps): ReactNode {
  const submission = useChildExport(useCurrentChild().id, format);
  return (
    <Panel>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText tone="neutral">{description}</AppText>
      <SubmitButton
        label={t("children.export.action", { fileType: format.toUpperCase() })}
        icon="share-outline"
        variant="tinted"
        submission={submission}
      />
    </Panel>
  );
}

export function ExportScreen(): ReactNode {
  const { firstName, membership } = useCurrentChild();
  return (
    <Page
      title={t("home.more.export")}
      subtitle={t(isScoped(membership) ? "children.export.scopedSubtitle" : "children.export.subtitle", {
        name: firstName,
      })}
    >
      <ExportCard
        format="csv"
        title={t("children.export.csvTitle")}
        description={t("children.export.csvDescription")}
      />
      <ExportCard
        format="json"
        title={t("children.export.jsonTitle")}
        description={t("children.export.jsonDescription")}
      />
      <ExportCard format="zip" title={t("files.export.title")} description={t("files.export.description")} />
      <Notice icon="lock-open-outline" message={t("children.export.warning")} />
    </Page>
  );
}
