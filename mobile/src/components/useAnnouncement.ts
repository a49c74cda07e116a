import { useEffect } from "react";
import { useDevice } from "../device/DeviceContext";

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const { announceMessage } = useDevice();
  useEffect(() => {
    if (message) announceMessage(message);
  }, [announceMessage, message]);
}
