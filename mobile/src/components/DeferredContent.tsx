import { useDeferredValue, type ReactNode } from "react";

/** For the end of a page, which is usually below the viewport: the page opens without waiting for `children`. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isAfterFirstRender = useDeferredValue(true, false);
  return isAfterFirstRender ? children : null;
}
