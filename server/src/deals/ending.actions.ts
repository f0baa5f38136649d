import { enforce } from '@naranhi/domain/api/refusal';
import { type Deal, otherSide } from '@naranhi/domain/deals/deal';
import { hasLiveCase, refusalToCancel, refusalToComplete } from '@naranhi/domain/deals/lifeCycle';
import { subjectOf } from '@naranhi/domain/notifications/notification';

import type { User } from '../accounts/users.repository';
import { cancelCaseOf } from '../brokerage/moving.actions';
import type { Core } from '../dependencies';
import { transact } from '../work';
import { dealView } from './deals.views';
import { markCancelled, markCompleted } from './outcomes';
import { asParty } from './parties';

export function completeDeal(core: Core, user: User, id: string): Promise<Deal> {
  return transact(core, async (work) => {
    const { deal, side } = asParty(user, await work.deals.lock(id));
    enforce(refusalToComplete(deal, side));

    const completed = await markCompleted(work, deal);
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

    const withoutCase = hasLiveCase(deal) ? await cancelCaseOf(work, deal, user) : deal;
    const cancelled = await markCancelled(work, withoutCase, { by: side, reason });
    work.notify(deal[`${otherSide(side)}Id`], {
      kind: 'deal_cancelled',
      link: { to: 'deal', id },
      subject: subjectOf(deal.requestTerms),
    });
    return dealView(cancelled, user);
  });
}
