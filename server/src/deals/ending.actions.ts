import { enforce } from '@naranhi/domain/api/refusal';
import { type Deal, otherSide } from '@naranhi/domain/deals/deal';
import { refusalToCancel, refusalToComplete } from '@naranhi/domain/deals/lifeCycle';
import { subjectOf } from '@naranhi/domain/notifications/notification';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact } from '../work';
import type { DealRecord } from './deals.repository';
import { dealView } from './deals.views';
import { asParty } from './parties';

export function completeDeal(core: Core, user: User, id: string): Promise<Deal> {
  return transact(core, async (work) => {
    const { deal, side } = asParty(user, await work.deals.lock(id));
    enforce(refusalToComplete(deal, side));

    const completed: DealRecord = { ...deal, status: 'completed', endedAt: work.now };
    await work.deals.save(completed);
    await work.users.countCompletedDeal(deal.offererId);
    work.notify(deal.offererId, {
      kind: 'deal_completed',
      link: { to: 'deal', id },
      subject: subjectOf(deal.requestTerms),
    });
    return dealView(completed, user);
  });
}

export function cancelDeal(core: Core, user: User, id: string, reason: string): Promise<Deal> {
  return transact(core, async (work) => {
    const { deal, side } = asParty(user, await work.deals.lock(id));
    enforce(refusalToCancel(deal));

    const cancellation = { by: side, reason };
    const cancelled: DealRecord = { ...deal, status: 'cancelled', cancellation, endedAt: work.now };
    await work.deals.save(cancelled);
    work.notify(deal[`${otherSide(side)}Id`], {
      kind: 'deal_cancelled',
      link: { to: 'deal', id },
      subject: subjectOf(deal.requestTerms),
    });
    return dealView(cancelled, user);
  });
}
