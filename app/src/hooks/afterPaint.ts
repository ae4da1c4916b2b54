import { startTransition, useEffect, useState } from 'react';

/** Runs work that the student does not wait for once the next frame is on the screen. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

/** Turns true one frame after `isReady` does. A list waits for it to draw its off-screen rows. */
export function useIsPainted(isReady = true): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    if (isReady) afterPaint(() => startTransition(() => setPainted(true)));
  }, [isReady]);
  return isPainted;
}
