import type { SheetPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { t } from "../../i18n";
import { DetailLine } from "./DetailLine";
import { ExpandableList } from "./ExpandableList";

/** Everything in the sheet that did not become an entry. */
export function SheetProblems({
  preview: { problems, omissions, entries },
}: {
  preview: SheetPreview;
}): ReactNode {
  return (
    <>
      {problems.length > 0 && (
        <Panel>
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            title={t("imports.review.problemsTitle")}
            message={t(
              entries.length > 0 ? "imports.review.problemsMessage" : "imports.review.onlyProblemsMessage",
            )}
          />
          <ExpandableList
            items={problems}
            renderItem={({ message, ...location }) => (
              <DetailLine label={t("imports.review.problemPlace", location)} text={message} />
            )}
          />
        </Panel>
      )}
      {omissions.length > 0 && <Notice message={omissions.join("\n")} />}
    </>
  );
}
