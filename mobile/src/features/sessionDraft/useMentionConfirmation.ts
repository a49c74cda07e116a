import { foldSearchText, type Child } from "@inchstones/core";
import { difference, unionBy } from "es-toolkit";
import { useConfirm } from "../../components/ConfirmProvider";
import { useChildren } from "../../hooks/useChildren";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { t } from "../../i18n";
import { listMentionedNames } from "./group";

interface GroupSessionText {
  child: Child;
  text: string;
  /** The author is not asked again about a name that this mentions. */
  savedText?: string;
  /** The children of the group. A saved session does not list them, so the default is all of the author's. */
  groupChildIds?: string[];
  onMention?(): void;
}

/** Returns a function that resolves to false if a text names another child, and the author decides not to save it. */
export function useMentionConfirmation(): (sessionText: GroupSessionText) => Promise<boolean> {
  const children = useChildren().data?.children ?? [];
  const { drafts } = useOfflineStore();
  const requestConfirmation = useConfirm();

  return async ({ child, text, savedText = "", groupChildIds, onMention }) => {
    // A child whose circle the author has left is known only by their draft.
    const draftChildren = drafts.records
      .getValue()
      .flatMap(({ childId, childName }) => (childName ? { id: childId, firstName: childName } : []));
    const otherNames = unionBy(children, draftChildren, ({ id }) => id)
      .filter(({ id }) => !groupChildIds || groupChildIds.includes(id))
      .map(({ firstName }) => firstName)
      .filter((name) => foldSearchText(name) !== foldSearchText(child.firstName));
    const [otherName] = difference(
      listMentionedNames(text, otherNames),
      listMentionedNames(savedText, otherNames),
    );
    if (!otherName) return true;

    onMention?.();
    return requestConfirmation({
      title: t("logSession.group.mention.title", { name: child.firstName, otherName }),
      message: t("logSession.group.mention.message", { name: child.firstName, otherName }),
      confirmLabel: t("logSession.group.mention.confirm"),
      cancelLabel: t("logSession.edit.lockCancel"),
      isDestructive: true,
    });
  };
}
