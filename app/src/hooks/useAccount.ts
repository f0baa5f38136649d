import type { Account } from '@naranhi/domain/accounts/account';
import type { Settings } from '@naranhi/domain/settings/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { fetchAccount, fetchSettings } from '../services/account.service';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: [MINE, 'account'], queryFn: fetchAccount });
}

export function useSettings(): UseQueryResult<Settings> {
  return useQuery({ queryKey: [MINE, 'settings'], queryFn: fetchSettings });
}
