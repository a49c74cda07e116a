import type { Invite, NewInvite } from "@inchstones/core";
import { useRef, useState } from "react";
import { useDevice } from "../../device/DeviceContext";
import { useEndpointMutation } from "../../hooks/useEndpoint";

/** Returns a function that sends one form's invite. A retry replaces it, and no earlier attempt can undo that. */
export function useCreateInvite(childId: string | null): (terms: NewInvite) => Promise<Invite> {
  const [id] = useState(useDevice().crypto.generateUuid);
  const attemptCount = useRef(0);
  const createInvite = useEndpointMutation(childId, "createInvite");
  return async (terms) => {
    attemptCount.current += 1;
    return (await createInvite.mutateAsync({ body: { ...terms, id, attempt: attemptCount.current } })).invite;
  };
}
