import { t } from "../../i18n";
import type { DocumentChange } from "../../offline/outbox/kinds/document";
import type { PhotoChange } from "../../offline/outbox/kinds/photo";
import type { RecordView } from "../sync/recordViews";

export function buildPhotoView({ revision, labels }: PhotoChange): RecordView {
  return {
    title: labels.childName,
    subtitle: revision.base64 ? t(`files.unsent.${revision.holder.type}`) : t("files.unsent.removal"),
    text: "",
    discardMessage: t(revision.base64 ? "files.unsent.discard" : "files.unsent.discardRemoval"),
  };
}

export function buildDocumentView({ revision, labels }: DocumentChange): RecordView {
  const changeType = revision.isWithdrawal ? "deletion" : "creation";
  return {
    title: labels.childName,
    subtitle: t(`files.documents.unsent.${changeType}.name`),
    text: revision.title,
    discardMessage: t(`files.documents.unsent.${changeType}.discard`),
  };
}
