import type { Activity } from '@naranhi/domain/profile/profile';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { changeContact, deleteAccount, fetchActivity, rename } from '../services/profile.service';
import { useChange } from './useChange';

export function useActivity(): UseQueryResult<Activity> {
  return useQuery({ queryKey: [MINE, 'activity'], queryFn: fetchActivity });
}

export function useRename(): typeof rename {
  return useChange(rename);
}

export function useChangeContact(): typeof changeContact {
  return useChange(changeContact);
}

export function useDeleteAccount(): typeof deleteAccount {
  return deleteAccount;
}
