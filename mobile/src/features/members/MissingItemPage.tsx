import type { ReactNode } from "react";
import { MissingRecord } from "../../components/MissingRecord";
import { Page } from "../../components/Page";
import type { QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";
import type { IconName } from "../../theme";

interface MissingItemPageProps {
  query: QueryState<unknown>;
  title: string;
  icon?: IconName;
}

/** Replaces a screen whose subject is not in the query's data, yet or any more. */
export function MissingItemPage({
  query,
  title,
  icon = "person-remove-outline",
}: MissingItemPageProps): ReactNode {
  return (
    <Page>
      <MissingRecord query={query}>
        <StatusMessage icon={icon} tone="neutral" title={title} message={t("org.missingItem")} />
      </MissingRecord>
    </Page>
  );
}
