import { SECOND } from '@left-leaning-dating/rules';
import { useEffect, useState } from 'react';

/** The seconds left. It reads the clock, since timers stop while the mail app is in front. */
export function useCountdown(seconds, startedAt) {
  const [now, setNow] = useState(Date.now);
  const left = Math.min(seconds, Math.max(0, seconds - Math.floor((now - startedAt) / SECOND)));
  const running = left > 0;

  useEffect(() => {
    if (!running) return undefined;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [running]);

  return left;
}
