import { after, DAY } from '@naranhi/domain/common/time';
import { requestsApi } from '@naranhi/domain/requests/api';
import {
  agentOffer,
  findRequest,
  internetRequest,
  monthly,
  movingOffer,
  movingRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { offerOn, post, select } from '@naranhi/domain/test/steps';

import { waitForTiles } from '../support/map';
import { tour } from '../support/shoot';

tour('home', async ({ market, open, t, shoot }) => {
  const owner = await market.person('consumer');
  const newcomer = await open(owner);
  await newcomer.sees(t('home.noRequests'));
  await shoot(newcomer, 'home-empty');

  await owner.call(requestsApi.close, { id: (await post(owner, internetRequest())).id });
  const mover = await market.person('provider', { providerCategory: 'moving' });
  const move = await post(owner, movingRequest({ notes: '마포에서 송파, 방 2개, 피아노 1대' }));
  await select(owner, await offerOn(move, mover, movingOffer()));
  await offerOn(await post(owner), await market.person('phone_seller'));
  const flat = sellRequest({ complexName: '상계주공7단지', district: '노원구', areaM2: 79.07 });
  await offerOn(await post(owner, flat), await market.person('agent'), agentOffer());

  const phone = await open(owner);
  await phone.sees('상계주공7단지');
  await shoot(phone, 'home');
  await phone.scrollTo(t('home.deals'));
  await shoot(phone, 'home-lower');
});

tour('a new request', async ({ market, open, t, shoot }) => {
  const phone = await open(await market.person('consumer'));
  await phone.tap(t('common.tabs.NewRequest'), 'tab');
  await phone.sees(t('requests.category'));
  await shoot(phone, 'form-categories');

  await phone.tap(t('market.categories.moving'), 'radio');
  await phone.type(t('requests.conditions'), '마포에서 송파로 가요. 010-1234-5678');
  await phone.tap(t('requests.post'));
  await phone.sees(t('refusals.contact_in_text'));
  await shoot(phone, 'form-moving-refused');

  await phone.tap(t('common.back'));
  await phone.tap(t('market.categories.phone'));
  await phone.tap(t('market.subscriptions.port'), 'radio');
  await shoot(phone, 'form-phone');

  await phone.tap(t('common.back'));
  await phone.tap(t('market.categories.apt_sell'));
  await phone.type(t('requests.areas.apt_sell'), '34평');
  await phone.type(t('requests.askingPrices.sale'), '12억 5천');
  await phone.tap(t('requests.post'));
  await phone.sees(t('requests.placeNeeded'));
  await waitForTiles(phone);
  await shoot(phone, 'form-sell-refused');
  await phone.tap(t('places.searchFor.sell'));
  await phone.type(t('places.search'), '잠실 엘스');
  await phone
    .text(/^잠실엘스/)
    .first()
    .click();
  await phone.doesNotSee(t('requests.placeNeeded'));
  await waitForTiles(phone);
  await shoot(phone, 'form-sell');
  await phone.scrollTo(t('requests.sections.home'));
  await shoot(phone, 'form-sell-terms');

  await phone.tap(t('common.back'));
  phone.network.cut();
  await phone.tap(t('market.categories.moving'));
  await phone.sees(t('common.offlineDraft'));
  await shoot(phone, 'form-draft-offline');
});

tour('editing a request', async ({ market, open, t, shoot }) => {
  const owner = await market.person('consumer', { plusUntil: after(market.clock.now(), 30 * DAY) });
  const rental = { ...monthly(), priceMin: 50_000_000, priceMax: 150_000_000 };
  const request = await post(
    owner,
    findRequest(rental, { notes: '초등학교가 가까운 남향을 찾아요.' }),
  );
  const phone = await open(owner);
  await phone.text('잠실동').click();
  await phone.tap(t('requestDetail.edit'));
  await phone.sees(t('requests.editNotice'));
  await waitForTiles(phone);
  await shoot(phone, 'form-edit');
  await phone.scrollTo(t('requests.sections.terms'));
  await shoot(phone, 'form-find-terms');
  await phone.scrollTo(t('requests.sections.notes'));
  await shoot(phone, 'form-find-notes');

  await phone.tap(t('requests.preview'));
  await phone.sees(t('requests.previewTitle'));
  await shoot(phone, 'form-preview');
  await phone.tap(t('requests.keepEditing'));

  const terms = agentOffer({ priceKrw: 100_000_000, monthlyRentKrw: 1_400_000 });
  await offerOn(request, await market.person('agent'), terms);
  await phone.sees(t('requests.repostInstead'));
  await shoot(phone, 'form-edit-refused');

  await phone.tap(t('requests.repostInstead'));
  await phone.tap(t('market.closing.confirm'));
  await phone.sees(t('requests.repostNotice'));
  await waitForTiles(phone);
  await shoot(phone, 'form-repost');
});
