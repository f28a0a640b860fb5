import { useEffect, useLayoutEffect, useState } from 'react';

import { durations } from '@/theme';

// iOS refuses to present a modal beside one that is still presented, so a drawer that opens while
// another one closes waits for the end of that exit animation.
let closingDrawerCount = 0;
const pendingPresentations = new Set<() => void>();

function flushPresentations(): void {
  if (closingDrawerCount > 0) return;
  pendingPresentations.forEach((present) => present());
  pendingPresentations.clear();
}

/** Returns whether the drawer's modal is mounted: from its opening to the end of its exit. */
export function useDrawerPresence(isOpen: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);
  const isClosing = isPresented && !isOpen;

  // A layout effect, so that it precedes the effect of a drawer opened in the same commit.
  useLayoutEffect(() => {
    if (!isClosing) return;
    closingDrawerCount += 1;
    const timer = setTimeout(() => setIsPresented(false), durations.fast);
    return () => {
      clearTimeout(timer);
      closingDrawerCount -= 1;
      flushPresentations();
    };
  }, [isClosing]);

  useEffect(() => {
    if (!isOpen) return;
    const present = (): void => setIsPresented(true);
    pendingPresentations.add(present);
    flushPresentations();
    return () => {
      pendingPresentations.delete(present);
    };
  }, [isOpen]);

  return isPresented;
}
