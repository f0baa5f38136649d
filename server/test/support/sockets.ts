import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { market } from './market';

/** A connected socket that remembers what it receives. */
export async function connect(person) {
  return connectWith((await person.tokens()).accessToken);
}

export async function connectWith(token) {
  const socket = io(market.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.onAny((name, payload) => heard.push([name, payload]));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return Object.assign(socket, {
    /** The payloads of one event, or every `[name, payload]`. One round trip flushes them first. */
    async heard(name) {
      await socket.emitWithAck('join', {});
      return name ? heard.filter(([it]) => it === name).map(([, payload]) => payload) : heard;
    },
  });
}
