import type { Offer } from '@naranhi/domain/offers/offer';
import { useCallback, useState } from 'react';

export interface Ticks {
  tickedIds: string[];
  toggleTick(id: string): void;
}

/** The offers ticked for comparing. One that is withdrawn loses its tick. */
export function useTicks(offers: Offer[]): Ticks {
  const [ids, setIds] = useState<string[]>([]);
  const toggleTick = useCallback((id: string) => {
    setIds((before) =>
      before.includes(id) ? before.filter((other) => other !== id) : [...before, id],
    );
  }, []);

  const ticked = offers.filter(({ id, status }) => status === 'sent' && ids.includes(id));
  return { tickedIds: ticked.map(({ id }) => id), toggleTick };
}
