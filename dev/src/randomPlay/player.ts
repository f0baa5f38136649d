import { randomUUID } from 'node:crypto';

import type { Role } from '@naranhi/domain/accounts/roles';
import type { Endpoint, InputOf, ReplyOf } from '@naranhi/domain/api/endpoint';
import type { Acknowledgement } from '@naranhi/domain/api/events';
import type { Message } from '@naranhi/domain/chat/message';
import { SECOND } from '@naranhi/domain/common/time';
import type { Dependencies } from '@naranhi/server/dependencies';
import { io, type Socket } from 'socket.io-client';

import { clientOf } from '../client';
import { addPerson, type Person } from '../people';

/** Where a play takes place. */
export interface Venue {
  deps: Dependencies;
  /** The server for the next call or socket. */
  nextUrl(): string;
  /** What to do about a call that gets no answer, or a fault: try again, or fail. */
  insist<Answer>(call: () => Promise<Answer>): Promise<Answer>;
}

export interface Player extends Pick<Person, 'id' | 'role' | 'displayName' | 'phone' | 'email'> {
  socket: Socket;
  /** Every reply, refusal and event that has reached them. */
  received: unknown[];
  hasAskedForPlus: boolean;
  hasLeft: boolean;
  /** Both give nothing if refused. A retry carries the same key, as the app's does. */
  attempt<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E> | undefined>;
  say(chatId: string, body: string): Promise<Message | undefined>;
}

export async function addPlayer({ deps, nextUrl, insist }: Venue, role: Role): Promise<Player> {
  const url = nextUrl();
  const person = await addPerson({ deps, url }, role);
  const accessToken = async (): Promise<string> => (await person.tokens()).accessToken;
  const received: unknown[] = [];

  const socket = io(url, {
    auth: (send) => void accessToken().then((token) => send({ token })),
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: SECOND,
  });
  socket.onAny((_name, payload) => received.push(payload));
  socket.on('connect_error', () => {
    // Socket.IO gives up on a server that turns it away, as one with no database does. The app does not.
    if (!socket.active) setTimeout(() => socket.connect(), SECOND).unref();
  });
  await untilConnected(socket);

  function keepRefusal(error: Error & { status?: number }): undefined {
    if (!error.status || error.status >= 500) throw error;
    received.push({ ...error, message: error.message });
  }

  return {
    ...person,
    socket,
    received,
    hasAskedForPlus: false,
    hasLeft: false,

    attempt(endpoint, input) {
      const keyed = { ...input, idempotencyKey: randomUUID() };
      return insist(async () => {
        const client = clientOf(nextUrl(), accessToken);
        const reply = await client.call(endpoint, keyed).catch(keepRefusal);
        if (reply) received.push(reply);
        return reply;
      });
    },

    say(chatId, body) {
      const input = { chatId, body, clientId: randomUUID() };
      return insist(async () => {
        const answer: Acknowledgement<{ message: Message }> = await socket
          .timeout(15 * SECOND)
          .emitWithAck('message', input);
        received.push(answer);
        if (!answer.ok && answer.error.code === 'server_fault')
          throw new Error(answer.error.message);
        return answer.ok ? answer.message : undefined;
      });
    },
  };
}

export function untilConnected(socket: Socket): Promise<void> {
  return new Promise((resolve) => socket.once('connect', resolve));
}
