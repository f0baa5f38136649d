import type { Account } from '@naranhi/domain/accounts/account';
import type { ContactProof } from '@naranhi/domain/accounts/contact';
import { profileApi } from '@naranhi/domain/profile/api';
import type { Activity, NamesInput } from '@naranhi/domain/profile/profile';

import { call } from '../api/client';
import { isRefusal, Unreachable } from '../api/failures';
import { clearPersonalData, signOut } from './session.service';

export function fetchActivity(): Promise<Activity> {
  return call(profileApi.activity);
}

export function rename(body: NamesInput): Promise<Account> {
  return call(profileApi.rename, { body });
}

export function changeContact(body: ContactProof): Promise<Account> {
  return call(profileApi.changeContact, { body });
}

/** Signing out is what clears the phone's cache and drafts. */
export async function deleteAccount(): Promise<void> {
  try {
    await call(profileApi.deleteAccount);
  } catch (failure) {
    // An earlier try may have worked and lost its reply, so the phone is cleared all the same.
    if (isRefusal(failure, 'signed_out')) await signOut();
    // So may this one. The session stays, so that the user can try again.
    if (failure instanceof Unreachable) await clearPersonalData();
    throw failure;
  }
  await signOut();
}
