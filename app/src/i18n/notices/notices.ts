import { brokerage } from './brokerage';
import { community } from './community';
import { market } from './market';
import { membership } from './membership';
import { moderation } from './moderation';
import { verification } from './verification';

export const notices = {
  en: {
    ...brokerage.en,
    ...community.en,
    ...market.en,
    ...membership.en,
    ...moderation.en,
    ...verification.en,
  },
  ko: {
    ...brokerage.ko,
    ...community.ko,
    ...market.ko,
    ...membership.ko,
    ...moderation.ko,
    ...verification.ko,
  },
};
