import type { Server } from 'socket.io';

import { inBatches } from '../database/batching';
import { type Audience, type Events, socketEvents } from './events';

type Errand = { emit: Parameters<Events['emit']> } | { disconnect: Audience };

/**
 * Tells this process's sockets at once, and the other processes at the end of the turn, in order
 * and in one message. Left to itself, the adapter spends a statement on every event.
 */
export function relayedEvents(io: Server): Events {
  const here = socketEvents(io.local);
  // As text, or the adapter would turn `undefined` into null in a large message.
  const relay = inBatches((errands: Errand[]) =>
    io.serverSideEmit('errands', JSON.stringify(errands)),
  );
  io.on('errands', (errands: string) => JSON.parse(errands).forEach(runHere));

  function runHere(errand: Errand): void {
    if ('emit' in errand) here.emit(...errand.emit);
    else here.disconnect(errand.disconnect);
  }

  function runEverywhere(errand: Errand): void {
    runHere(errand);
    void relay(errand);
  }

  return {
    emit: (...event) => runEverywhere({ emit: event }),
    disconnect: (audience) => runEverywhere({ disconnect: audience }),
  };
}
