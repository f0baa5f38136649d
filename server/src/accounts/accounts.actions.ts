import { randomInt, randomUUID } from 'node:crypto';

import type { Account, SignUpInput } from '@naranhi/domain/accounts/account';
import { drawNickname } from '@naranhi/domain/accounts/nickname';
import { isProfessional, type Role } from '@naranhi/domain/accounts/roles';
import { found, Refusal } from '@naranhi/domain/api/refusal';

import { redeemCode } from '../auth/codes.actions';
import type { Session } from '../auth/sessions.repository';
import { releaseCasesOf } from '../brokerage/departure.actions';
import type { Core, Dependencies } from '../dependencies';
import { leaveMembership } from '../membership/departure.actions';
import { withdrawOffersOf } from '../offers/withdrawal.actions';
import { closeRequestsOf } from '../requests/ending.actions';
import { removeVerificationOf } from '../verification/verification.actions';
import { transact, type Work } from '../work';
import { accountView, newcomerView } from './accounts.views';
import type { User } from './users.repository';

export async function signUp(
  deps: Dependencies,
  session: Session,
  input: SignUpInput,
): Promise<Account> {
  if (session.userId) throw new Refusal('already_signed_up');
  const proven = newcomerView(session);
  const phone = proven.phone ?? (await provePhone(deps, input));

  return transact(deps, async ({ users, sessions, now }) => {
    const user: User = {
      id: randomUUID(),
      role: input.role,
      providerCategory: input.role === 'provider' ? found(input.providerCategory) : null,
      displayName: input.displayName,
      nickname: drawNickname(randomInt),
      phone,
      email: proven.email,
      verification: isProfessional(input.role) ? 'pending' : 'none',
      plusUntil: null,
      suspendedAt: null,
      createdAt: now,
    };
    if (!(await users.add(user))) {
      const hasPhone = await users.findByContact(phone);
      throw hasPhone ? Refusal.ofField('phone', 'phone_taken') : new Refusal('email_taken');
    }
    await sessions.attachUser(session.id, user.id);
    return accountView(user, now);
  });
}

async function provePhone(deps: Dependencies, { phone, phoneCode }: SignUpInput): Promise<string> {
  if (!phone) throw Refusal.ofField('phone', 'required');
  if (!phoneCode) throw Refusal.ofField('phoneCode', 'required');
  await redeemCode(deps, { contact: phone, code: phoneCode, field: 'phoneCode' });
  return phone;
}

/** Staff and moderators do not trade, so whatever they had on the market comes off it. */
export function grantRole(core: Core, userId: string, role: Role): Promise<void> {
  return transact(core, async (work) => {
    const user = found(await work.users.lock(userId));
    await leaveMarket(work, userId);
    if (role !== 'staff') await releaseCasesOf(work, userId);
    await work.users.save({
      ...user,
      role,
      providerCategory: null,
      verification: 'none',
      plusUntil: null,
    });
    // The app reconnects with a new token, which carries the new role.
    work.disconnect({ userId });
  });
}

/** Ends a locked user's open requests, live offers, membership and verification. */
export async function leaveMarket(work: Work, userId: string): Promise<void> {
  await closeRequestsOf(work, userId);
  await withdrawOffersOf(work, userId);
  await leaveMembership(work, userId);
  await removeVerificationOf(work, userId);
}
