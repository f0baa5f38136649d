import type { Account } from '@naranhi/domain/accounts/account';
import type { ContactProof } from '@naranhi/domain/accounts/contact';
import { profileApi } from '@naranhi/domain/profile/api';
import type { Activity, NamesInput } from '@naranhi/domain/profile/profile';

import { call, freshAccessToken } from '../api/client';
import { usePhoneStore } from '../stores/phone.store';
import { useSessionStore } from '../stores/session.store';
import { signOut } from './session.service';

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
  // A renewal that is due comes first, or it would pass for a sign that the account survived.
  await freshAccessToken();
  usePhoneStore.setState({ mayBeDeleted: true });
  await call(profileApi.deleteAccount);
  await signOut();
}

/** With no reply to a deletion, the session tells: a deleted account's ends, any other is renewed. */
export function watchForDeletion(): void {
  useSessionStore.subscribe(({ session }, previous) => {
    if (!previous.session || !usePhoneStore.getState().mayBeDeleted) return;
    usePhoneStore.setState({ mayBeDeleted: false });
    if (!session) void signOut();
  });
}
