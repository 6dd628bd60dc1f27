import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down to a deadline, so that time spent in the mail app counts too. */
export function useCountdown(totalSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(() => Date.now());
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
      setRemainingSeconds(Math.max(0, totalSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [startedAtMs, totalSeconds]);

  return {
    remainingSeconds,
    restart: () => {
      setStartedAtMs(Date.now());
      setRemainingSeconds(totalSeconds);
    },
  };
}
