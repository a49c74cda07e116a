import type { ReactNode } from "react";
import { IsChildOfflineContext, useChildConnection } from "../hooks/useChildConnection";

interface ChildConnectionProps {
  /** Undefined while no child is open. */
  childId: string | undefined;
  children: ReactNode;
}

/** Holds one socket for all the screens of the open child. */
export function ChildConnection({ childId, children }: ChildConnectionProps): ReactNode {
  const { isOffline } = useChildConnection(childId);
  return <IsChildOfflineContext value={isOffline}>{children}</IsChildOfflineContext>;
}
