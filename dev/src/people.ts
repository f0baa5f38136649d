import { randomInt, randomUUID } from 'node:crypto';

import { drawNickname } from '@naranhi/domain/accounts/nickname';
import { isProfessional, type Role } from '@naranhi/domain/accounts/roles';
import type { Tokens } from '@naranhi/domain/accounts/session';
import { MINUTE, SECOND } from '@naranhi/domain/common/time';
import type { User } from '@naranhi/server/accounts/users.repository';
import { startSession } from '@naranhi/server/auth/sessions.actions';
import type { Dependencies } from '@naranhi/server/dependencies';

import { type Client, clientOf } from './client';

/** An account with a signed-in client. */
export interface Person extends User, Client {
  /** Good at the clock's present time, however far it has been moved. */
  tokens(): Promise<Tokens>;
}

let lastNumber = 0;

/** Makes an account directly, with no code. Professionals start approved. */
export async function addPerson(
  { deps, url }: { deps: Dependencies; url: string },
  role: Role,
  details: Partial<User> = {},
): Promise<Person> {
  // No carrier gives out numbers that start 010-0.
  const number = String(++lastNumber).padStart(6, '0');
  const user: User = {
    id: randomUUID(),
    role,
    providerCategory: null,
    displayName: `Person ${number}`,
    nickname: drawNickname(randomInt),
    phone: `+821001${number}`,
    email: `person${number}@example.com`,
    verification: isProfessional(role) ? 'approved' : 'none',
    plusUntil: null,
    suspendedAt: null,
    createdAt: deps.clock.now(),
    ...details,
  };
  await deps.database.users.add(user);

  let current = await startSession(deps, user.phone);
  async function tokens(): Promise<Tokens> {
    const expiry = deps.secrets.accessToken.read(current.accessToken).exp * SECOND;
    const isNearlyOver = expiry - MINUTE < Date.parse(deps.clock.now());
    if (isNearlyOver) current = await startSession(deps, user.phone);
    return current;
  }

  return { ...user, tokens, ...clientOf(url, async () => (await tokens()).accessToken) };
}
