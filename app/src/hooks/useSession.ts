import type { ContactInput } from '@naranhi/domain/accounts/contact';
import type { Role } from '@naranhi/domain/accounts/roles';

import { useWords } from '../i18n/words';
import { sendCode, signIn, signOut } from '../services/session.service';
import { useSessionStore } from '../stores/session.store';

/** Known without a call, so a screen can choose its layout at once, offline too. */
export function useRole(): Role | undefined {
  return useSessionStore(({ session }) => session?.role);
}

export function useUserId(): string | undefined {
  return useSessionStore(({ session }) => session?.userId);
}

export function useSendCode(): (contact: ContactInput) => ReturnType<typeof sendCode> {
  const { language } = useWords();
  return (contact) => sendCode(contact, language);
}

export function useSignIn(): typeof signIn {
  return signIn;
}

export function useSignOut(): typeof signOut {
  return signOut;
}
