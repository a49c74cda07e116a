import type { ImportOutcome } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { getErrorMessage, hasErrorCode } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Column } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { SkeletonCards } from "../../components/SkeletonCards";
import { useDevice } from "../../device/DeviceContext";
import { describeSpans } from "../../features/imports/importText";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import type { Sheet, SheetReading } from "../../hooks/useSheetPreview";
import { t } from "../../i18n";
import { ColumnCard } from "./ColumnCard";
import { ExpandableList } from "./ExpandableList";
import { getSpan, VISIBLE_COLUMN_COUNT } from "./importPlan";
import { NewGoalsConfirmation } from "./NewGoalsConfirmation";
import { SheetProblems } from "./SheetProblems";
import { SheetQuestions } from "./SheetQuestions";
import { useImportPlan } from "./useImportPlan";

interface PreviewStepProps {
  sheet: Sheet;
  reading: SheetReading;
  /** From this call on, the server may have the import. */
  onSend(): void;
  onImported(result: ImportOutcome): void;
}

function describeReading({ isPending, error, preview }: SheetReading): string | undefined {
  if (isPending) return t("imports.review.reading");
  if (error || !preview) return undefined;
  if (preview.questions.length > 0)
    return t("imports.review.needsAnswers", { count: preview.questions.length });
  return preview.entries.length > 0
    ? describeSpans([getSpan(preview.entries)])
    : t("imports.review.noResults");
}

export function PreviewStep({ sheet, reading, onSend, onImported }: PreviewStepProps): ReactNode {
  const { preview, answers, isPending, error, readSheet, clearSheet } = reading;
  const { id: childId } = useCurrentChild();
  const { crypto } = useDevice();
  const goalsQuery = useGoals(childId);
  const goals = goalsQuery.data?.goals;
  const createImport = useEndpointMutation(childId, "createImport");
  const [isConfirming, setIsConfirming] = useState(false);
  // Every attempt sends the same id, so a retry after a lost response imports nothing twice.
  const [importId] = useState(() => crypto.generateUuid());

  const settledPreview = preview?.questions.length === 0 ? preview : undefined;
  const importPlan = useImportPlan(settledPreview, goals);
  const { columns: plans, newGoals } = importPlan;
  const entries = plans.flatMap((plan) => plan.entries);
  const unusedCount = plans.filter((plan) => plan.entries.length === 0).length;
  const importing = useAsyncAction(async () => {
    onSend();
    const response = await createImport.mutateAsync({
      params: { id: childId },
      body: { id: importId, entries, newGoals },
    });
    onImported(response.import);
  });
  const submission = importing.canRetry
    ? { ...importing, errorMessage: t("imports.errors.unconfirmed") }
    : importing;

  const footer = (
    <Column gap="sm">
      {unusedCount > 0 && (
        <AppText variant="small" tone="neutral">
          {t("imports.review.unmatched", { count: unusedCount })}
        </AppText>
      )}
      <SubmitButton
        label={
          entries.length > 0
            ? t("imports.review.submit", { count: entries.length })
            : t("imports.review.submitEmpty")
        }
        disabled={entries.length === 0 || isPending || error !== null}
        submission={newGoals.length > 0 ? { ...submission, submit: () => setIsConfirming(true) } : submission}
      />
    </Column>
  );

  return (
    <Page title={t("imports.review.title")} footer={footer}>
      <RowGroup>
        <ItemRow
          title={sheet.name}
          subtitle={describeReading(reading)}
          trailing={
            <ActionButton
              label={t("imports.review.changeSource")}
              accessibilityLabel={t("imports.review.changeSourceLabel")}
              variant="plain"
              onPress={clearSheet}
            />
          }
        />
      </RowGroup>
      {error && (
        <ErrorNotice message={getErrorMessage(error)}>
          {!hasErrorCode(error, "invalid-input", "payload-too-large") && (
            <ActionButton
              label={t("common.retry")}
              variant="tinted"
              onPress={() => readSheet(sheet, answers)}
            />
          )}
        </ErrorNotice>
      )}
      {!preview && isPending && <SkeletonCards shape="charts" />}
      {preview && (
        <SheetQuestions
          preview={preview}
          answers={answers}
          onChange={(changed) => readSheet(sheet, changed)}
        />
      )}
      {settledPreview && <SheetProblems preview={settledPreview} />}
      {settledPreview && !goals && <QueryStatus query={goalsQuery} />}
      {plans.length > 0 && (
        <Section title={t("imports.review.matchTitle")} description={t("imports.review.matchDescription")}>
          <ExpandableList
            items={plans}
            initialCount={VISIBLE_COLUMN_COUNT}
            renderItem={(plan) => <ColumnCard plan={plan} importPlan={importPlan} />}
          />
        </Section>
      )}
      {isConfirming && (
        <NewGoalsConfirmation
          importPlan={importPlan}
          onConfirm={submission.submit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
