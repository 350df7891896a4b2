import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** For a tap that puts another action under the finger: `isBlocking` covers the second tap of a double tap. */
export function useDoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return { isBlocking, startBlocking: () => setIsBlocking(true) };
}
