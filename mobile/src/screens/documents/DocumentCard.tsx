import { canDeleteNote, canEditNote, type ChildDocument } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { HeldFiles } from "../../features/files/HeldFiles";
import { AUDIENCE_ICONS } from "../../features/notes/noteStyles";
import { formatAudience } from "../../features/notes/noteText";
import { SyncStateTag } from "../../features/sessions/SyncStateTag";
import { formatDate } from "../../format/dates";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import type { UnsentDocument } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

interface DocumentPanelProps {
  document: Pick<ChildDocument, "id" | "childId" | "title" | "audience" | "areaKey" | "fileIds">;
  byline?: string;
  errorMessage?: string;
  /** Beside the audience. */
  children: ReactNode;
}

function DocumentPanel({ document, byline, errorMessage, children }: DocumentPanelProps): ReactNode {
  const areas = useCareAreas();
  return (
    <Panel>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {document.title}
        </AppText>
        {byline && (
          <AppText variant="small" tone="neutral">
            {byline}
          </AppText>
        )}
      </Column>
      <HeldFiles type="document" record={document} title={document.title} />
      <Row wrap style={styles.footer}>
        <Row wrap style={styles.audience}>
          <StatusTag icon={AUDIENCE_ICONS[document.audience]} label={formatAudience(document, areas)} />
        </Row>
        <Row gap="none">{children}</Row>
      </Row>
      <ErrorNotice message={errorMessage} />
    </Panel>
  );
}

/** It is retried or discarded in Unsent work. */
export function UnsentDocumentCard({ document }: { document: UnsentDocument }): ReactNode {
  return (
    <DocumentPanel document={document}>
      <SyncStateTag syncState={document.syncState} />
    </DocumentPanel>
  );
}

export function DocumentCard({ document }: { document: ChildDocument }): ReactNode {
  const { id, childId, title } = document;
  const navigation = useAppNavigation();
  const { membership, timeZone } = useCurrentChild();
  const deleteDocument = useEndpointMutation(childId, "deleteDocument");
  const deletion = useConfirmedAction(
    {
      title: t("files.documents.deleteTitle"),
      message: t("files.documents.deleteMessage", { title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    () => deleteDocument.mutateAsync({ params: { id } }),
  );

  return (
    <DocumentPanel
      document={document}
      errorMessage={deletion.errorMessage}
      byline={`${formatDate(document.createdAt, timeZone)} · ${document.authorName}`}
    >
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
    </DocumentPanel>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: "space-between" },
  audience: { flexShrink: 1 },
});
