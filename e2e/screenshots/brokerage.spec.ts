import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { DAY } from '@naranhi/domain/common/time';
import {
  jeonse,
  monthlyRent,
  move,
  sale,
  saleByAgent,
  takeTo,
  waitingCase,
} from '@naranhi/domain/test/brokerageSteps';
import { inDays } from '@naranhi/domain/test/builders';
import { activeDeal } from '@naranhi/domain/test/steps';

import { tour } from '../support/shoot';

const named = (text) => new RegExp(text);

/** A sale that was viewed five days ago and signed today. */
async function signedSale(market) {
  market.clock.advance(-6 * DAY);
  const scene = await waitingCase(market, sale({ complexName: '상계주공7단지' }));
  const { id, staff, client } = scene;
  const work = (name, body) => staff.call(brokerageApi[name], { id, body });
  await work('claim');
  const { visits } = await work('scheduleVisit', { date: inDays(-5), time: '14:00' });
  market.clock.advance(6 * DAY);
  await work('settleVisit', { at: visits[0], outcome: 'held' });
  await move(staff, id, 'visit', 'contract', {
    balanceDate: inDays(67),
    note: '잔금일에 인감증명서를 꼭 챙겨 오세요.',
  });
  await work('tick', { item: 'registry_rechecked', isTicked: true });
  await work('tick', { item: 'down_payment', isTicked: true });
  await work('note', { text: '근저당 말소 서류는 은행에 요청해 둠.', isInternal: true });
  await client.call(brokerageApi.write, {
    id,
    body: { side: 'owner', body: '인감증명서는 몇 통 필요할까요?' },
  });
  await work('write', {
    side: 'owner',
    body: '매도용으로 한 통이면 충분해요. 3개월 안에 발급받은 것으로 준비해 주세요.',
  });
  return scene;
}

tour('handing a deal over', async ({ market, open, t, shoot }) => {
  const { owner, sender } = await activeDeal(market, saleByAgent({ commissionPct: 0.25 }));
  const phone = await open(owner);
  await phone.tap(named(sender.displayName));
  await phone.tap(t('brokerage.handOver.title'));
  await phone.sees(t('brokerage.quote.half'));
  await shoot(phone, 'brokerage-quote');

  await phone.tap(t('brokerage.handOver.confirm'));
  await phone.sees(t('brokerage.states.waiting.title'));
  await shoot(phone, 'brokerage-waiting');

  await phone.tap(t('common.more'));
  await phone.tap(named(t('brokerage.actions.cancel')));
  await phone.sees(t('brokerage.asking.cancelOwn'));
  await phone.tap(t('brokerage.actions.cancel'));
  await phone.sees(t('brokerage.states.cancelledFree.title'));
  await shoot(phone, 'brokerage-cancelled');
});

tour('following a case', async ({ market, open, t, shoot }) => {
  const { id, client, other, staff } = await signedSale(market);
  const phone = await open(client);
  await phone.tap(named(other.displayName));
  await shoot(phone, 'brokerage-deal-room');
  await phone.tap(named(t('brokerage.tracker')));
  await phone.sees(t('brokerage.fixedFee'));
  await shoot(phone, 'brokerage-tracker');

  await phone.tap(t('brokerage.wholeChecklist'));
  await shoot(phone, 'brokerage-checklist');
  await phone.tap(t('common.close'));
  await phone.scrollTo(t('brokerage.history'));
  await shoot(phone, 'brokerage-history');

  await phone.tap(named(t('brokerage.thread.open')));
  await phone.sees('몇 통');
  await shoot(phone, 'brokerage-thread');

  await phone.tap(t('common.back'));
  await move(staff, id, 'contract', 'registration');
  await move(staff, id, 'registration', 'done');
  await phone.sees(t('brokerage.states.done.title'));
  await phone.text(t('brokerage.fixedFee')).scrollIntoViewIfNeeded();
  await shoot(phone, 'brokerage-done');
});

tour('working the queue', async ({ market, open, t, shoot }) => {
  market.clock.advance(-31 * DAY);
  const late = await waitingCase(market, jeonse({ complexName: '마포래미안푸르지오' }));
  await takeTo(late.staff, late.id, 'contract');
  market.clock.advance(31 * DAY);
  const { staff } = await signedSale(market);
  await waitingCase(market, monthlyRent({ complexName: '헬리오시티' }));

  const phone = await open(staff);
  await phone.sees('헬리오시티');
  await shoot(phone, 'casework-queue');
  await phone.tap(`${t('brokerage.stages.done')}: 0`, 'checkbox');
  await phone.sees(t('brokerage.queue.empty.stage'));
  await shoot(phone, 'casework-queue-empty');

  await phone.tap(t('brokerage.queue.filters.live'), 'radio');
  await phone.tap(/마포래미안푸르지오/);
  await phone.sees(t('brokerage.actions.takeOver'));
  await shoot(phone, 'casework-colleague');
  await phone.tap(t('common.back'));

  await phone.tap(`${t('brokerage.actions.claim')}: 헬리오시티`);
  await phone.tap(t('brokerage.actions.arrangeVisit'));
  await phone.pickDate(t('brokerage.visits.date'), inDays(2));
  await phone.tap(t('brokerage.visits.confirm'));
  await shoot(phone, 'casework-visit-refused');
  await phone.control('combobox', t('brokerage.visits.time')).selectOption('14:00');
  await phone.tap(t('brokerage.visits.confirm'));
  await phone.doesNotSee(t('brokerage.visits.detail'));
  await shoot(phone, 'casework-tracker');

  await phone.tap(t('common.more'));
  await shoot(phone, 'casework-menu');
  await phone.tap(named(t('brokerage.actions.plan')));
  await shoot(phone, 'casework-plan');
  await phone.tap(t('common.close'));
  await phone.tap(t('brokerage.actions.note'));
  await shoot(phone, 'casework-note');
  await phone.tap(t('common.close'));
  await phone.tap(t('brokerage.actions.advance', { stage: t('brokerage.stages.contract') }));
  await shoot(phone, 'casework-advance');
});
