import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children after the first frame, so that the top of a screen answers a tap sooner. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
