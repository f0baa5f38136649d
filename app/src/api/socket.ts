import type { ClientEvents, ServerEvents } from '@naranhi/domain/api/events';
import { SECOND } from '@naranhi/domain/common/time';
import { io, type Socket } from 'socket.io-client';

import { runtime } from '../config/runtime';
import { freshAccessToken, refreshTokens } from './client';
import { noteAnswer, recheckConnection } from './connection';

type Listeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };
type AppSocket = Socket<Listeners, ClientEvents>;

let current: AppSocket | undefined;

/** The app's one socket. Listeners stay attached while it disconnects and reconnects. */
export function socket(): AppSocket {
  current ??= io(runtime().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    auth: (send) =>
      void freshAccessToken().then(
        (token) => send({ token }),
        () => send({}),
      ),
  });
  return current;
}

/** Keeps the socket connected until the function that it gives is called. */
export function keepSocketOpen(): () => void {
  let isWanted = true;
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection itself, with backoff. It gives up when the server turns
  // it away, as the server does when the token ends.
  function onDrop(): void {
    recheckConnection();
    if (socket().active) return;
    const delay = Math.min(2 ** refusals++ - 1, 30) * SECOND;
    clearTimeout(retry);
    retry = setTimeout(() => void refreshTokens().then(reconnect, reconnect), delay);
  }
  function reconnect(): void {
    if (isWanted) socket().connect();
  }
  function onConnect(): void {
    refusals = 0;
    noteAnswer();
  }

  socket().on('connect', onConnect).on('disconnect', onDrop).on('connect_error', onDrop).connect();
  return () => {
    isWanted = false;
    clearTimeout(retry);
    socket().off('connect', onConnect).off('disconnect', onDrop).off('connect_error', onDrop);
    socket().disconnect();
  };
}
