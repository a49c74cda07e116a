import type { ReactNode } from "react";
import { MissingRecord } from "../../components/MissingRecord";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { usePracticesQuery } from "../../hooks/usePractices";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { PracticeForm } from "./PracticeForm";

export function PracticeEditorScreen({ route }: ScreenProps<"PracticeEditor">): ReactNode {
  const { childId, practiceId } = route.params;
  const query = usePracticesQuery(childId);
  const practice = query.data?.practices.find(({ id }) => id === practiceId);
  const goalId = practice?.goalId ?? route.params.goalId;
  if (goalId)
    return (
      <DraftFormBoundary key={practiceId ?? goalId}>
        <PracticeForm goalId={goalId} practice={practice} />
      </DraftFormBoundary>
    );

  return (
    <Page title={t("practices.editor.editTitle")}>
      <MissingRecord query={query}>
        <StatusMessage
          icon="home-outline"
          tone="neutral"
          title={t("practices.editor.missingTitle")}
          message={t("practices.editor.missingMessage")}
        />
      </MissingRecord>
    </Page>
  );
}
