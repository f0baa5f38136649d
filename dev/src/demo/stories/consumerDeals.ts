import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { chatApi } from '@naranhi/domain/chat/api';
import { MAN } from '@naranhi/domain/common/money';
import { seoulMoment } from '@naranhi/domain/common/time';
import { dealsApi } from '@naranhi/domain/deals/api';
import type { Deal } from '@naranhi/domain/deals/deal';
import { requestsApi } from '@naranhi/domain/requests/api';

import { claim, handOver, move, tick } from '../casework';
import { around, eok, sale } from '../flats';
import { complete, offer, post, select } from '../steps';
import type { Town } from '../town';

async function completedInternet(town: Town): Promise<void> {
  const { consumer, internetProvider, daysAgo } = town;
  daysAgo(120, '19:30');
  const request = await post(consumer, {
    category: 'internet',
    serviceDate: town.inDays(6),
    notes: '500메가 인터넷과 TV 한 대요.',
  });
  daysAgo(119, '10:05');
  await offer(town.rivalInternetProvider, request, {
    priceKrw: 0,
    monthlyFeeKrw: 46_200,
    contractMonths: 36,
  });
  const chosen = await offer(internetProvider, request, {
    priceKrw: 56_100,
    monthlyFeeKrw: 41_800,
    contractMonths: 36,
  });
  daysAgo(119, '18:20');
  const deal = await select(consumer, chosen);
  await town.say(
    internetProvider,
    deal,
    '선택해 주셔서 고맙습니다. 설치는 오전으로 잡아 드릴까요?',
  );
  await town.say(consumer, deal, '네, 오전이 좋아요.');
  await internetProvider.call(chatApi.markRead, { id: deal.chatId, body: { seq: 2 } });
  daysAgo(114, '13:00');
  await complete(consumer, deal);
}

async function cancelledPhone(town: Town): Promise<void> {
  const { consumer, cornerSeller, daysAgo } = town;
  const phoneFields = { model: 'iPhone Air', capacityGb: 256, subscription: 'new' } as const;
  daysAgo(58, '21:10');
  const request = await post(consumer, { category: 'phone', phoneFields });
  daysAgo(57, '11:30');
  const chosen = await offer(cornerSeller, request, {
    priceKrw: 89 * MAN,
    monthlyFeeKrw: 69_000,
    contractMonths: 24,
  });
  const { id } = await select(consumer, chosen);
  daysAgo(56, '10:15');
  const reason = '원하시는 색상의 재고가 떨어졌어요. 죄송합니다.';
  await cornerSeller.call(dealsApi.cancel, { id, body: { reason } });

  daysAgo(56, '20:00');
  const secondTry = await post(consumer, { category: 'phone', phoneFields, repostOf: request.id });
  daysAgo(52, '08:45');
  await consumer.call(requestsApi.close, { id: secondTry.id });
}

async function nextHome(town: Town): Promise<Deal> {
  const { consumer, daysAgo, inDays } = town;
  daysAgo(34, '21:30');
  const request = await post(consumer, {
    category: 'apt_find',
    aptFields: {
      ...around('고덕그라시움', 2),
      ...sale(21, 25),
      areaM2: 84,
      moveInDate: inDays(90),
    },
    notes: '초등학교와 공원이 가까운 집을 찾아요.',
  });
  daysAgo(32, '10:50');
  const seller = await town.neighbour();
  const chosen = await offer(seller, request, {
    priceKrw: eok(23.8),
    proposedFlat: {
      complexName: '고덕그라시움',
      areaM2: 84.2,
      floor: 17,
      availableDate: inDays(80),
    },
    message: '입주 때부터 저희가 살던 집이에요. 거실에서 공원이 보여요.',
  });
  daysAgo(31, '13:20');
  const deal = await select(consumer, chosen);
  await town.say(seller, deal, '안녕하세요. 계약은 어떻게 진행하는 게 좋을까요?');
  await town.say(
    consumer,
    deal,
    '큰돈이 오가니 나란히 중개에 맡길게요. 담당자가 일정을 잡아 준대요.',
  );
  return deal;
}

async function caseAtContract(town: Town, deal: Deal): Promise<void> {
  const { consumer, staff, daysAgo, inDays } = town;
  const id = await handOver(consumer, deal);
  await claim(town, id);
  const visit = { date: inDays(3), time: '14:00' };
  await staff.call(brokerageApi.scheduleVisit, { id, body: visit });

  daysAgo(28, '15:30');
  await staff.call(brokerageApi.settleVisit, {
    id,
    body: { at: seoulMoment(visit.date, visit.time), outcome: 'held' },
  });
  await tick(town, id, ['registry_certificate', 'building_register']);

  daysAgo(8, '11:00');
  await tick(town, id, ['land_permit']);
  await move(town, id, {
    from: 'visit',
    to: 'contract',
    signedPriceKrw: eok(23.7),
    balanceDate: inDays(64),
    note: '도배 비용으로 1천만 원을 낮춰 계약했어요. 근저당은 잔금일에 말소하기로 특약에 넣었어요.',
  });
  await tick(town, id, ['registry_rechecked', 'down_payment']);

  daysAgo(2, '13:05');
  await consumer.call(brokerageApi.write, {
    id,
    body: { side: 'owner', body: '거래 신고 전에 제가 준비할 서류가 있을까요?' },
  });
  town.minutesLater(25);
  await staff.call(brokerageApi.write, {
    id,
    body: {
      side: 'owner',
      body: '자금조달계획서와 예금 잔액 증명서를 준비해 주세요. 신고는 제가 할게요.',
    },
  });
}

async function movingDay(town: Town): Promise<void> {
  const { consumer, mover, daysAgo, say } = town;
  daysAgo(7, '20:15');
  const request = await post(consumer, {
    category: 'moving',
    serviceDate: town.inDays(63),
    notes: '마포구 14층에서 강동구 17층으로 가는 3인 가족 포장이사예요. 에어컨이 두 대 있어요.',
  });
  daysAgo(6, '08:40');
  await offer(town.rivalMover, request, {
    priceKrw: 185 * MAN,
    includes: ['packing', 'unpacking'],
  });
  daysAgo(6, '11:20');
  const chosen = await offer(mover, request, {
    priceKrw: 230 * MAN,
    includes: ['packing', 'unpacking', 'ladder_truck', 'air_conditioner', 'insurance'],
    message: '6톤 차량에 네 명이 가요. 당일 추가 요금은 없어요.',
  });

  daysAgo(4, '18:30');
  const deal = await select(consumer, chosen);
  await say(mover, deal, '안녕하세요, 반달곰이사 강태식입니다. 맡겨 주셔서 고맙습니다.');
  await say(consumer, deal, '안녕하세요! 식기세척기도 떼어서 옮겨 주실 수 있나요?');
  await say(
    mover,
    deal,
    '네, 견적에 포함돼 있어요. 짐을 보러 한 번 들르고 싶은데 언제가 편하세요?',
  );
  await say(consumer, deal, '평일 저녁이나 토요일 오전이 좋아요.');
  town.minutesAgo(22);
  await say(mover, deal, '그럼 토요일 오전 10시에 찾아뵈어도 될까요? 20분이면 끝나요.');
}

/** The main consumer's deals: one completed, one cancelled, one in brokerage and one in chat. */
export async function consumerDeals(town: Town): Promise<void> {
  await completedInternet(town);
  await cancelledPhone(town);
  await caseAtContract(town, await nextHome(town));
  await movingDay(town);
}
