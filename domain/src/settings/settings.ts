import { z } from 'zod';

export const settings = z.object({
  commissionCapPct: z.number().min(0).max(10).multipleOf(0.01),
  freeOpenRequestLimit: z.int().min(0).max(100),
  /** The platform's brokerage fee, as a share of the legal maximum. */
  brokerageSharePct: z.int().min(0).max(100),
});
export type Settings = z.output<typeof settings>;

export const DEFAULT_SETTINGS: Settings = {
  commissionCapPct: 0.9,
  freeOpenRequestLimit: 3,
  brokerageSharePct: 50,
};
