import type { ReactNode } from "react";
import { t } from "../i18n";
import { ActionButton } from "./ActionButton";
import type { Pager } from "./Page";

/** Renders nothing after the last page. */
export function NextPageButton({ pager }: { pager: Pager }): ReactNode {
  if (!pager.hasNextPage) return null;
  return (
    <ActionButton
      label={t("common.showMore")}
      variant="tinted"
      isBusy={pager.isFetching}
      onPress={pager.fetchNextPage}
    />
  );
}
