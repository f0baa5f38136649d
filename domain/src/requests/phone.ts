import { z } from 'zod';

import { refuseWhen } from '../api/validation';
import { maskedText } from '../common/text';

export const CAPACITIES_GB = [64, 128, 256, 512, 1024] as const;
export const SUBSCRIPTIONS = ['device_change', 'port', 'new'] as const;
/** `budget` stands for any of the many 알뜰폰 carriers. */
export const CARRIERS = ['SKT', 'KT', 'LG U+', 'budget'] as const;

export type Subscription = (typeof SUBSCRIPTIONS)[number];
export type Carrier = (typeof CARRIERS)[number];

export const carrier = z.enum(CARRIERS);

export const phoneFields = z
  .object({
    model: maskedText(60).min(1),
    capacityGb: z.literal(CAPACITIES_GB),
    subscription: z.enum(SUBSCRIPTIONS),
    currentCarrier: carrier.optional(),
    preferredCarrier: carrier.optional(),
  })
  .check(
    refuseWhen(
      (phone) => isOnACarrier(phone.subscription) && !phone.currentCarrier,
      'currentCarrier',
      'required',
    ),
    refuseWhen(
      (phone) => phone.subscription === 'new' && phone.currentCarrier !== undefined,
      'currentCarrier',
      'not_applicable',
    ),
    refuseWhen(
      (phone) =>
        phone.preferredCarrier !== undefined &&
        !carriersOpenTo(phone).includes(phone.preferredCarrier),
      'preferredCarrier',
      'carrier_does_not_fit',
    ),
  );
export type PhoneFields = z.output<typeof phoneFields>;

export function isOnACarrier(subscription?: Subscription): boolean {
  return subscription === 'device_change' || subscription === 'port';
}

/** A device change keeps the carrier, and porting changes it. */
export function carriersOpenTo(phone: {
  subscription?: Subscription;
  currentCarrier?: Carrier;
}): Carrier[] {
  return CARRIERS.filter((next) => {
    if (phone.subscription === 'device_change') return next === phone.currentCarrier;
    return next !== phone.currentCarrier || next === 'budget';
  });
}
