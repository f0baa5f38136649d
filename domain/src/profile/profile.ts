import { z } from 'zod';

import { displayName, nickname } from '../accounts/account';

export const namesInput = z.object({ displayName, nickname }).partial();
export type NamesInput = z.output<typeof namesInput>;

export const activity = z.object({
  openRequests: z.int(),
  sentOffers: z.int(),
  selectedOffers: z.int(),
});
export type Activity = z.output<typeof activity>;
