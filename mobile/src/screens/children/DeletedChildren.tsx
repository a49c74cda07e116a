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

export function describeDeletion(child: DeletedChild): { title: string; message: string } {
  const date = formatDate(child.deletedAt);
  const deadline = `${formatDate(child.purgeAt)} at ${formatTime(child.purgeAt)}`;
  if (child.canRestore) {
    return {
      title: `You deleted ${child.firstName}'s record`,
      message: `You can bring it back, with its whole circle, until ${deadline}. Then it is erased for good.`,
    };
  }
  const action =
    child.cause === "account"
      ? "asked to delete their account, and this record with it"
      : "deleted this record for everyone";
  return {
    title: "A child's record was deleted",
    message: `On ${date}, ${child.ownerName} ${action}. They can bring it back until ${deadline}.`,
  };
}

export function RestoreChildButton({ child }: { child: DeletedChild }): ReactNode {
  const restoreChild = useEndpointMutation(child.id, "restoreChild");
  const submission = useAsyncAction(() => restoreChild.mutateAsync({ params: { id: child.id } }));
  if (!child.canRestore) return null;
  return (
    <SubmitButton
      label="Restore"
      accessibilityLabel={`Restore ${child.firstName}'s record`}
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
    <Section title="Recently deleted">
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
