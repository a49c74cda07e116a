import type { BoardEvent } from "@inchstones/core";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import type { BoardCache } from "../api/boardCache";
import { connectToBoard } from "../api/boardConnection";
import { useCredentials } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";
import { CHILDREN_KEY } from "../offline/cache/cachedQueries";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/** Applies live events to `cache` while the app is online and in the foreground. */
export function useBoardConnection(childId: string, cache: BoardCache): { isOffline: boolean } {
  const { apiUrl, openSocket, announceMessage } = useDevice();
  const { token, user } = useCredentials();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isDisconnected, setIsDisconnected] = useState(false);

  const applyEvent = useEffectEvent((event: BoardEvent) => {
    if (event.type === "access.changed")
      return void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
    const { type, post } = event;
    if (type === "post.pinned") {
      void cache.applyPinChange(post);
      return;
    }
    void cache.applyPost(post);
    if (post.authorId !== user.id) announceMessage(`New post from ${post.authorName}`);
  });

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    return connectToBoard({
      apiUrl,
      openSocket,
      childId,
      token,
      onEvent: (event) => applyEvent(event),
      onConnect() {
        setIsDisconnected(false);
        void cache.refetchBoard();
      },
      onDisconnect() {
        setIsDisconnected(true);
        // A refused handshake does not expose its status, so this request detects a lost membership or token.
        void queryClient.invalidateQueries({ queryKey: CHILDREN_KEY });
      },
    });
  }, [apiUrl, openSocket, childId, token, cache, queryClient, isOnline, isForeground]);

  return { isOffline: !isOnline || isDisconnected };
}
