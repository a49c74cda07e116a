import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useDeletedChildren } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { describeDeletion, RestoreChildButton } from "./DeletedChildren";

/** Says why `childId` is not among the user's children: it was deleted, or their membership ended. */
export function MissingChildMessage({ childId }: { childId: string }): ReactNode {
  const navigation = useAppNavigation();
  const query = useDeletedChildren();
  const deletedChild = query.data?.children.find(({ id }) => id === childId);
  const backButton = (
    <ActionButton label={t("children.missing.back")} onPress={() => navigation.popToTop()} />
  );

  if (deletedChild) {
    return (
      <StatusMessage icon="trash-outline" tone="neutral" {...describeDeletion(deletedChild)}>
        {backButton}
        <RestoreChildButton child={deletedChild} />
      </StatusMessage>
    );
  }
  // A list from before the child went missing cannot rule out a deletion.
  if (!query.isPaused && (query.isError || !query.isFetchedAfterMount)) return <QueryStatus query={query} />;
  return (
    <StatusMessage
      icon="lock-closed-outline"
      tone="neutral"
      title={t("children.missing.title")}
      message={t("children.missing.message")}
    >
      {backButton}
    </StatusMessage>
  );
}
