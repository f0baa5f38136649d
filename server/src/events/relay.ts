import type { Server } from 'socket.io';

import { inBatches } from '../database/batching';
import { type Audience, type Events, roomOf, socketEvents } from './events';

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
    if ('disconnect' in errand) here.disconnect(errand.disconnect);
    else if (isHere(errand.emit[0])) here.emit(...errand.emit);
  }

  // Most people are not connected here, and Socket.IO would encode their packets all the same.
  function isHere(audience: Audience): boolean {
    return io.of('/').adapter.rooms.has(roomOf(audience));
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
