import { applyWithLicence } from '@naranhi/dev/uploading';
import { MAX_WON } from '@naranhi/domain/common/money';
import { requestsApi } from '@naranhi/domain/requests/api';
import { handOver, takeTo } from '@naranhi/domain/test/brokerageSteps';
import {
  agentOffer,
  directOffer,
  findRequest,
  monthly,
  phoneRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import { block, commentOn, report, targetOf, write } from '@naranhi/domain/test/community/steps';
import { askForPlus } from '@naranhi/domain/test/membership/steps';
import { offerOn, post, select } from '@naranhi/domain/test/steps';

import { newcomer } from './accounts';

export const LONG = {
  flatOnSale: '항동 중흥에스클래스 베르데카운티 더 퍼스트 센트럴파크 리버뷰 제2단지',
  letFlat: '가람마을10단지동양엔파트월드메르디앙센트럴파크뷰',
  region: '영등포동8가 영등포시장역 사거리 일대',
  phoneModel: 'Galaxy Z Fold8 Ultra Thom Browne Limited Edition',
  postTitle:
    '전세 계약 전에 등기부등본과 건축물대장에서 꼭 확인해야 하는 열두 가지를 정리해 봤어요',
  business: '주식회사 대한민국 으뜸 부동산중개법인 서울 동남권 송파 잠실 직영 제2지점',
};

const LONG_EMAIL = 'alexandria.montgomery-featherstonehaugh@example.com';
const NAMES = {
  displayName: 'Alexandria Montgomery-Featherstonehaugh',
  nickname: '한강이보이는집을찾아다니는부지런한수달',
};

/** A market with long names and the largest amounts on every screen. Gives a person of each part. */
export async function fillWithExtremes(market) {
  const consumer = await market.person('consumer', { ...NAMES, email: LONG_EMAIL });
  const neighbour = await market.person('consumer', NAMES);
  const agent = await market.person('agent', NAMES);
  const applicant = await market.person('agent', { ...NAMES, verification: 'pending' });
  const staff = await market.person('staff');
  const moderator = await market.person('moderator');

  const closed = await post(consumer, phoneRequest({ model: LONG.phoneModel, capacityGb: 1024 }));
  await consumer.call(requestsApi.close, { id: closed.id });

  const rent = { priceKrw: MAX_WON, monthlyRentKrw: MAX_WON };
  const toLet = await post(
    consumer,
    sellRequest({ ...monthly(MAX_WON, MAX_WON), complexName: LONG.letFlat }),
  );
  await offerOn(toLet, agent, agentOffer(rent));
  const deal = await select(consumer, await offerOn(toLet, neighbour, directOffer(rent)));
  await takeTo(staff, (await handOver(consumer, deal)).id, 'contract');

  const search = findRequest({
    complexName: LONG.region,
    priceMin: MAX_WON - 10_000,
    priceMax: MAX_WON,
  });
  await post(consumer, search);
  await post(neighbour, search);
  const onSale = await post(
    consumer,
    sellRequest({ price: MAX_WON, complexName: LONG.flatOnSale }),
  );
  await offerOn(onSale, agent, agentOffer({ priceKrw: MAX_WON, commissionPct: 0.9 }));
  await offerOn(onSale, neighbour, directOffer({ priceKrw: MAX_WON - 1 }));

  const article = await write(consumer, { title: LONG.postTitle });
  await commentOn(article, neighbour);
  await block(consumer, targetOf('comment', await commentOn(article, agent)));
  await report(neighbour, targetOf('post', article));

  await askForPlus(consumer, 12);
  await applyWithLicence(applicant, {
    businessName: LONG.business,
    registrationNumber: '11710-2024-00123',
  });

  return {
    newcomer: await newcomer(market, `new.${LONG_EMAIL}`),
    consumer,
    agent,
    applicant,
    staff,
    moderator,
  };
}
