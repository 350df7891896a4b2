import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';

export interface Countdown {
  secondsLeft: number;
  start(durationSeconds: number): void;
}

/** Counts against the clock, so that time in the background, as when reading the mail, counts too. */
export function useCountdown(initialSeconds = 0): Countdown {
  const { clock } = useServices();
  const [endsAt, setEndsAt] = useState(() => clock.getTime() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setSecondsLeft(Math.max(0, Math.round((endsAt - clock.getTime()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [clock, endsAt, isRunning]);

  function start(durationSeconds: number) {
    setEndsAt(clock.getTime() + durationSeconds * 1000);
    setSecondsLeft(durationSeconds);
  }

  return { secondsLeft, start };
}
