import type { Post } from "@inchstones/core";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useEffectEvent, useState } from "react";
import { createBoardCache } from "../api/boardCache";
import { connectToBoard } from "../api/boardConnection";
import { buildScopeKey } from "../api/queries";
import { useCredentials } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";
import { refetchAccess } from "../offline/cache/accessRevocation";
import { CHILDREN_KEY } from "../offline/cache/cachedQueries";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";
import { useOfflineStore } from "./useOfflineStore";

/** True while the open child's live events are not arriving. */
export const IsChildOfflineContext = createContext(false);

/** Applies a child's live events to the cache while the app is online and in the foreground. */
export function useChildConnection(childId: string | undefined): { isOffline: boolean } {
  const { apiUrl, openSocket } = useDevice();
  const { token, user } = useCredentials();
  const userId = user.id;
  const { client, subscribeToRequests, hasUnknownEvent } = useOfflineStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [disconnectedChildId, setDisconnectedChildId] = useState<string>();
  const isDisconnected = childId !== undefined && childId === disconnectedChildId;
  const wasDisconnected = useEffectEvent(() => isDisconnected);

  useEffect(() => {
    if (!childId || !isOnline || !isForeground) return;
    const boardCache = createBoardCache(queryClient, childId);

    const refetchChild = async (): Promise<void> => {
      const queryKey = buildScopeKey(childId);
      // A first fetch in flight would be joined, although it may be out of date or hanging.
      await queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
    };

    const applyNewPost = async (post: Post): Promise<void> => {
      await boardCache.applyNewPost(post);
      // The list has the child's unread count.
      if (post.authorId !== userId) void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
    };

    return connectToBoard({
      apiUrl,
      openSocket,
      childId,
      token,
      subscribeToRequests,
      sendProbe: (timeoutMs) => void client.callEndpoint("getAccount", {}, { timeoutMs }).catch(() => {}),
      onEvent(event) {
        if (event.type === "access.changed") void refetchChild();
        else if (event.type === "post.created" || event.type === "post.reply") void applyNewPost(event.post);
        else void boardCache.applyPostChange(event.post);
      },
      onUnknownEvent() {
        hasUnknownEvent.setValue(true);
        // The event may also have changed data that this version can show.
        void refetchChild();
      },
      onConnect() {
        if (wasDisconnected()) {
          void refetchChild();
        } else {
          // The open screen has only just been fetched.
          refetchAccess(queryClient, childId);
          void boardCache.refetchBoard();
        }
        setDisconnectedChildId(undefined);
      },
      onDisconnect() {
        setDisconnectedChildId(childId);
        // A refused handshake does not expose its status, so this request detects a lost membership or token.
        void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
      },
    });
  }, [
    apiUrl,
    openSocket,
    childId,
    token,
    userId,
    client,
    subscribeToRequests,
    hasUnknownEvent,
    queryClient,
    isOnline,
    isForeground,
  ]);

  return { isOffline: !isOnline || isDisconnected };
}
