import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { dayIn, goTo } from './support';

/** Thirty-one days in: a report one day late, a signing in two days, and so on. */
async function busyQueue() {
  const cases = {
    undated: await caseAt(market, 'visit'),
    soon: await caseAt(market, 'visit'),
    late: await caseAt(market, 'contract'),
    released: await caseAt(market, 'visit'),
    done: await caseAt(market, 'done'),
    cancelled: await caseAt(market, 'cancelled'),
  };
  const { soon, released } = cases;
  goTo(dayIn(31));
  await soon.staff.call(brokerageApi.plan, { id: soon.id, body: { contract: dayIn(2) } });
  await released.staff.call(brokerageApi.release, { id: released.id });

  const nameOf = ({ id }) => Object.keys(cases).find((name) => cases[name].id === id);
  async function list(query) {
    const { items, nextCursor } = await soon.staff.call(brokerageApi.queue, { query });
    return { names: items.map(nameOf), nextCursor };
  }
  return { staff: soon.staff, list };
}

test.each([
  ['every live case, the nearest deadline first', {}, ['late', 'released', 'soon', 'undated']],
  ['the unclaimed', { filter: 'unclaimed' }, ['released']],
  ['my own', { filter: 'mine' }, ['soon']],
  ['the overdue', { filter: 'overdue' }, ['late']],
  ['one stage', { stage: 'contract' }, ['late']],
  ['those that are done', { stage: 'done' }, ['done']],
])('the queue lists %s', async (_, query, names) => {
  const { list } = await busyQueue();

  expect((await list(query)).names).toEqual(names);
});

test('the next page goes on where the first stopped', async () => {
  const { list } = await busyQueue();
  const { nextCursor: cursor } = await list({ limit: 2 });

  expect(await list({ limit: 2, cursor })).toEqual({
    names: ['soon', 'undated'],
    nextCursor: null,
  });
});

test('paging loses none of the cases that have no deadline', async () => {
  const { staff, id } = await caseAt(market, 'visit');
  const another = await caseAt(market, 'visit');

  const first = await staff.call(brokerageApi.queue, { query: { limit: 1 } });
  const second = await staff.call(brokerageApi.queue, { query: { cursor: first.nextCursor } });

  expect([...first.items, ...second.items].map((item) => item.id)).toEqual([id, another.id].sort());
});

test('a case is not overdue on the day of its deadline', async () => {
  const { staff } = await caseAt(market, 'contract');
  goTo(dayIn(30), '23:50');

  expect(await staff.call(brokerageApi.counts)).toMatchObject({ overdue: 0, dueThisWeek: 1 });
});

test('ticking the late item takes a case out of the overdue', async () => {
  const { staff, id } = await caseAt(market, 'contract');
  goTo(dayIn(31));

  await staff.call(brokerageApi.tick, { id, body: { item: 'transaction_report', isTicked: true } });

  expect((await staff.call(brokerageApi.counts)).overdue).toBe(0);
});

test('the counts give each stage, and what needs attention', async () => {
  const { staff } = await busyQueue();

  expect(await staff.call(brokerageApi.counts)).toEqual({
    stages: { visit: 3, contract: 1, registration: 0, done: 1 },
    unclaimed: 1,
    overdue: 1,
    dueThisWeek: 1,
  });
});

test.each(['queue', 'counts'])('a client cannot read the %s', async (name) => {
  const { client } = await waitingCase(market);

  expect((await refusalOf(client.call(brokerageApi[name]))).status).toBe(403);
});
