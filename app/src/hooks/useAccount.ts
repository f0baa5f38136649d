import type { Account } from '@naranhi/domain/accounts/account';
import type { Settings } from '@naranhi/domain/settings/settings';
import { usePrefetchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { fetchAccount, fetchSettings } from '../services/account.service';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: [MINE, 'account'], queryFn: fetchAccount });
}

const SETTINGS = { queryKey: [MINE, 'settings'], queryFn: fetchSettings };

export function useSettings(): UseQueryResult<Settings> {
  return useQuery(SETTINGS);
}

/** For a screen that leads to a form, which can then be opened and drafted with no signal. */
export function usePrefetchSettings(): void {
  usePrefetchQuery(SETTINGS);
}
