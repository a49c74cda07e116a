import type { ReactNode } from "react";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";

interface DeleteButtonProps {
  /** The catalogue group that holds its messages. */
  group: "schedule" | "allowances";
  onDelete(): Promise<unknown>;
}

export function DeleteButton({ group, onDelete }: DeleteButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${group}.remove.title`),
      message: t(`${group}.remove.message`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  });
  return (
    <SubmitButton
      label={t(`${group}.remove.action`)}
      icon="trash-outline"
      variant="tinted"
      tone="danger"
      submission={deletion}
    />
  );
}
