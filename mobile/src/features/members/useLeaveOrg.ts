import type { Org } from "@inchstones/core";
import { useCredentials } from "../../auth/AccountProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function useLeaveOrg(org: Org): Submission {
  const { user } = useCredentials();
  const removeMember = useEndpointMutation(null, "removeOrgMember");

  return useConfirmedAction(
    {
      title: t("org.leave.title", { org: org.name }),
      message: t("org.leave.message"),
      confirmLabel: t("org.leave.confirm"),
      isDestructive: true,
    },
    () => removeMember.mutateAsync({ params: { id: org.id, userId: user.id } }),
  );
}
