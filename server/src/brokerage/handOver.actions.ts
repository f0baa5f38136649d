import { enforce, Refusal } from '@naranhi/domain/api/refusal';
import type { HandOverInput } from '@naranhi/domain/brokerage/api';
import type { BrokerageCase } from '@naranhi/domain/brokerage/case';
import {
  agreedTransaction,
  homeNameOf,
  partOf,
  refusalToHandOver,
} from '@naranhi/domain/brokerage/handOver';
import { quoteFor } from '@naranhi/domain/brokerage/quote';
import { seoulDay } from '@naranhi/domain/common/time';
import { side as sides } from '@naranhi/domain/deals/deal';
import { type ApartmentTerms, isApartment } from '@naranhi/domain/requests/request';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { DealRecord } from '../deals/deals.repository';
import { asParty } from '../deals/parties';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import type { CaseParty, CaseRecord } from './caseRecord';
import { addToHistory, publishStage, saveCase } from './changing';
import { readCase } from './reading.actions';
import { staffIdsOf, tell } from './telling';

export function handOver(
  core: Core,
  caller: User,
  dealId: string,
  { quotedFeeKrw }: HandOverInput,
  attempt?: Attempt,
): Promise<BrokerageCase> {
  return transact(core, async (work) => {
    const client = await lockActor(work, caller);
    const caseId = await createOnce(work, attempt, async (id) => {
      const { deal, side } = asParty(client, await work.deals.lock(dealId));
      const request = deal.requestTerms;
      if (!isApartment(request)) throw new Refusal('not_an_apartment_deal');
      enforce(refusalToHandOver(deal, deal[side].role));

      const agreed = agreedTransaction(request, deal.offerTerms);
      const quote = quoteFor(agreed, (await work.settings.read()).brokerageSharePct);
      const sawAnotherFee = quotedFeeKrw !== undefined && quotedFeeKrw !== quote.feeKrw;
      if (sawAnotherFee) throw new Refusal('quote_changed');

      await openCase(work, deal, {
        id,
        dealId,
        subject: { category: request.category, name: homeNameOf(request, deal.offerTerms) },
        clientSide: side,
        parties: await partiesOf(work, deal, request),
        staffId: null,
        staffAlias: null,
        waitingSince: work.now,
        stage: 'visit',
        agreed,
        transaction: agreed,
        quote,
        stageDates: { visit: seoulDay(work.now) },
        plannedDates: {},
        visits: [],
        ticked: [],
        sentReminders: [],
        createdAt: work.now,
      });
    });
    return readCase(work, client, caseId);
  });
}

async function partiesOf(
  work: Work,
  deal: DealRecord,
  request: ApartmentTerms,
): Promise<CaseParty[]> {
  const parties: CaseParty[] = [];
  for (const side of sides.options) {
    const user = await work.users.find(deal[`${side}Id`]);
    if (!user) continue;
    const { alias, role } = deal[side];
    const unread = { byParty: 0, byStaff: 0 };
    parties.push({ userId: user.id, side, alias, part: partOf(side, role, request), unread });
  }
  return parties;
}

async function openCase(work: Work, deal: DealRecord, record: CaseRecord): Promise<void> {
  await saveCase(work, record);
  await addToHistory(work, record, deal[`${record.clientSide}Id`], { kind: 'handed_over' });
  await publishStage(work, deal, record);

  tell(work, record, await staffIdsOf(work, record), { kind: 'case_waiting' });
  const other = record.parties.find(({ side }) => side !== record.clientSide);
  if (other) {
    const kind = other.part === 'agent' ? 'case_replaces_agent' : 'case_opened';
    tell(work, record, [other.userId], { kind });
  }
}
