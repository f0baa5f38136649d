import type { PhoneFields } from '@naranhi/domain/requests/phone';

import { post } from '../steps';
import type { Town } from '../town';

const PHONES: (PhoneFields & { notes: string })[] = [
  {
    model: 'iPhone 17 Pro',
    capacityGb: 256,
    subscription: 'port',
    currentCarrier: 'SKT',
    notes: '카드 발급이나 기기 반납 조건은 빼고 알려 주세요.',
  },
  {
    model: 'Galaxy Z Flip7',
    capacityGb: 512,
    subscription: 'device_change',
    currentCarrier: 'KT',
    notes: '가족 결합 때문에 통신사는 그대로 쓰려고 해요.',
  },
  {
    model: 'Galaxy A36',
    capacityGb: 128,
    subscription: 'new',
    notes: '중학생 아이의 첫 휴대폰이에요.',
  },
  {
    model: 'Galaxy S26 Ultra',
    capacityGb: 512,
    subscription: 'port',
    currentCarrier: 'budget',
    notes: '데이터 무제한 요금제로 견적 부탁드려요.',
  },
  {
    model: 'iPhone 17',
    capacityGb: 256,
    subscription: 'device_change',
    currentCarrier: 'LG U+',
    notes: '',
  },
];

const SERVICES = [
  {
    category: 'internet',
    notes: '성동구 오피스텔이에요. 재택근무를 해서 1기가가 필요하고 TV는 안 봐요.',
  },
  {
    category: 'moving',
    notes: '관악구 원룸에서 영등포구 투룸으로 가요. 큰 짐은 침대와 세탁기예요.',
  },
  { category: 'internet', notes: '은평구 부모님 댁에 인터넷과 TV 두 대를 놓아 드리려고 해요.' },
  { category: 'moving', notes: '노원구에서 강동구로 가는 4인 가족 포장이사예요. 피아노가 있어요.' },
  { category: 'internet', notes: '약정이 끝나서 옮기려고 해요. 500메가에 공유기까지 부탁드려요.' },
  {
    category: 'moving',
    notes: '같은 단지 안에서 3층에서 15층으로 옮겨요. 에어컨 두 대도 옮겨야 해요.',
  },
] as const;

/** Phone, internet and moving requests that nobody has answered yet. */
export async function serviceRequests(town: Town): Promise<void> {
  for (const [turn, { notes, ...phoneFields }] of PHONES.entries()) {
    town.minutesAgo(35 + turn * 700);
    await post(await town.neighbour(), { category: 'phone', phoneFields, notes });
  }
  for (const [turn, service] of SERVICES.entries()) {
    town.minutesAgo(80 + turn * 610);
    await post(await town.neighbour(), { ...service, serviceDate: town.inDays(16 + turn * 4) });
  }
}
