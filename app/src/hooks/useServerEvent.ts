import type { ServerEvents } from '@naranhi/domain/api/events';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { socket } from '../api/socket';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handle: (payload: ServerEvents[Name]) => void,
): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => {
    // Socket.IO's event types cannot follow a generic name, so this function's own stand in.
    const events: Socket = socket();
    const listener = (payload: ServerEvents[Name]): void => onEvent(payload);
    events.on<string>(name, listener);
    return () => void events.off<string>(name, listener);
  }, [name]);
}

/** Runs on every connection and reconnection from now on. */
export function useOnConnect(handle: () => unknown): void {
  const onConnect = useEffectEvent(handle);
  useEffect(() => {
    const listener = (): void => void onConnect();
    socket().on('connect', listener);
    return () => void socket().off('connect', listener);
  }, []);
}
