import { z } from 'zod';

import { MARKET_ROLES } from '../accounts/roles';
import { id } from '../api/endpoint';
import { positiveWon, won } from '../common/money';
import { maskedText } from '../common/text';
import { day, instant } from '../common/time';
import { areaM2, complexName, floor } from '../requests/apartment';
import { carrier } from '../requests/phone';
import { requestSummary } from '../requests/request';
import { OFFER_STATUSES } from './status';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_VISIT_TIMES = 3;
export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
export const MOVING_SERVICES = [
  'packing',
  'unpacking',
  'ladder_truck',
  'air_conditioner',
  'cleaning',
  'disposal',
  'insurance',
] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
export type MovingService = (typeof MOVING_SERVICES)[number];

const months = z.int().min(1).max(48);
const monthlyFee = z.int().min(0).max(10_000_000);
const feeForMonths = z.object({ feeKrw: monthlyFee, months });

/** Every field that an offer can have. `fieldsFor` says which belong to which sender. */
const offerTerms = z.object({
  /** The price, the deposit on monthly rent, a phone's device price or internet's set-up cost. */
  priceKrw: won,
  message: maskedText(MAX_MESSAGE_LENGTH).default(''),

  monthlyRentKrw: positiveWon.optional(),
  commissionPct: z.number().min(0).optional(),
  consultNotes: maskedText(MAX_MESSAGE_LENGTH).optional(),
  visitTimes: z
    .array(z.object({ date: day, time: z.enum(TIMES_OF_DAY) }))
    .max(MAX_VISIT_TIMES)
    .optional(),
  proposedFlat: z
    .object({ complexName: complexName.min(1), areaM2, floor, availableDate: day })
    .optional(),

  monthlyFeeKrw: monthlyFee.optional(),
  contractMonths: months.optional(),
  carrier: carrier.optional(),
  planName: maskedText(40).optional(),
  requiredPlan: feeForMonths.optional(),
  addOns: feeForMonths.optional(),
  instalmentMonths: months.optional(),

  includes: z.array(z.enum(MOVING_SERVICES)).max(MOVING_SERVICES.length).optional(),
});
export type OfferTerms = z.output<typeof offerTerms>;

/** The three terms that a phone's or internet's total is made of. */
export const contractTerms = z.object({
  priceKrw: won,
  monthlyFeeKrw: monthlyFee,
  contractMonths: months,
});

export const offerInput = offerTerms.extend({
  /** The version of the request that the sender was reading. */
  requestVersion: z.int().optional(),
});
export type OfferInput = z.output<typeof offerInput>;

/** The terms with the total that the server worked out from them. */
export const pricedTerms = offerTerms.extend({ totalCostKrw: z.int().optional() });
export type PricedTerms = z.output<typeof pricedTerms>;

export const offer = pricedTerms.extend({
  id,
  requestId: id,
  status: z.enum(OFFER_STATUSES),
  offererRole: z.enum(MARKET_ROLES),
  alias: z.string(),
  isVerified: z.boolean(),
  /** The sender has completed at least this many deals. An exact count could give them away. */
  dealBand: z.int(),
  createdAt: instant,
});
export type Offer = z.output<typeof offer>;

export const receivedOffer = offer.extend({ isNew: z.boolean() });
export type ReceivedOffer = z.output<typeof receivedOffer>;

export const revealedContact = z.object({ displayName: z.string(), phone: z.string() });
export type RevealedContact = z.output<typeof revealedContact>;

export const offerDetail = offer.extend({
  /** Whether the viewer sent it. Otherwise the viewer owns the request. */
  isMine: z.boolean(),
  /** For its sender, and for the request's owner once it is selected. */
  offererId: id.optional(),
  request: requestSummary,
  /** Only on the selected offer. */
  deal: z.object({ id, offerer: revealedContact }).nullable(),
});
export type OfferDetail = z.output<typeof offerDetail>;

const DEAL_BANDS = [100, 50, 10, 1];

export function dealBand(completedDeals: number): number {
  return DEAL_BANDS.find((band) => completedDeals >= band) ?? 0;
}
