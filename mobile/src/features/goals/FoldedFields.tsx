import { useState, type ReactNode } from "react";

/** Optional fields. Once `isOpen` has been true they stay, so that emptying one does not remove it. */
export function FoldedFields({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const [wasOpened, setWasOpened] = useState(false);
  if (isOpen && !wasOpened) setWasOpened(true);
  return wasOpened ? children : null;
}
