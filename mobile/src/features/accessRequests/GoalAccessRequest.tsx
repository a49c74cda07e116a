import { canRequestGoalAccess } from "@inchstones/core";
import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

function RequestNotice(): ReactNode {
  const { id, ownerName: owner } = useCurrentChild();
  const request = useEndpointQuery(id, "listAccessRequests", { params: { id } }).data?.requests[0];
  const createRequest = useEndpointMutation(id, "createAccessRequest");
  const withdrawRequest = useEndpointMutation(id, "withdrawAccessRequest");
  const isWaiting = request?.status === "waiting";
  const submission = useAsyncAction(
    () =>
      isWaiting
        ? withdrawRequest.mutateAsync({ params: { id: request.id } })
        : createRequest.mutateAsync({ params: { id } }),
    isWaiting,
  );
  const messageName =
    request?.status === "waiting" || request?.status === "declined" ? request.status : "askHint";

  return (
    <Notice
      icon={isWaiting ? "time-outline" : "key-outline"}
      message={t(`accessRequests.${messageName}`, { owner })}
    >
      <SubmitButton
        label={t(isWaiting ? "accessRequests.withdraw" : "accessRequests.ask")}
        variant="plain"
        submission={submission}
      />
    </Notice>
  );
}

/** Lets a contributor therapist ask the owner for the right to manage goals. Renders nothing for anyone else. */
export function GoalAccessRequest(): ReactNode {
  return canRequestGoalAccess(useCurrentChild().membership) ? <RequestNotice /> : null;
}
