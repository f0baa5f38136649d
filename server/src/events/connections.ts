import type { Acknowledgement } from '@naranhi/domain/api/events';
import { Refusal } from '@naranhi/domain/api/refusal';
import { millisecondsBetween } from '@naranhi/domain/common/time';
import type { Server, Socket } from 'socket.io';

import { authenticate, signedUpUser } from '../auth/sessions.actions';
import { chatEvents } from '../chat/chat.events';
import type { Dependencies } from '../dependencies';
import { refusalFor } from '../http/errors';
import { roomOf } from './events';

export const MAX_WAITING_EVENTS = 500;

/** Lets signed-in sockets in, and answers what they send. */
export function acceptConnections(io: Server, deps: Dependencies): void {
  io.use((socket, next) => {
    admit(socket, deps).then(
      () => next(),
      (error: unknown) => {
        const refusal = refusalFor(error, deps.log);
        next(Object.assign(new Error(refusal.message), { data: refusal.toBody() }));
      },
    );
  });

  io.on('connection', (socket) => {
    const timeLeft = millisecondsBetween(deps.clock.now(), socket.data.tokenExpiresAt);
    const expiry = setTimeout(() => socket.disconnect(true), timeLeft);
    socket.on('disconnect', () => clearTimeout(expiry));
    answerEvents(socket, deps);
  });
}

async function admit(socket: Socket, deps: Dependencies): Promise<void> {
  const caller = await authenticate(deps, socket.handshake.auth.token);
  const { id: userId, role } = signedUpUser(caller);
  socket.data.tokenExpiresAt = caller.tokenExpiresAt;
  await socket.join([{ userId }, { role }, { sessionId: caller.session.id }].map(roomOf));
}

function answerEvents(socket: Socket, deps: Dependencies): void {
  // One at a time, so that messages are numbered in the order in which they were sent.
  let queue = Promise.resolve();
  let waiting = 0;

  for (const [name, handle] of Object.entries(chatEvents)) {
    socket.on(name, (...args: unknown[]) => {
      if (waiting === MAX_WAITING_EVENTS) {
        acknowledge(args, refused(new Refusal('too_many_calls', { seconds: 1 })));
        return;
      }

      waiting++;
      queue = queue.then(async () => {
        const answer = await authenticate(deps, socket.handshake.auth.token)
          .then((caller) => handle(deps, signedUpUser(caller), args[0]))
          .then((reply) => ({ ok: true as const, ...reply }))
          .catch((error: unknown) => refused(refusalFor(error, deps.log)));
        waiting--;
        acknowledge(args, answer);
        // The app reconnects with a fresh token, and sends the event again.
        if (socket.data.tokenExpiresAt <= deps.clock.now()) socket.disconnect(true);
      });
    });
  }
}

function refused(refusal: Refusal): Acknowledgement<object> {
  return { ok: false, error: refusal.toBody() };
}

function acknowledge(args: unknown[], answer: Acknowledgement<object>): void {
  const callback = args.at(-1);
  if (typeof callback === 'function') callback(answer);
}
