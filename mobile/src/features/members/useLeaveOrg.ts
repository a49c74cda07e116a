import type { Org } from "@inchstones/core";
import { useCredentials } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function useLeaveOrg(org: Org): Submission {
  const { user } = useCredentials();
  const requestConfirmation = useConfirm();
  const removeMember = useEndpointMutation(null, "removeOrgMember");

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("org.leave.title", { org: org.name }),
      message: t("org.leave.message"),
      confirmLabel: t("org.leave.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await removeMember.mutateAsync({ params: { id: org.id, userId: user.id } });
  });
}
