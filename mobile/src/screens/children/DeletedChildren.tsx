import type { DeletedChild } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { formatDate, formatTime } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDeletedChildren } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function describeDeletion(child: DeletedChild): { title: string; message: string } {
  const deadline = { purgeDate: formatDate(child.purgeAt), purgeTime: formatTime(child.purgeAt) };
  if (child.canRestore) {
    return {
      title: t("children.deleted.ownTitle", { name: child.firstName ?? "" }),
      message: t("children.deleted.ownMessage", deadline),
    };
  }
  return {
    title: t("children.deleted.title"),
    message: t(child.cause === "account" ? "children.deleted.withAccount" : "children.deleted.byOwner", {
      ...deadline,
      date: formatDate(child.deletedAt),
      ownerName: child.ownerName,
    }),
  };
}

export function RestoreChildButton({ child }: { child: DeletedChild }): ReactNode {
  const restoreChild = useEndpointMutation(child.id, "restoreChild");
  const submission = useAsyncAction(() => restoreChild.mutateAsync({ params: { id: child.id } }));
  if (!child.canRestore) return null;
  return (
    <SubmitButton
      label={t("children.deleted.restore")}
      accessibilityLabel={t("children.deleted.restoreRecord", { name: child.firstName ?? "" })}
      icon="arrow-undo-outline"
      variant="tinted"
      submission={submission}
    />
  );
}

export function DeletedChildrenSection(): ReactNode {
  const children = useDeletedChildren().data?.children ?? [];
  if (children.length === 0) return null;
  return (
    <Section title={t("children.deleted.section")}>
      {children.map((child) => {
        const { title, message } = describeDeletion(child);
        return (
          <Panel key={child.id}>
            <Column gap="xs">
              <AppText variant="label">{title}</AppText>
              <AppText variant="small" tone="neutral">
                {message}
              </AppText>
            </Column>
            <RestoreChildButton child={child} />
          </Panel>
        );
      })}
    </Section>
  );
}
