import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

export function ImportButton(): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId } = useCurrentChild();
  return (
    <ActionButton
      label={t("imports.title")}
      icon="grid-outline"
      variant="plain"
      onPress={() => navigation.navigate("Import", { childId })}
    />
  );
}
