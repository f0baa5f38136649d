import { stale } from '../api/refusalKinds';

export const dealRefusals = {
  deal_completed: stale('This deal is already completed.'),
  deal_cancelled: stale('This deal has been cancelled.'),
};
