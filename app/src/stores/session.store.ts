import type { Role } from '@naranhi/domain/accounts/roles';
import type { AccessClaims, Tokens } from '@naranhi/domain/accounts/session';
import { SECOND } from '@naranhi/domain/common/time';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { device } from '../config/runtime';
import { usePhoneStore } from './phone.store';

const REFRESH_MARGIN = 30 * SECOND;

export interface Session {
  id: string;
  tokens: Tokens;
  /** Absent until sign-up. They choose the screens; the server decides what is allowed. */
  userId?: string;
  role?: Role;
  /** By the phone's clock. */
  refreshAt: number;
}

export const useSessionStore = create<{ isRestored: boolean; session: Session | null }>(() => ({
  isRestored: false,
  session: null,
}));

/** For tokens that have just arrived, `receivedAt` makes a wrongly set phone clock harmless. */
export function sessionFrom(tokens: Tokens, receivedAt?: number): Session {
  const { sid, sub, role, iat, exp } = jwtDecode<AccessClaims>(tokens.accessToken);
  const expiresAt = (receivedAt ?? iat * SECOND) + (exp - iat) * SECOND;
  return { id: sid, tokens, userId: sub, role, refreshAt: expiresAt - REFRESH_MARGIN };
}

/** Whose the phone's cache and drafts are. Until sign-up, the session stands for the account. */
export function dataOwnerOf({ id, userId }: Session): string {
  return userId ?? id;
}

export async function keepTokens(tokens: Tokens): Promise<void> {
  const session = sessionFrom(tokens, Date.now());
  // If a sign-up's reply is lost, any later refresh can be the first to name the account.
  usePhoneStore.setState({ dataOwnerId: dataOwnerOf(session) });
  useSessionStore.setState({ session });
  await device().keychain.write(tokens);
}

export async function dropTokens(): Promise<void> {
  useSessionStore.setState({ session: null });
  await device().keychain.clear();
}
