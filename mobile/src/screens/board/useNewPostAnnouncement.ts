import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { useDevice } from "../../device/DeviceContext";
import type { PostList } from "../../hooks/useBoard";
import { t } from "../../i18n";

/** Has the screen reader name the author of each post that arrives after the timeline has loaded. */
export function useNewPostAnnouncement({ posts, query }: PostList): void {
  const { announceMessage } = useDevice();
  const userId = useCredentials().user.id;
  const isFocused = useIsFocused();
  const lastSequenceNumber = useRef<number>(undefined);
  const isLoaded = query.data !== undefined;
  const [newestPost] = posts;

  useEffect(() => {
    if (!isLoaded) return;
    lastSequenceNumber.current ??= newestPost?.sequenceNumber ?? 0;
    if (!newestPost || newestPost.sequenceNumber <= lastSequenceNumber.current) return;
    lastSequenceNumber.current = newestPost.sequenceNumber;
    if (isFocused && newestPost.authorId !== userId)
      announceMessage(t("board.newPostFrom", { name: newestPost.authorName }));
  }, [announceMessage, userId, isFocused, isLoaded, newestPost]);
}
