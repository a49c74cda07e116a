import { useDeferredValue, type ReactNode } from "react";

/** False in a component's first render, and true from the background render that follows it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** For the end of a page, which is usually below the viewport: the page opens without waiting for `children`. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstRender() ? children : null;
}
