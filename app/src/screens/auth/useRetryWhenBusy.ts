import { useEffect, useRef, useState } from 'react';

import { failedWith } from '~/api/ApiError';

const GIVE_UP_AFTER_MS = 5 * 60_000;
/** For a reply whose `Retry-After` a proxy has dropped. */
const USUAL_WAIT_MS = 4000;

/**
 * When a whole class signs in at once, the server tells each phone when to come back.
 * `retrying` does so by itself, until the student leaves the screen.
 */
export function useRetryWhenBusy() {
  const [waiting, setWaiting] = useState(false);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function retrying(request: () => Promise<void>): Promise<void> {
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    try {
      while (mounted.current) {
        try {
          return await request();
        } catch (error) {
          if (!failedWith(error, 'busy') || Date.now() > deadline) throw error;
          setWaiting(true);
          await new Promise((resolve) => setTimeout(resolve, error.retryAfterMs ?? USUAL_WAIT_MS));
        }
      }
    } finally {
      setWaiting(false);
    }
  }

  return { retrying, waiting };
}
