import { useEffect } from 'react';

import { refreshMine } from '../api/cache';
import { keepSocketOpen, socket } from '../api/socket';
import { useServerEvent } from './useServerEvent';

/** Keeps the signed-in user's screens current for as long as it is mounted. */
export function useLiveUpdates(): void {
  useEffect(keepSocketOpen, []);
  useEffect(() => {
    // Events sent while there was no connection are gone, so every connection catches up.
    socket().on('connect', refreshMine);
    return () => void socket().off('connect', refreshMine);
  }, []);

  useServerEvent('notification:new', refreshMine);
  useServerEvent('deal:created', refreshMine);
  useServerEvent('brokerage:stage', refreshMine);
  useServerEvent('mine:changed', refreshMine);
}
