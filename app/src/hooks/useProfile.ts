import type { Activity } from '@naranhi/domain/profile/profile';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { changeContact, deleteAccount, fetchActivity, rename } from '../services/profile.service';
import { useChange } from './useChange';
import { useFeedChange } from './usePosts';

export function useActivity(): UseQueryResult<Activity> {
  return useQuery({ queryKey: [MINE, 'activity'], queryFn: fetchActivity });
}

/** Listed posts carry their author's nickname. */
export function useRename(): typeof rename {
  return useFeedChange(rename);
}

export function useChangeContact(): typeof changeContact {
  return useChange(changeContact);
}

export function useDeleteAccount(): typeof deleteAccount {
  return deleteAccount;
}
