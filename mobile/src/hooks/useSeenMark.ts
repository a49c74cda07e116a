import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useRef } from "react";
import { useAccount } from "../auth/AccountProvider";
import { IsChildOfflineContext } from "./useChildConnection";
import { useIsForeground } from "./useIsForeground";

/** While the calling screen is in view, tells the server that the user has seen the child's news up to `through`. */
export function useSeenMark(childId: string, through: string | undefined): void {
  const { client } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = use(IsChildOfflineContext);
  const sentThrough = useRef<string>(undefined);

  // A failed request is sent again when `isOffline` changes, or when the screen is next in view.
  useEffect(() => {
    if (!through || through === sentThrough.current || !isFocused || !isForeground) return;
    client.callEndpoint("markSeen", { params: { id: childId }, body: { through } }).then(
      () => (sentThrough.current = through),
      () => {},
    );
  }, [client, childId, through, isFocused, isForeground, isOffline]);
}
