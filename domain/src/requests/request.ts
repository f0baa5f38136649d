import { z } from 'zod';

import { id } from '../api/endpoint';
import { won } from '../common/money';
import { maskedText } from '../common/text';
import { day, instant } from '../common/time';
import { OFFER_STATUSES } from '../offers/status';
import { findFields, sellFields } from './apartment';
import { phoneFields } from './phone';

export const CATEGORIES = ['apt_sell', 'apt_find', 'phone', 'internet', 'moving'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MAX_NOTES_LENGTH = 1000;

const notes = maskedText(MAX_NOTES_LENGTH).default('');
const directVisible = z.boolean().default(true);

/** What the owner asks for. */
export const requestTerms = z.discriminatedUnion('category', [
  z.object({ category: z.literal('apt_sell'), aptFields: sellFields, directVisible, notes }),
  z.object({ category: z.literal('apt_find'), aptFields: findFields, directVisible, notes }),
  z.object({ category: z.literal('phone'), phoneFields, notes }),
  z.object({ category: z.literal('internet'), serviceDate: day, notes }),
  z.object({ category: z.literal('moving'), serviceDate: day, notes }),
]);
export type RequestTerms = z.output<typeof requestTerms>;
export type ApartmentTerms = Extract<RequestTerms, { category: 'apt_sell' | 'apt_find' }>;

export function isApartment(terms: RequestTerms): terms is ApartmentTerms {
  return terms.category === 'apt_sell' || terms.category === 'apt_find';
}

export const requestInput = requestTerms.and(
  z.object({
    autoRepost: z.boolean().default(false),
    /** The owner's earlier request, of which this is a copy. */
    repostOf: id.optional(),
  }),
);
export type RequestInput = z.output<typeof requestInput>;

/** What anyone who may see a request sees of it. */
export const requestSummary = requestTerms.and(
  z.object({
    id,
    status: z.enum(['open', 'selected', 'closed', 'expired']),
    /** Rises with each edit, so that an offer can say which terms it answers. */
    version: z.int(),
    ownerAlias: z.string(),
    offerCount: z.int(),
    createdAt: instant,
    expiresAt: instant,
  }),
);
export type RequestSummary = z.output<typeof requestSummary>;
export type RequestStatus = RequestSummary['status'];

export const ownRequest = requestSummary.and(
  z.object({
    isMine: z.literal(true),
    ownerId: id,
    autoRepost: z.boolean(),
    newOfferCount: z.int(),
    /** The lowest total among the live offers, or the lowest price where there is no total. */
    lowestOfferKrw: won.nullable(),
    dealId: id.nullable(),
  }),
);
export type OwnRequest = z.output<typeof ownRequest>;

/** Someone else's request. */
export const listedRequest = requestSummary.and(
  z.object({
    isMine: z.literal(false),
    /** The viewer's offer on it, unless that was withdrawn. */
    myOffer: z.object({ id, status: z.enum(OFFER_STATUSES) }).nullable(),
  }),
);
export type ListedRequest = z.output<typeof listedRequest>;
