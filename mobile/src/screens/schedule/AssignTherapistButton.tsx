import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";

/** Lets an admin assign someone, such as for cover, and return to the form. */
export function AssignTherapistButton({ childId }: { childId: string }): ReactNode {
  const navigation = useNavigation<OrgScreenProps<"AppointmentEditor">["navigation"]>();
  return (
    <ActionButton
      label={t("schedule.editor.assign")}
      icon="add"
      variant="inline"
      onPress={() => navigation.push("ChildAssignments", { childId })}
    />
  );
}
