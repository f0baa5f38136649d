import { randomInt, randomUUID } from 'node:crypto';

import type { Account, SignUpInput } from '@naranhi/domain/accounts/account';
import { drawNickname } from '@naranhi/domain/accounts/nickname';
import { isProfessional } from '@naranhi/domain/accounts/roles';
import { found, Refusal } from '@naranhi/domain/api/refusal';

import { redeemCode } from '../auth/codes.actions';
import type { Session } from '../auth/sessions.repository';
import type { Dependencies } from '../dependencies';
import { transact } from '../work';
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
