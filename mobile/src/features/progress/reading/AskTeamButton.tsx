import type { ReactNode } from "react";
import { ActionButton, type ActionButtonProps } from "../../../components/ActionButton";
import { useCurrentChild, usePermission } from "../../../hooks/useChildren";
import { t } from "../../../i18n";
import { useAppNavigation } from "../../../navigation/routes";
import type { Concern } from "./readingText";

type AskTeamButtonProps = Pick<ActionButtonProps, "variant" | "style"> & { concern: Concern };

/** Opens the board with a post begun. It names no goal or result, since members of every area read the board. */
export function AskTeamButton({ concern, ...buttonProps }: AskTeamButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  if (!usePermission("writeBoard")) return null;

  const params = {
    childId: child.id,
    draftText: t(`home.reading.${concern}Draft`, { name: child.firstName }),
  };
  return (
    <ActionButton
      {...buttonProps}
      label={t("home.reading.askTeam")}
      onPress={() => navigation.navigate("Board", params)}
    />
  );
}
