import { EOK } from '@naranhi/domain/common/money';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  agentOffer,
  findRequest,
  inDays,
  monthly,
  movingRequest,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { offerOn, post, select } from '@naranhi/domain/test/steps';

import { waitForTiles } from '../support/map';
import { tour } from '../support/shoot';

async function posted(market, terms) {
  const owner = await market.person('consumer', { displayName: '김하늘' });
  return { owner, ...(await post(owner, terms)) };
}

tour('an agent browses and answers', async ({ market, open, t, shoot }) => {
  const agent = await market.person('agent');
  const sold = await posted(market, sellRequest({ complexName: '헬리오시티', price: 21.5 * EOK }));
  await select(sold.owner, await offerOn(sold, agent, agentOffer({ priceKrw: 21.8 * EOK })));
  const closed = await posted(market, sellRequest({ complexName: '파크리오', method: 'jeonse' }));
  await offerOn(closed, agent, agentOffer());
  await closed.owner.call(requestsApi.close, { id: closed.id });
  const rental = await posted(
    market,
    sellRequest({
      ...monthly(3 * EOK, 3_200_000),
      complexName: '마포래미안푸르지오',
      district: '마포구',
    }),
  );
  const rent = agentOffer({ priceKrw: 3 * EOK, monthlyRentKrw: 3_300_000, commissionPct: 0.3 });
  await agent.call(offersApi.withdraw, { id: (await offerOn(rental, agent, rent)).id });
  await offerOn(rental, agent, rent);
  await posted(market, findRequest({}, { notes: '초등학교까지 걸어갈 수 있는 남향 집을 찾아요.' }));

  const phone = await open(agent);
  await phone.sees(t('offers.home.latest'));
  await shoot(phone, 'professional-home');
  await phone.tap(`${t('common.seeAll')}: ${t('offers.home.latest')}`);
  await phone.sees(t('offers.openDealRoom'));
  await shoot(phone, 'my-offers');
  await phone.tap(t('common.back'));

  await phone.tap(t('common.tabs.Browse'), 'tab');
  await phone.sees(t('browse.offered'));
  await shoot(phone, 'browse');
  await phone.tap(t('browse.filters'));
  await phone.pick(t('browse.method'), t('market.methods.jeonse'));
  await phone.type(t('browse.priceMax'), '8억 5천');
  await shoot(phone, 'browse-filters');
  await phone.tap(t('browse.apply'));
  await phone.sees(t('browse.noneFit'));
  await shoot(phone, 'browse-none');
  await phone.tap(t('browse.clearFilters'));

  await phone.text('잠실동').click();
  await waitForTiles(phone);
  await shoot(phone, 'listing');
  await phone.scrollTo(t('browse.sealed'));
  await shoot(phone, 'listing-place');
  await phone.tap(t('offers.send'));
  await phone.type(t('offers.prices.sale'), '12억 8천');
  await phone.type(t('offers.commission'), '1.2');
  await shoot(phone, 'send-offer-agent');
  await phone.tap(t('offers.send'));
  await shoot(phone, 'send-offer-refused');

  await phone.type(t('offers.commission'), '0.8');
  await phone.tap(t('offers.flat.propose'), 'switch');
  await phone.type(t('offers.flat.complex'), '리센츠');
  await phone.type(t('offers.flat.area'), '59.99');
  await phone.type(t('offers.flat.floor'), '12');
  await phone.pickDate(t('offers.flat.availableDate'), inDays(60));
  await phone.tap(t('offers.addVisit'));
  await phone.pickDate(t('offers.visit', { number: 1 }), inDays(2));
  await phone.scrollTo(t('offers.flat.title'));
  await shoot(phone, 'send-offer-flat');
  await phone.scrollTo(t('offers.consultation'));
  await shoot(phone, 'send-offer-visits');
  await phone.scrollTo(t('offers.preview'));
  await shoot(phone, 'send-offer-figures');
});

tour('a phone seller answers', async ({ market, open, t, shoot }) => {
  const request = await posted(market, phoneRequest());
  const phone = await open(await market.person('phone_seller'));
  await phone.tap(t('common.tabs.Browse'), 'tab');
  await phone.tap(t('browse.filters'));
  await phone.type(t('browse.model'), 'S26');
  await shoot(phone, 'browse-phone-filters');
  await phone.tap(t('browse.apply'));

  await phone.text('Galaxy S26').click();
  await phone.tap(t('offers.send'));
  await phone.type(t('offers.prices.phone'), '15');
  await phone.type(t('offers.monthlyFee'), '55000');
  await phone.type(t('offers.contractMonths'), '24');
  await phone.tap(t('offers.send'));
  await phone.sees(t('common.slip.detail'));
  await shoot(phone, 'send-offer-slip');
  await phone.tap(t('common.slip.dismiss'));
  await phone.type(t('offers.prices.phone'), '15만');
  await shoot(phone, 'send-offer-phone');
  await phone.tap('SKT', 'radio');
  await phone.tap(t('offers.requiredPlan.title'), 'switch');
  await phone.type(t('offers.requiredPlan.fee'), '109,000');
  await phone.type(t('offers.requiredPlan.months'), '6');
  await phone.scrollTo('SKT');
  await shoot(phone, 'send-offer-conditions');

  const body = phoneRequest({ capacityGb: 512 }, { notes: '512GB로 바꿨어요. 색상은 상관없어요.' });
  await request.owner.call(requestsApi.edit, { id: request.id, body });
  await phone.tap(t('offers.send'));
  await phone.sees(t('offers.edited'));
  await shoot(phone, 'send-offer-edited');
});

tour('a mover waits for verification', async ({ market, open, t, shoot }) => {
  const small = await posted(
    market,
    movingRequest({ notes: '원룸 반포장, 신림동에서 사당동까지' }),
  );
  await posted(
    market,
    movingRequest({ notes: '방 세 개, 마포에서 송파로 가요. 피아노가 있어요.' }),
  );
  const phone = await open(
    await market.person('provider', { providerCategory: 'moving', verification: 'pending' }),
  );
  await phone.sees(t('offers.none'));
  await shoot(phone, 'professional-home-new');

  await phone.tap(t('offers.findRequest'));
  await phone.sees('원룸');
  await small.owner.call(requestsApi.close, { id: small.id });
  await phone.text('원룸').click();
  await phone.sees(t('refusals.request_closed'));
  await shoot(phone, 'listing-closed');
  await phone.tap(t('common.back'));

  await phone.text('피아노').click();
  await phone.tap(t('offers.send'));
  await phone.tap(t('market.movingServices.packing'), 'checkbox');
  await shoot(phone, 'send-offer-pending');
});

tour('a consumer answers directly', async ({ market, open, t, shoot }) => {
  const complexName = '래미안원베일리 더 퍼스트 리버파크';
  await posted(market, sellRequest({ ...monthly(12 * EOK, 12_500_000), complexName }));
  const phone = await open(await market.person('consumer'));
  await phone.tap(t('common.tabs.Browse'), 'tab');
  await phone.sees(complexName);
  await shoot(phone, 'browse-direct');

  await phone.text(complexName).click();
  await phone.tap(t('offers.send'));
  await phone.type(t('offers.prices.monthly'), '15억');
  await phone.type(t('offers.monthlyRent'), '1100만');
  phone.network.cut();
  await phone.sees(t('common.offlineDraft'));
  await shoot(phone, 'send-offer-offline');
});
