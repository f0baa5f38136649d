import type { Account, Newcomer } from '@naranhi/domain/accounts/account';
import { accountsApi } from '@naranhi/domain/accounts/api';
import { Refusal } from '@naranhi/domain/api/refusal';
import { settingsApi } from '@naranhi/domain/settings/api';
import type { Settings } from '@naranhi/domain/settings/settings';

import { call } from '../api/client';

export async function fetchAccount(): Promise<Account> {
  const me = await call(accountsApi.me);
  if (me.role === null) throw new Refusal('sign_up_unfinished');
  return me;
}

export function fetchProvenContact(): Promise<Pick<Newcomer, 'phone' | 'email'>> {
  return call(accountsApi.me);
}

export function fetchSettings(): Promise<Settings> {
  return call(settingsApi.read);
}
