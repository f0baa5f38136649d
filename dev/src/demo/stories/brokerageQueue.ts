import { brokerageApi } from '@naranhi/domain/brokerage/api';

import { claim, FIRST_CHECKS, move, openCase, tick } from '../casework';
import { at, jeonse, monthly, type Price, sale } from '../flats';
import type { Town } from '../town';

async function waitingCase(town: Town, complexName: string, price: Price): Promise<string> {
  const flat = {
    ...at(complexName),
    ...price,
    areaM2: 84.9,
    floor: 11,
    moveInDate: town.inDays(60),
  };
  const { id } = await openCase(town, await town.neighbour(), flat);
  return id;
}

async function visitAhead(town: Town): Promise<void> {
  town.daysAgo(3, '09:40');
  const id = await waitingCase(town, '행당대림', monthly(2, 230));
  await claim(town, id);
  await town.staff.call(brokerageApi.scheduleVisit, {
    id,
    body: { date: town.inDays(5), time: '15:00' },
  });
  await town.staff.call(brokerageApi.note, {
    id,
    body: { text: '세입자가 살고 있어요. 방문 한 시간 전에 알려야 해요.', isInternal: true },
  });
}

/** The lease report was due 30 days after signing. */
async function overdueReport(town: Town): Promise<void> {
  town.daysAgo(39, '09:15');
  const id = await waitingCase(town, '문래자이', jeonse(8.2));
  await claim(town, id);
  town.daysAgo(32, '14:00');
  await tick(town, id, [...FIRST_CHECKS, 'management_fee']);
  await move(town, id, { from: 'visit', to: 'contract', balanceDate: town.inDays(53) });
  await tick(town, id, ['tax_certificates', 'down_payment']);
}

async function balanceDueSoon(town: Town): Promise<void> {
  town.daysAgo(56, '10:00');
  const id = await waitingCase(town, '고덕래미안힐스테이트', sale(19.6));
  await claim(town, id);
  town.daysAgo(35, '10:30');
  await tick(town, id, [...FIRST_CHECKS, 'land_permit']);
  await move(town, id, { from: 'visit', to: 'contract', balanceDate: town.inDays(39) });
  await tick(town, id, ['registry_rechecked', 'down_payment', 'transaction_report']);
  town.daysAgo(2, '16:10');
  await move(town, id, {
    from: 'contract',
    to: 'registration',
    note: '잔금일에 법무사가 함께 가요.',
  });
}

async function calledOff(town: Town): Promise<void> {
  town.daysAgo(19, '09:50');
  const id = await waitingCase(town, '돈암한신한진', jeonse(5.2));
  await claim(town, id);
  town.daysAgo(17, '11:20');
  await move(town, id, {
    from: 'visit',
    to: 'cancelled',
    reason: '등기부에 가압류가 있어 중개를 진행할 수 없어요.',
  });
}

/** Cases for staff. The main consumer's is at contract, and the Plus member's is done. */
export async function brokerageQueue(town: Town): Promise<void> {
  await balanceDueSoon(town);
  await overdueReport(town);
  await calledOff(town);
  await visitAhead(town);
  town.minutesAgo(480);
  await waitingCase(town, '레이크팰리스', sale(31));
}
