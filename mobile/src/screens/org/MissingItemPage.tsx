import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { QueryContent, type QueryState } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";

/** Replaces a screen whose member or child is not in the query's data, yet or any more. */
export function MissingItemPage({ query, title }: { query: QueryState<unknown>; title: string }): ReactNode {
  return (
    <Page>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="person-remove-outline"
            tone="neutral"
            title={title}
            message={t("org.missingItem")}
          />
        )}
      </QueryContent>
    </Page>
  );
}
