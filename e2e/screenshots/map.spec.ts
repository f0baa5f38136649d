import { findRequest, inDays, monthly, sellRequest } from '@naranhi/domain/test/builders';
import { post } from '@naranhi/domain/test/steps';

import { tapMapAt, waitForTiles } from '../support/map';
import { tour } from '../support/shoot';

const EOK = 100_000_000;

const at = (complexName, district, lat, lng) => ({ complexName, district, lat, lng });

const MARKET = [
  sellRequest({ price: 12.5 * EOK }),
  sellRequest({ price: 11 * EOK, areaM2: 59, moveInDate: inDays(90) }),
  sellRequest({ ...at('트리지움', '송파구', 37.509, 127.089), price: 13 * EOK, areaM2: 84.97 }),
  sellRequest({ ...at('리센츠', '송파구', 37.514, 127.088), ...monthly(2 * EOK, 2_800_000) }),
  sellRequest({ ...at('상계주공7단지', '노원구', 37.658, 127.062), price: 7.2 * EOK }),
  sellRequest({
    ...at('목동7단지', '양천구', 37.529, 126.868),
    method: 'jeonse',
    price: 8.5 * EOK,
  }),
  findRequest(at('아현동', '마포구', 37.554, 126.954)),
];

async function fill(market) {
  for (const terms of MARKET) await post(await market.person('consumer'), terms);
}

const withTiles = (shoot) => async (phone, name) => {
  await waitForTiles(phone);
  await shoot(phone, name);
};

tour('picking a place', async ({ market, open, t, shoot }) => {
  const shootMap = withTiles(shoot);
  const phone = await open(await market.person('consumer'));
  await phone.tap(t('market.categories.apt_sell'));
  await shootMap(phone, 'place-unpicked');

  await tapMapAt(phone, { lat: 37.64, lng: 126.995 });
  await phone.type(t('places.complexName'), '북한산 새봄아파트');
  await shootMap(phone, 'place-typed');

  await phone.tap(new RegExp(t('places.searchFor.sell')));
  await phone.type(t('places.search'), '잠실');
  await phone.sees('잠실엘스');
  await shoot(phone, 'place-search');
  await phone.tap(/^잠실엘스/);
  await shootMap(phone, 'place-complex');

  await phone.tap(t('common.back'));
  await phone.tap(t('market.categories.apt_find'));
  await tapMapAt(phone, { lat: 37.54, lng: 126.95 });
  await shootMap(phone, 'place-radius');
});

tour('browsing on the map', async ({ market, open, t, shoot }) => {
  const shootMap = withTiles(shoot);
  await fill(market);
  const phone = await open(await market.person('agent'));
  await phone.tap(t('common.tabs.Browse'), 'tab');
  await phone.tap(t('browse.views.map'), 'tab');
  await phone.sees(t('places.inView', { count: 7, total: 7 }));
  await shootMap(phone, 'map-seoul');

  await phone.tap(t('places.requests', { total: 4 }));
  await phone.sees(t('places.pinMethods.monthly'));
  await shootMap(phone, 'map-near');
  await phone.tap(t('places.requests', { total: 2 }));
  await phone.sees('잠실엘스');
  await shoot(phone, 'map-spot');
  await phone.tap(t('common.close'));

  await phone.tap(new RegExp(t('market.methods.monthly')));
  await phone.sees('리센츠');
  await shootMap(phone, 'map-chosen');

  await phone.tap(t('common.close'));
  phone.network.cut();
  await phone.tap(t('places.searchFor.find'));
  await phone.type(t('places.search'), 'mapo');
  await phone.tap(/^마포구 /);
  await phone.sees(t('places.pinsFailed'));
  await shootMap(phone, 'map-offline');
});

tour('matches', async ({ market, open, t, shoot }) => {
  const seeker = await market.person('consumer');
  await post(seeker, findRequest());
  const phone = await open(seeker);
  await phone.text('잠실동').click();
  await phone.text(t('matches.apt_find.title')).click();
  await phone.sees(t('matches.apt_find.none'));
  await shoot(phone, 'matches-empty');

  await fill(market);
  await phone.sees(t('matches.fit.sameArea'));
  await shoot(phone, 'matches');
  await phone.tap(t('common.back'));
  await phone.sees(t('matches.apt_find.count', { count: 3 }));
  await shoot(phone, 'matches-link');
});

tour('map credits', async ({ market, open, t, shoot }) => {
  const phone = await open(await market.person('consumer'));
  await phone.tap(t('common.tabs.Profile'), 'tab');
  await phone.tap(t('legal.titles.credits'));
  await phone.sees(t('places.credits.software.title'));
  await shoot(phone, 'map-credits');
});
