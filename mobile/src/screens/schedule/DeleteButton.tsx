import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { t } from "../../i18n";

interface DeleteButtonProps {
  /** The catalogue group that holds its messages. */
  group: "schedule" | "allowances";
  onDelete(): Promise<unknown>;
}

export function DeleteButton({ group, onDelete }: DeleteButtonProps): ReactNode {
  const deletion = useConfirmedAction(
    {
      title: t(`${group}.remove.title`),
      message: t(`${group}.remove.message`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    onDelete,
  );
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
