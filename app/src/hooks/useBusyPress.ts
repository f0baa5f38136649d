import { useRef, useState } from 'react';

import { useWords } from '../i18n/words';
import { showToast } from '../utils/toast';

/** A press that gives a promise is busy until it settles, ignores more taps, and toasts a failure. */
export function useBusyPress(onPress: () => unknown): { isBusy: boolean; press(): void } {
  const { explain } = useWords();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can land before the first has been drawn.
  const isRunning = useRef(false);

  function setRunning(running: boolean): void {
    isRunning.current = running;
    setIsBusy(running);
  }

  function press(): void {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    result
      .catch((failure: unknown) => showToast(explain(failure), 'error'))
      .finally(() => setRunning(false));
  }

  return { isBusy, press };
}
