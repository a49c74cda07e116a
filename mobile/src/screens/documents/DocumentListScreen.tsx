import type { ReactNode } from "react";
import { ListPage } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { usePermission } from "../../hooks/useChildren";
import { useDocuments } from "../../hooks/useDocuments";
import { useRefresh } from "../../hooks/useEndpoint";
import { useUnsentDocuments } from "../../hooks/useFiles";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { DocumentCard, UnsentDocumentCard } from "./DocumentCard";

export function DocumentListScreen({ navigation, route }: ScreenProps<"Documents">): ReactNode {
  const { childId } = route.params;
  const { documents, query } = useDocuments();
  const refreshData = useRefresh(childId);
  useRevisionPolling(childId);
  const canAdd = usePermission("logSession");
  const unsentDocuments = useUnsentDocuments(childId).filter(
    ({ id }) => !documents.some((document) => document.id === id),
  );

  return (
    <ListPage
      title={t("files.documents.title")}
      hasColumns
      items={[...unsentDocuments, ...documents]}
      renderItem={(item) =>
        "syncState" in item ? <UnsentDocumentCard document={item} /> : <DocumentCard document={item} />
      }
      pager={query}
      onRefresh={refreshData}
      emptyContent={
        query.data ? (
          <StatusMessage
            icon="folder-open-outline"
            title={t("files.documents.emptyTitle")}
            message={t(canAdd ? "files.documents.emptyMessage" : "files.documents.emptyReadOnly")}
          />
        ) : (
          <QueryStatus query={query} />
        )
      }
      // Unsent documents must not make a list that has not loaded look complete.
      closingContent={!query.data && unsentDocuments.length > 0 ? <QueryStatus query={query} /> : undefined}
      addAction={
        canAdd && {
          label: t("files.documents.add"),
          onPress: () => navigation.navigate("DocumentEditor", { childId }),
        }
      }
    />
  );
}
