import { z } from 'zod';

import { MARKET_ROLES } from '../accounts/roles';
import { id } from '../api/endpoint';
import { stage } from '../brokerage/stages';
import { instant } from '../common/time';
import { pricedTerms, revealedContact } from '../offers/offer';
import { requestTerms } from '../requests/request';

export const side = z.enum(['owner', 'offerer']);
export type Side = z.output<typeof side>;

export function otherSide(one: Side): Side {
  return one === 'owner' ? 'offerer' : 'owner';
}

const party = revealedContact.extend({ alias: z.string(), role: z.enum(MARKET_ROLES) });
export type Party = z.output<typeof party>;

/** The terms and both parties are copies, made at selection. */
export const deal = z.object({
  id,
  requestId: id,
  offerId: id,
  chatId: id,
  partyIds: z.array(id),
  status: z.enum(['active', 'completed', 'cancelled']),
  mySide: side,
  owner: party,
  offerer: party,
  request: requestTerms,
  offer: pricedTerms,
  /** Whether the platform is brokering it, or saw it through. */
  brokerage: z.boolean(),
  /** Its latest case, which may have been cancelled. */
  brokerageCase: z.object({ id, stage }).nullable(),
  cancellation: z.object({ by: z.enum([...side.options, 'staff']), reason: z.string() }).nullable(),
  unreadCount: z.int(),
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Deal = z.output<typeof deal>;
export type DealStatus = Deal['status'];
