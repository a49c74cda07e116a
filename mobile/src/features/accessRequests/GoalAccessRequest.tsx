import { canRequestGoalAccess, DAY_MS, hasPermission, type AccessRequest } from "@inchstones/core";
import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice, SuccessNotice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

const GRANT_NOTICE_DURATION_MS = 14 * DAY_MS;

function useOwnRequest(childId: string): AccessRequest | undefined {
  return useEndpointQuery(childId, "listAccessRequests", { params: { id: childId } }).data?.requests[0];
}

/** A refusal changes no access, so no socket event reports it. */
function AnswerPolling({ childId }: { childId: string }): null {
  useRevisionPolling(childId);
  return null;
}

function RequestNotice(): ReactNode {
  const { id, ownerName: owner } = useCurrentChild();
  const request = useOwnRequest(id);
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
  const message = t(`accessRequests.${messageName}`, { owner });
  useAnnouncement(messageName === "askHint" ? undefined : message);

  return (
    <Notice icon={isWaiting ? "time-outline" : "key-outline"} message={message}>
      {isWaiting && <AnswerPolling childId={id} />}
      <SubmitButton
        label={t(isWaiting ? "accessRequests.withdraw" : "accessRequests.ask")}
        variant="plain"
        submission={submission}
      />
    </Notice>
  );
}

/** Shown for a recent request, until its author has added a goal. */
function GrantNotice(): ReactNode {
  const { id, ownerName: owner, membership } = useCurrentChild();
  const getServerTime = useServerClock();
  const request = useOwnRequest(id);
  const hasAddedGoal = useGoals(id).data?.goals.some(({ createdBy }) => createdBy === membership.userId);
  if (request?.status !== "granted" || hasAddedGoal) return null;
  const isRecent = getServerTime().getTime() - Date.parse(request.createdAt) < GRANT_NOTICE_DURATION_MS;
  return isRecent && <SuccessNotice message={t("accessRequests.agreed", { owner })} />;
}

/** Lets a therapist ask the owner for the right to manage goals, and shows the answer. */
export function GoalAccessRequest(): ReactNode {
  const { membership } = useCurrentChild();
  if (canRequestGoalAccess(membership)) return <RequestNotice />;
  return membership.role === "therapist" && hasPermission(membership, "manageGoals") && <GrantNotice />;
}
