import type { Account, Newcomer } from '@naranhi/domain/accounts/account';
import { isEmail } from '@naranhi/domain/accounts/contact';
import type { Instant } from '@naranhi/domain/common/time';
import { tierAt } from '@naranhi/domain/membership/tiers';

import type { Session } from '../auth/sessions.repository';
import type { User } from './users.repository';

export function accountView(user: User, now: Instant): Account {
  return {
    id: user.id,
    role: user.role,
    providerCategory: user.providerCategory,
    displayName: user.displayName,
    nickname: user.nickname,
    phone: user.phone,
    email: user.email,
    membership: tierAt(user.plusUntil, now),
    verification: user.verification,
    createdAt: user.createdAt,
  };
}

export function newcomerView({ provenContact }: Session): Newcomer {
  return provenContact && isEmail(provenContact)
    ? { role: null, phone: null, email: provenContact }
    : { role: null, phone: provenContact, email: null };
}
