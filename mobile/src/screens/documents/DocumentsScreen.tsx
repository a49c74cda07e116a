import { canDeleteNote, canEditNote, type ChildDocument } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { StatusTag } from "../../components/StatusTag";
import { HeldFiles } from "../../features/files/HeldFiles";
import { AUDIENCE_ICONS } from "../../features/notes/noteStyles";
import { formatAudience } from "../../features/notes/noteText";
import { formatDate } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useEndpointMutation, useRefresh } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useDocuments } from "./useDocuments";

function DocumentCard({ document }: { document: ChildDocument }): ReactNode {
  const { id, childId, title } = document;
  const navigation = useAppNavigation();
  const { membership, timeZone } = useCurrentChild();
  const areas = useCareAreas();
  const requestConfirmation = useConfirm();
  const deleteDocument = useEndpointMutation(childId, "deleteDocument");
  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("files.documents.deleteTitle"),
      message: t("files.documents.deleteMessage", { title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDocument.mutateAsync({ params: { id } });
  });

  return (
    <Panel>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText variant="small" tone="neutral">
          {formatDate(document.createdAt, timeZone)} · {document.authorName}
        </AppText>
      </Column>
      <HeldFiles type="document" record={document} title={title} />
      <Row gap="none">
        <Row fill wrap>
          <StatusTag icon={AUDIENCE_ICONS[document.audience]} label={formatAudience(document, areas)} />
        </Row>
        {canEditNote(membership, document) && (
          <IconButton
            label={t("common.labeledValue", { label: t("common.edit"), value: title })}
            icon="create-outline"
            onPress={() => navigation.navigate("DocumentEditor", { childId, documentId: id })}
          />
        )}
        {canDeleteNote(membership, document) && (
          <IconButton
            label={t("common.labeledValue", { label: t("common.delete"), value: title })}
            icon="trash-outline"
            tone="neutral"
            disabled={deletion.isSubmitting}
            onPress={deletion.submit}
          />
        )}
      </Row>
      <ErrorNotice message={deletion.errorMessage} />
    </Panel>
  );
}

export function DocumentsScreen({ navigation, route }: ScreenProps<"Documents">): ReactNode {
  const { childId } = route.params;
  const { documents, query } = useDocuments();
  const refreshData = useRefresh(childId);
  const canAdd = usePermission("logSession");

  return (
    <ListPage
      title={t("files.documents.title")}
      hasColumns
      items={documents}
      renderItem={(document) => <DocumentCard document={document} />}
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
      footer={
        canAdd && (
          <ActionButton
            label={t("files.documents.add")}
            icon="add"
            onPress={() => navigation.navigate("DocumentEditor", { childId })}
          />
        )
      }
    />
  );
}
