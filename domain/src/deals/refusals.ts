import { stale } from '../api/refusalKinds';

export const dealRefusals = {
  deal_completed: stale('This deal is already completed.'),
  deal_cancelled: stale('This deal has been cancelled.'),
  deal_in_brokerage: stale('This deal is completed when its brokerage case is done.'),
  deal_under_contract: stale('The contract is signed, so only brokerage staff can end this deal.'),
  deal_stands: stale('This request led to a deal. It can be reposted only if that is cancelled.'),
};
