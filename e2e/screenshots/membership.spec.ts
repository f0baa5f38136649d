import { membershipApi } from '@naranhi/domain/membership/api';
import {
  agentOffer,
  findRequest,
  inDays,
  internetRequest,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import {
  askForPlus,
  consumerWithOpen,
  decline,
  grant,
  membershipOf,
  plusFor,
} from '@naranhi/domain/test/membership/steps';
import { offerOn, post } from '@naranhi/domain/test/steps';

import { tour } from '../support/shoot';

const MORE_REQUESTS = [
  findRequest(),
  phoneRequest({ model: 'iPhone 18 Pro Max', capacityGb: 1024 }),
  sellRequest({ complexName: '래미안원베일리 반포한강공원 센트럴파크뷰 2단지' }),
  sellRequest({ complexName: '헬리오시티' }),
];

tour('membership', async ({ market, open, t, shoot }) => {
  const { owner } = await consumerWithOpen(market, 2);
  const staff = await market.person('staff');
  const phone = await open(owner);
  await phone.text(t('membership.slots.used', { used: 2, limit: 3 })).click();
  await phone.sees(t('membership.yourPlan'));
  await shoot(phone, 'membership-free');

  await decline(staff, await askForPlus(owner, 12), '무료 한도를 먼저 써 보신 뒤 신청해 주세요.');
  await phone.sees(t('membership.history.kinds.declined'));
  await phone.tap(t('membership.plus.request'));
  await phone.tap(t('common.months', { count: 3 }), 'radio');
  await shoot(phone, 'membership-request');

  await phone.tap(t('membership.plus.send'));
  await phone.sees(t('membership.plus.withdraw'));
  await shoot(phone, 'membership-pending');

  await grant(staff, (await membershipOf(owner)).pendingRequest, 3);
  await phone.sees(t('membership.plus.leave'));
  await shoot(phone, 'membership-plus');

  for (const terms of [internetRequest(), ...MORE_REQUESTS]) await post(owner, terms);
  await phone.tap(t('membership.plus.leave'));
  await shoot(phone, 'membership-leave');

  await phone.tap(t('membership.plus.leave'));
  await phone.sees(t('membership.slots.capped', { used: 7, limit: 3 }));
  await shoot(phone, 'membership-over');

  await phone.text(t('common.months', { count: 12 })).scrollIntoViewIfNeeded();
  await shoot(phone, 'membership-history');

  await phone.tap(t('common.back'));
  await phone.tap(t('common.tabs.Profile'), 'tab');
  await phone.text(t('membership.named.free')).scrollIntoViewIfNeeded();
  await shoot(phone, 'membership-strip');
});

tour('the limit', async ({ market, open, t, shoot }) => {
  const owner = await market.person('consumer');
  await post(owner, internetRequest());
  const listing = await post(owner, sellRequest({ complexName: '상계주공7단지' }));
  await offerOn(listing, await market.person('agent'), agentOffer());
  await offerOn(await post(owner), await market.person('phone_seller'));

  const phone = await open(owner);
  await phone.tap(t('market.categories.moving'));
  await phone.pickDate(t('requests.dates.moving'), inDays(30));
  await phone.tap(t('requests.post'));
  await phone.sees(t('membership.limit.full', { count: 3 }));
  await shoot(phone, 'limit');

  await phone.tap(t('membership.limit.closeNamed', { title: '상계주공7단지' }));
  await shoot(phone, 'limit-confirm');
  await phone.tap(t('market.closing.dismiss'));
  await phone.tap(t('common.close'));

  await grant(await market.person('staff'), await askForPlus(owner));
  for (const terms of MORE_REQUESTS) await post(owner, terms);
  await owner.call(membershipApi.leave);
  await phone.tap(t('requests.post'));
  await phone.sees(t('membership.limit.closeSeveral', { count: 5 }));
  await shoot(phone, 'limit-over');
});

tour('the Plus queue', async ({ market, open, t, shoot }) => {
  const phone = await open(await market.person('staff'));
  await phone.tap(t('common.queues.membership'), 'tab');
  await phone.sees(t('membership.queue.empty'));
  await shoot(phone, 'plus-queue-empty');

  await askForPlus((await consumerWithOpen(market, 3)).owner, 3);
  await askForPlus((await consumerWithOpen(market, 6, plusFor(5))).owner, 12);
  await phone.sees(t('membership.queue.openRequests', { count: 6 }));
  await shoot(phone, 'plus-queue');

  await phone.tap(new RegExp(`^${t('membership.queue.grant')}:`));
  await shoot(phone, 'plus-queue-grant');

  await phone.tap(t('common.close'));
  await phone.tap(new RegExp(`^${t('membership.queue.decline')}:`));
  await phone.tap(t('membership.queue.declineTitle'));
  await phone.sees(t('refusals.required'));
  await shoot(phone, 'plus-queue-decline');
});
