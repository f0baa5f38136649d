import { randomUUID } from 'node:crypto';

import {
  ACCESS_TOKEN_LIFETIME,
  SESSION_LIFETIME,
  type Tokens,
} from '@naranhi/domain/accounts/session';
import { Refusal } from '@naranhi/domain/api/refusal';
import { after, type Instant, SECOND } from '@naranhi/domain/common/time';

import type { User } from '../accounts/users.repository';
import type { Core, Dependencies } from '../dependencies';
import { transact, type Work } from '../work';
import { redeemCode } from './codes.actions';
import type { Session } from './sessions.repository';

interface LiveSession {
  session: Session;
  user: User | undefined;
}

export interface Caller extends LiveSession {
  tokenExpiresAt: Instant;
}

export async function signIn(deps: Dependencies, contact: string, code: string): Promise<Tokens> {
  await redeemCode(deps, { contact, code, field: 'code' });
  return startSession(deps, contact);
}

export function startSession(deps: Dependencies, provenContact: string): Promise<Tokens> {
  return transact(deps, async ({ users, sessions, now }) => {
    const known = await users.findByContact(provenContact);
    // Locked, so that no session slips in behind a deletion or a suspension.
    const user = known && (await users.lock(known.id));
    if (user?.suspendedAt) throw new Refusal('account_suspended');

    const session: Session = {
      id: randomUUID(),
      userId: user?.id ?? null,
      provenContact: user ? null : provenContact,
      generation: 0,
      expiresAt: after(now, SESSION_LIFETIME),
    };
    await sessions.add(session);
    return issueTokens(deps, { session, user }, 0);
  });
}

/** Role, tier and verification come from the database. The token only names the session. */
export async function authenticate(deps: Dependencies, accessToken: unknown): Promise<Caller> {
  const { sid, exp } = deps.secrets.accessToken.read(accessToken);
  const tokenExpiresAt = new Date(exp * SECOND).toISOString();
  if (tokenExpiresAt <= deps.clock.now()) throw new Refusal('signed_out');
  return { ...(await liveSession(deps, sid)), tokenExpiresAt };
}

export function signedUpUser({ user }: Caller): User {
  if (!user) throw new Refusal('sign_up_unfinished');
  return user;
}

/**
 * Phones lose replies, so a refresh token can be retried until one issued from it is used.
 * After that only a stolen copy would come back, and the session ends.
 */
export async function refresh(deps: Dependencies, refreshToken: string): Promise<Tokens> {
  const { sid, generation } = deps.secrets.refreshToken.read(refreshToken);
  const live = await liveSession(deps, sid);
  if (!(await deps.database.sessions.advance(sid, generation))) {
    await endSession(deps, sid);
    throw new Refusal('signed_out');
  }
  return issueTokens(deps, live, generation + 1);
}

export function signOut(deps: Dependencies, refreshToken: string): Promise<void> {
  return endSession(deps, deps.secrets.refreshToken.read(refreshToken).sid);
}

export async function signOutEverywhere(work: Work, userId: string): Promise<void> {
  await work.sessions.removeAllOf(userId);
  work.disconnect({ userId });
}

export function forgetEndedSessions({ database, clock }: Core): Promise<void> {
  return database.sessions.removeExpired(clock.now());
}

async function liveSession({ database, clock }: Core, id: string): Promise<LiveSession> {
  const live = await database.sessions.findWithUser(id);
  if (!live || live.session.expiresAt <= clock.now() || live.user?.suspendedAt) {
    throw new Refusal('signed_out');
  }
  return live;
}

async function endSession({ database, events }: Core, sessionId: string): Promise<void> {
  await database.sessions.remove(sessionId);
  events.disconnect({ sessionId });
}

function issueTokens(
  { secrets, clock }: Dependencies,
  { session, user }: LiveSession,
  generation: number,
): Tokens {
  const sid = session.id;
  const iat = Math.floor(Date.parse(clock.now()) / SECOND);
  const exp = iat + ACCESS_TOKEN_LIFETIME / SECOND;
  return {
    accessToken: secrets.accessToken.sign({ sid, sub: user?.id, role: user?.role, iat, exp }),
    refreshToken: secrets.refreshToken.sign({ sid, generation }),
  };
}
