import { type Instant, SECOND } from '@naranhi/domain/common/time';
import { useEffect, useState } from 'react';

/** The time, renewed often enough that a request expires on a screen left open. */
export function useNow(every = 30 * SECOND): Instant {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), every);
    return () => clearInterval(timer);
  }, [every]);
  return now;
}
