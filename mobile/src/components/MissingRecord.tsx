import { useState, type ReactNode } from "react";
import { isQueryCurrent, QueryStatus, type QueryState } from "./QueryContent";

interface MissingRecordProps {
  /** The list that lacks the record. */
  query: QueryState<unknown>;
  /** Says that the record is gone. */
  children: ReactNode;
}

/** Renders the status of `query` until its data is current, because older data also lacks a record just added. */
export function MissingRecord({ query, children }: MissingRecordProps): ReactNode {
  // A later refetch must not unmount `children`: mounting them again could start another refetch.
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!isConfirmed && isQueryCurrent(query)) setIsConfirmed(true);
  return isConfirmed ? children : <QueryStatus query={query} />;
}
