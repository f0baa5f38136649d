export const OFFER_STATUSES = ['sent', 'withdrawn', 'selected', 'declined'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];
