import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, move, sale, saleByAgent } from '@naranhi/domain/test/brokerageSteps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { countsOf, dayIn, goTo, noticesOfKind } from './support';

async function runJobsIn(days) {
  goTo(dayIn(days));
  await market.runJobs();
}

async function balanceDueInTenDays(kind) {
  const scene = await caseAt(market, 'visit', kind);
  await move(scene.staff, scene.id, 'visit', 'contract', { balanceDate: dayIn(10) });
  return scene;
}

async function visitInFiveDays() {
  const { id, client, other, staff } = await caseAt(market, 'visit');
  await staff.call(brokerageApi.scheduleVisit, { id, body: { date: dayIn(5), time: '10:00' } });
  return [client, other, staff];
}

test('three days before a deadline, the reminder names the task and its date', async () => {
  const { staff } = await caseAt(market, 'contract');

  await runJobsIn(27);

  expect(await noticesOfKind('deadline_reminder', staff)).toMatchObject([
    { values: { task: 'transaction_report', date: dayIn(3) } },
  ]);
});

test('four days before a deadline, nobody is reminded', async () => {
  const { staff } = await caseAt(market, 'contract');

  await runJobsIn(26);

  expect(await countsOf('deadline_reminder', [staff])).toEqual([0]);
});

test('only the buyer is reminded of the balance', async () => {
  const { client: seller, other: buyer, staff } = await balanceDueInTenDays(sale());

  await runJobsIn(7);

  expect(await countsOf('deadline_reminder', [seller, buyer, staff])).toEqual([0, 1, 0]);
});

test('staff are reminded in place of a buyer who has no account', async () => {
  const { client, other: agent, staff } = await balanceDueInTenDays(saleByAgent());

  await runJobsIn(7);

  expect(await countsOf('deadline_reminder', [client, agent, staff])).toEqual([0, 0, 1]);
});

test('all staff are reminded of a case that nobody holds', async () => {
  const { id, staff } = await caseAt(market, 'contract');
  const colleague = await market.person('staff');
  await staff.call(brokerageApi.release, { id });

  await runJobsIn(27);

  expect(await countsOf('deadline_reminder', [staff, colleague])).toEqual([1, 1]);
});

test('a reminder goes out once, though the case changes afterwards', async () => {
  const { id, staff } = await caseAt(market, 'contract');
  await runJobsIn(27);
  await staff.call(brokerageApi.tick, { id, body: { item: 'down_payment', isTicked: true } });

  await runJobsIn(1);

  expect(await countsOf('deadline_reminder', [staff])).toEqual([1]);
});

test('a reminder goes out once when the job runs several times at once', async () => {
  const { staff } = await caseAt(market, 'contract');
  goTo(dayIn(27));

  await Promise.all([market.runJobs(), market.runJobs(), market.runJobs()]);

  expect(await countsOf('deadline_reminder', [staff])).toEqual([1]);
});

test('a ticked item needs no reminder', async () => {
  const { id, staff } = await caseAt(market, 'contract');
  await staff.call(brokerageApi.tick, { id, body: { item: 'transaction_report', isTicked: true } });

  await runJobsIn(27);

  expect(await countsOf('deadline_reminder', [staff])).toEqual([0]);
});

test('a cancelled case sends no reminders', async () => {
  const { id, staff } = await caseAt(market, 'contract');
  await move(staff, id, 'contract', 'cancelled', { reason: 'The loan fell through' });

  await runJobsIn(27);

  expect(await countsOf('deadline_reminder', [staff])).toEqual([0]);
});

test.each([
  ['two days before a visit, nobody is reminded', 3, [0, 0, 0]],
  ['the day before a visit, both parties and the assignee are reminded', 4, [1, 1, 1]],
  ['nobody is reminded of a visit whose time has passed', 5, [0, 0, 0]],
])('%s', async (_, days, counts) => {
  const people = await visitInFiveDays();

  await runJobsIn(days);

  expect(await countsOf('visit_reminder', people)).toEqual(counts);
});
