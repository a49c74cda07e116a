import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { usePracticesQuery } from "../../hooks/usePractices";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { PracticeForm } from "./PracticeForm";

export function PracticeEditorScreen({ route }: ScreenProps<"PracticeEditor">): ReactNode {
  const { childId, goalId, practiceId } = route.params;
  const query = usePracticesQuery(childId);
  const practice = query.data?.practices.find(({ id }) => id === practiceId);
  if (!practiceId || practice) return <PracticeForm goalId={goalId} practice={practice} />;

  return (
    <Page title={t("practices.editor.editTitle")}>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="home-outline"
            tone="neutral"
            title={t("practices.editor.missingTitle")}
            message={t("practices.editor.missingMessage")}
          />
        )}
      </QueryContent>
    </Page>
  );
}
