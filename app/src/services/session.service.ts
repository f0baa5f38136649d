import type { SignUpInput } from '@naranhi/domain/accounts/account';
import { accountsApi, authApi } from '@naranhi/domain/accounts/api';
import type { ContactInput } from '@naranhi/domain/accounts/contact';
import { Refusal } from '@naranhi/domain/api/refusal';
import type { Language } from '@naranhi/domain/common/language';

import { call, refreshTokens } from '../api/client';
import { isRefusal } from '../api/failures';
import { clearCache, restoreCache } from '../api/storedCache';
import { device } from '../config/runtime';
import { clearPersonalStores, restoreStores } from '../stores/persisted';
import { usePhoneStore } from '../stores/phone.store';
import {
  dataOwnerOf,
  dropTokens,
  keepTokens,
  sessionFrom,
  useSessionStore,
} from '../stores/session.store';

/** Needs no network, so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  // Whichever of these cannot be read, the app still opens, with less.
  const [stored] = await Promise.allSettled([
    device().keychain.read(),
    restoreStores(),
    restoreCache(),
  ]);
  const session = stored.status === 'fulfilled' && stored.value ? sessionFrom(stored.value) : null;
  if (session) await handPhoneTo(dataOwnerOf(session));
  useSessionStore.setState({ isRestored: true, session });
}

/** An expired session leaves the cache and drafts in place, for the same account to come back to. */
async function handPhoneTo(ownerId: string | null): Promise<void> {
  if (usePhoneStore.getState().dataOwnerId === ownerId) return;
  await clearPersonalData();
  usePhoneStore.setState({ dataOwnerId: ownerId });
}

async function clearPersonalData(): Promise<void> {
  clearPersonalStores();
  await Promise.all([clearCache(), device().notifications.clear()]);
}

/** Someone who went back, or restarted the app, carries on with the code that they were just sent. */
export async function sendCode(
  contact: ContactInput,
  language: Language,
): Promise<{ resendAfterSeconds: number }> {
  try {
    return await call(authApi.sendCode, { body: { ...contact, language } });
  } catch (failure) {
    const wasJustSent = failure instanceof Refusal && failure.code === 'code_just_sent';
    if (!wasJustSent) throw failure;
    return { resendAfterSeconds: Number(failure.values?.seconds) };
  }
}

export async function signIn(body: ContactInput & { code: string }): Promise<void> {
  const tokens = await call(authApi.verify, { body });
  await handPhoneTo(dataOwnerOf(sessionFrom(tokens)));
  await keepTokens(tokens);
}

export async function createAccount(body: SignUpInput): Promise<void> {
  await call(accountsApi.signUp, { body }).catch((failure: unknown) => {
    // An earlier try worked, and its reply was lost.
    if (!isRefusal(failure, 'already_signed_up')) throw failure;
  });
}

/** Takes a token that carries the new role, which opens the main screens. */
export async function enterWithNewAccount(): Promise<void> {
  await refreshTokens();
}

export async function signOut(): Promise<void> {
  const refreshToken = useSessionStore.getState().session?.tokens.refreshToken;
  // Signing out must work offline too. The phone then forgets the tokens, which lapse unused.
  if (refreshToken) call(authApi.signOut, { body: { refreshToken } }).catch(() => {});
  await dropTokens();
  await handPhoneTo(null);
}
