import { offersApi } from '@naranhi/domain/offers/api';
import {
  agentOffer,
  directOffer,
  findRequest,
  inDays,
  internetOffer,
  internetRequest,
  movingOffer,
  movingRequest,
  phoneOffer,
  sellRequest,
} from '@naranhi/domain/test/builders';
import {
  CHEAP_DEVICE,
  LARGE_DEPOSIT,
  PHONE_WITH_CONDITIONS,
  PLAIN_PHONE,
  rent,
  rentSearch,
  SMALL_DEPOSIT,
} from '@naranhi/domain/test/comparing/examples';
import { offerOn, post, requestWithOffers } from '@naranhi/domain/test/steps';

import { tour } from '../support/shoot';

const flat = (complexName, areaM2, days) => ({
  complexName,
  areaM2,
  floor: 12,
  availableDate: inDays(days),
});

const withNumberOf = (phone, { alias }, role = 'button') =>
  phone.page.getByRole(role, { name: alias.slice(-5) });

async function scroll({ page }, x, y) {
  await page.mouse.move(180, 500);
  await page.mouse.wheel(x, y);
}

tour('comparing offers on a sale', async ({ market, open, t, shoot }) => {
  const { owner, request, offers, senders } = await requestWithOffers(market, {
    terms: sellRequest({ complexName: '상계주공7단지', areaM2: 79.07, district: '노원구' }),
    role: 'agent',
    offers: [
      agentOffer({
        consultNotes: '이 평형을 기다리는 손님이 두 분 계세요. 사진 촬영은 무료입니다.',
        visitTimes: [
          { date: inDays(3), time: 'evening' },
          { date: inDays(2), time: 'morning' },
        ],
      }),
      agentOffer({ priceKrw: 1_200_000_000, commissionPct: 0.8 }),
    ],
  });
  const message = '대출 승인을 받았고 원하시는 날짜에 입주할 수 있어요.';
  const bid = await offerOn(
    request,
    await market.person('consumer', { displayName: '박서연' }),
    directOffer({ message }),
  );
  const phone = await open(owner);
  await phone.text('상계주공7단지').click();
  await phone.sees(t('requestDetail.card.bid'));
  await withNumberOf(phone, offers[0], 'checkbox').click();
  await withNumberOf(phone, offers[1], 'checkbox').click();
  await shoot(phone, 'request-detail-sale');

  const late = await offerOn(
    request,
    await market.person('consumer'),
    directOffer({ priceKrw: 1_160_000_000 }),
  );
  await withNumberOf(phone, bid, 'checkbox').click();
  await withNumberOf(phone, late, 'checkbox').click();
  await shoot(phone, 'request-detail-arrival');

  await phone.tap(t('requestDetail.compare', { count: 4 }));
  await shoot(phone, 'compare-sale');
  await scroll(phone, 400, 0);
  await scroll(phone, 0, 400);
  await shoot(phone, 'compare-sale-scrolled');

  await senders[1].call(offersApi.withdraw, { id: offers[1].id });
  await phone.sees(t('market.offerStatuses.withdrawn'));
  await withNumberOf(phone, offers[1]).last().click();
  await shoot(phone, 'select-refused');
  await phone.tap(t('requestDetail.selecting.dismiss'));

  await withNumberOf(phone, offers[0]).first().click();
  await phone.sees(t('requestDetail.offer.contactsLater'));
  await shoot(phone, 'offer-detail');
  await scroll(phone, 0, 900);
  await shoot(phone, 'offer-detail-terms');
  await phone.tap(t('requestDetail.offer.select'));
  await shoot(phone, 'select');
});

tour('comparing phones', async ({ market, open, t, shoot }) => {
  const { owner, sender } = await requestWithOffers(market, {
    offers: [
      {
        ...PHONE_WITH_CONDITIONS,
        carrier: 'SKT',
        planName: '5GX 레귤러',
        message: '오늘 바로 개통됩니다.',
      },
      { ...PLAIN_PHONE, carrier: 'LG U+' },
      { ...CHEAP_DEVICE, carrier: 'SKT', instalmentMonths: 24 },
      phoneOffer({ priceKrw: 1_100_000, carrier: 'budget' }),
    ],
  });
  const phone = await open(owner);
  await phone.text('Galaxy S26').click();
  await phone.sees(t('requestDetail.card.new'));
  await shoot(phone, 'request-detail-phone');
  await phone.tap(t('requestDetail.compareBest', { count: 3 }));
  await shoot(phone, 'compare-phone');
  await phone.page
    .getByRole('button', { name: t('compare.facts.twoYearCost') })
    .first()
    .click();
  await shoot(phone, 'compare-arithmetic');

  const sendersPhone = await open(sender);
  await sendersPhone.text(t('market.offerStatuses.sent')).last().click();
  await sendersPhone.sees(t('requestDetail.offer.terms'));
  await shoot(sendersPhone, 'offer-detail-mine');
  await sendersPhone.tap(t('requestDetail.offer.withdraw'));
  await shoot(sendersPhone, 'offer-detail-withdrawing');
});

const OTHER_SCENES = {
  rent: {
    terms: rentSearch(),
    role: 'agent',
    offers: [
      { ...SMALL_DEPOSIT, proposedFlat: flat('잠실엘스', 59.96, 60) },
      { ...LARGE_DEPOSIT, proposedFlat: flat('리센츠', 59.99, 80) },
      { ...rent(30_000_000, 1_650_000), commissionPct: 0.5 },
    ],
  },
  flats: {
    terms: findRequest({ priceMax: 12_000_000_000 }),
    role: 'agent',
    offers: [
      agentOffer({
        priceKrw: 11_987_650_000,
        proposedFlat: flat('잠실더샵스타파크 주상복합', 54.5, 60),
      }),
      agentOffer({
        priceKrw: 12_345_670_000,
        commissionPct: 0.9,
        proposedFlat: flat('트리지움', 84.83, 104),
      }),
    ],
  },
  internet: {
    terms: internetRequest({ notes: '500메가 인터넷과 TV 결합' }),
    role: 'provider',
    offers: [
      internetOffer(),
      internetOffer({ priceKrw: 0, monthlyFeeKrw: 38_500, contractMonths: 12 }),
    ],
  },
  moving: {
    terms: movingRequest({ notes: '방 두 개, 마포에서 송파로' }),
    role: 'provider',
    offers: [
      movingOffer({ includes: ['packing', 'unpacking', 'insurance'] }),
      movingOffer({ priceKrw: 1_150_000, includes: ['packing', 'ladder_truck'] }),
    ],
  },
};

tour('comparing rents, flats, internet and moving', async ({ market, open, t, shoot }) => {
  for (const [name, scene] of Object.entries(OTHER_SCENES)) {
    const count = scene.offers.length;
    const { owner } = await requestWithOffers(market, scene);
    const phone = await open(owner);
    await phone.text(t('market.offers', { count })).first().click();
    await phone.sees(t('requestDetail.allTerms'));
    await shoot(phone, `request-detail-${name}`);
    await phone.tap(t('requestDetail.compare', { count }));
    await shoot(phone, `compare-${name}`);
  }
});

tour('a request with no offers', async ({ market, open, t, shoot }) => {
  const owner = await market.person('consumer');
  await post(owner, sellRequest({}, { notes: '남향이고 2년 전에 수리했어요.' }));
  const phone = await open(owner);
  await phone.text('잠실엘스').click();
  await phone.sees(t('requestDetail.waiting.title'));
  await shoot(phone, 'request-detail-waiting');

  await phone.text(t('requestDetail.allTerms')).click();
  await shoot(phone, 'request-detail-terms');
  await phone.tap(t('common.close'));

  await phone.tap(t('market.closing.confirm'));
  await phone.sees(t('market.closing.dismiss'));
  await phone.tap(t('market.closing.confirm'));
  await phone.sees(t('requestDetail.endedEmpty.title'));
  await shoot(phone, 'request-detail-closed');
});
