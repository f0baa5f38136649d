import { SECOND } from '@naranhi/domain/common/time';
import { useState } from 'react';

import { useNow } from './useNow';

export function useCountdown(initialSeconds = 0): {
  secondsLeft: number;
  start(seconds: number): void;
} {
  const [run, setRun] = useState(() => ({ seconds: initialSeconds, since: Date.now() }));
  const elapsed = Math.max(0, Date.parse(useNow(SECOND)) - run.since);
  return {
    secondsLeft: Math.max(0, run.seconds - Math.floor(elapsed / SECOND)),
    start: (seconds) => setRun({ seconds, since: Date.now() }),
  };
}
