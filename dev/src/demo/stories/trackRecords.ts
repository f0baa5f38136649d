import { MAN } from '@naranhi/domain/common/money';
import { postsApi } from '@naranhi/domain/community/api';
import type { Deal } from '@naranhi/domain/deals/deal';

import type { Person } from '../../people';
import { at, eok, sale } from '../flats';
import { inTurn } from '../inTurn';
import { complete, offer, type OfferBody, post, type RequestBody, select } from '../steps';
import type { Town } from '../town';

interface PastDeal {
  customer: Person;
  deal: Deal;
}

const PHONES_SOLD = [
  { model: 'Galaxy S26', priceKrw: 45 * MAN },
  { model: 'iPhone 17', priceKrw: 74 * MAN },
  { model: 'Galaxy Z Flip7', priceKrw: 59 * MAN },
  { model: 'iPhone 17 Pro', priceKrw: 118 * MAN },
];

async function pastDeal(
  town: Town,
  professional: Person,
  wanted: RequestBody,
  offered: OfferBody,
): Promise<PastDeal> {
  const customer = await town.neighbour();
  const request = await post(customer, wanted);
  town.minutesLater(50);
  const chosen = await offer(professional, request, offered);
  town.minutesLater(180);
  const deal = await select(customer, chosen);
  town.minutesLater(3 * 24 * 60);
  return { customer, deal: await complete(customer, deal) };
}

function phoneSale(town: Town, seller: Person, turn: number): Promise<PastDeal> {
  const { model, priceKrw } = inTurn(PHONES_SOLD, turn);
  return pastDeal(
    town,
    seller,
    { category: 'phone', phoneFields: { model, capacityGb: 256, subscription: 'new' } },
    { priceKrw, monthlyFeeKrw: 59_000, contractMonths: 24, carrier: 'KT' },
  );
}

function flatSale(town: Town, agent: Person, complex: string, priceEok: number): Promise<PastDeal> {
  const aptFields = {
    ...at(complex),
    ...sale(priceEok),
    areaM2: 84.9,
    moveInDate: town.inDays(60),
  };
  return pastDeal(
    town,
    agent,
    { category: 'apt_sell', aptFields },
    { priceKrw: eok(priceEok), commissionPct: 0.4 },
  );
}

/** Completed deals, which give the professionals the standing that their offers show. */
export async function trackRecords(town: Town): Promise<void> {
  town.daysAgo(150, '10:10');
  await flatSale(town, town.agent, 'DMC파크뷰자이', 14.4);
  await flatSale(town, town.premiumAgent, '트리지움', 31.5);
  town.daysAgo(96, '13:30');
  await flatSale(town, town.agent, '신촌그랑자이', 24.2);

  town.daysAgo(70, '11:45');
  await pastDeal(
    town,
    town.internetProvider,
    { category: 'internet', serviceDate: town.inDays(3), notes: '원룸이라 100메가면 충분해요.' },
    { priceKrw: 36_300, monthlyFeeKrw: 22_000, contractMonths: 36 },
  );
  await pastDeal(
    town,
    town.mover,
    {
      category: 'moving',
      serviceDate: town.inDays(3),
      notes: '동작구 안에서 옮기는 투룸 이사예요.',
    },
    { priceKrw: 95 * MAN, includes: ['packing', 'insurance'] },
  );
  await phoneSale(town, town.bargainSeller, 1);

  for (let weeks = 10; weeks > 1; weeks--) {
    town.daysAgo(weeks * 7, '14:05');
    await phoneSale(town, town.phoneSeller, weeks);
  }
  town.daysAgo(7, '12:25');
  const { customer, deal } = await phoneSale(town, town.phoneSeller, 0);
  await customer.call(postsApi.write, {
    body: {
      topic: 'phone',
      kind: 'review',
      dealId: deal.id,
      title: '갤럭시 S26, 받은 견적 그대로 개통했어요',
      body: '매장에 가면 말이 바뀔까 걱정했는데 기기값 45만 원 그대로였어요. 부가서비스 권유도 없었고, 데이터 옮기는 것까지 30분 걸렸어요.',
    },
  });
}
