import { useEffect } from 'react';

import { refreshMine, refreshMineOnNews } from '../api/cache';
import { keepSocketOpen } from '../api/socket';
import { useResendOnConnect } from './useOutbox';
import { useOnConnect, useServerEvent } from './useServerEvent';
import { receiveMessage } from './useThread';

/** Keeps the signed-in user's screens current for as long as it is mounted. */
export function useLiveUpdates(): void {
  useEffect(keepSocketOpen, []);
  // Events sent while there was no connection are gone, so every connection catches up.
  useOnConnect(refreshMine);
  useResendOnConnect();

  useServerEvent('message:new', receiveMessage);
  useServerEvent('notification:new', refreshMineOnNews);
  useServerEvent('deal:created', refreshMineOnNews);
  useServerEvent('brokerage:stage', refreshMineOnNews);
  useServerEvent('mine:changed', refreshMineOnNews);
}
