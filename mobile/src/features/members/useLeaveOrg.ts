import type { Org } from "@inchstones/core";
import { useCredentials } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";

export function useLeaveOrg(org: Org): Submission {
  const { user } = useCredentials();
  const requestConfirmation = useConfirm();
  const removeMember = useEndpointMutation(null, "removeOrgMember");

  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${org.name}?`,
      message:
        "You'll lose the access to children that it gave you, so send any unsent sessions first. To come back, you'll need a new invite.",
      confirmLabel: "Leave organisation",
      isDestructive: true,
    });
    if (isConfirmed) await removeMember.mutateAsync({ params: { id: org.id, userId: user.id } });
  });
}
