import { isScoped } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { useChildExport, type ExportFormat } from "../../hooks/useChildExport";
import { useCurrentChild } from "../../hooks/useChildren";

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
        label={`Export ${format.toUpperCase()}`}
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
      title="Export"
      subtitle={
        isScoped(membership)
          ? `A copy of the parts of ${firstName}'s record that are shared with you.`
          : `A copy of ${firstName}'s record to keep, or to take to a new clinic.`
      }
    >
      <ExportCard
        format="csv"
        title="Sessions for a spreadsheet"
        description="Every session, with its rating and notes, and a row for each goal that was worked on."
      />
      <ExportCard
        format="json"
        title="The whole record"
        description="Goals, sessions, later notes, the board and the circle's members, in one file that other programs can read."
      />
      <Notice
        icon="lock-open-outline"
        message="An exported file is not encrypted. Anyone you send it to can read it."
      />
    </Page>
  );
}
