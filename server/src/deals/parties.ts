import { Refusal } from '@naranhi/domain/api/refusal';
import type { Side } from '@naranhi/domain/deals/deal';

import type { User } from '../accounts/users.repository';
import type { DealRecord } from './deals.repository';

/** The deal and the user's side of it. To anyone but its two parties, a deal does not exist. */
export function asParty(
  user: User,
  deal: DealRecord | undefined,
): { deal: DealRecord; side: Side } {
  if (deal?.ownerId === user.id) return { deal, side: 'owner' };
  if (deal?.offererId === user.id) return { deal, side: 'offerer' };
  throw new Refusal('not_found');
}
