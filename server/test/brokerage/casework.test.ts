import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, readCase } from '@naranhi/domain/test/brokerageSteps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';
import { countsOf, dayIn, goTo } from './support';

const work = ({ staff, id }, name, body) => staff.call(brokerageApi[name], { id, body });

async function caseWithVisit(date = dayIn(3)) {
  const scene = await caseAt(market, 'visit');
  const { visits } = await work(scene, 'scheduleVisit', { date, time: '14:00' });
  return { ...scene, date, at: visits[0] };
}

describe('a visit', () => {
  test('is scheduled by Seoul’s clocks', async () => {
    const { date, at } = await caseWithVisit();

    expect(at).toBe(`${date}T05:00:00.000Z`);
  });

  test('is told to both parties', async () => {
    const { client, other } = await caseWithVisit();

    expect(await countsOf('visit_scheduled', [client, other])).toEqual([1, 1]);
  });

  test('can be one of several, which are listed earliest first', async () => {
    const scene = await caseWithVisit();

    const { visits } = await work(scene, 'scheduleVisit', { date: scene.date, time: '10:00' });

    expect(visits).toEqual([`${scene.date}T01:00:00.000Z`, scene.at]);
  });

  test('is scheduled once, however often it is sent', async () => {
    const scene = await caseWithVisit();

    const { visits } = await work(scene, 'scheduleVisit', { date: scene.date, time: '14:00' });

    expect(visits).toEqual([scene.at]);
  });

  test('cannot be scheduled for earlier today', async () => {
    const scene = await caseAt(market, 'visit');
    goTo(dayIn(1), '15:00');

    const call = work(scene, 'scheduleVisit', { date: dayIn(0), time: '14:00' });

    expect((await refusalOf(call)).fields.time.code).toBe('time_in_past');
  });

  test('that was held ticks the viewing and dates the stage', async () => {
    const scene = await caseWithVisit();
    goTo(dayIn(5));

    const held = await work(scene, 'settleVisit', { at: scene.at, outcome: 'held' });

    expect(held).toMatchObject({
      visits: [],
      ticked: ['viewing'],
      stageDates: { visit: scene.date },
    });
  });

  test('cannot be held before its day', async () => {
    const scene = await caseWithVisit();

    const call = work(scene, 'settleVisit', { at: scene.at, outcome: 'held' });

    expect((await refusalOf(call)).code).toBe('visit_still_ahead');
  });

  test('that is called off is told to both parties', async () => {
    const scene = await caseWithVisit();

    await work(scene, 'settleVisit', { at: scene.at, outcome: 'called_off' });

    expect(await countsOf('visit_called_off', [scene.client, scene.other])).toEqual([1, 1]);
  });
});

describe('planned dates', () => {
  test('are shown to the other party', async () => {
    const scene = await caseAt(market, 'visit');
    const plan = { contract: dayIn(7), registration: dayIn(60) };

    await work(scene, 'plan', plan);

    expect((await readCase(scene.other, scene.id)).plannedDates).toEqual(plan);
  });

  test('cannot put the balance before the contract', async () => {
    const scene = await caseAt(market, 'contract');

    const refusal = await refusalOf(work(scene, 'plan', { registration: dayIn(-2) }));

    expect(refusal.fields.registration.code).toBe('date_before_previous_stage');
  });
});

describe('a tick', () => {
  const tick = (scene, item, isTicked = true) => work(scene, 'tick', { item, isTicked });

  test('refreshes the client’s open screen', async () => {
    const scene = await caseAt(market, 'visit');
    const socket = await connect(scene.client);

    await tick(scene, 'viewing');

    expect(await socket.heard('mine:changed')).toHaveLength(1);
  });

  test('is not lost to another made at the same moment', async () => {
    const scene = await caseAt(market, 'visit');

    await Promise.all([tick(scene, 'viewing'), tick(scene, 'land_permit')]);

    expect((await readCase(scene.client, scene.id)).ticked.sort()).toEqual([
      'land_permit',
      'viewing',
    ]);
  });

  test('can be taken back', async () => {
    const scene = await caseAt(market, 'visit');
    await tick(scene, 'viewing');

    expect((await tick(scene, 'viewing', false)).ticked).toEqual([]);
  });

  test('is refused for a lease’s item on a sale', async () => {
    const refusal = await refusalOf(tick(await caseAt(market, 'visit'), 'lease_report'));

    expect(refusal.status).toBe(422);
  });
});

test('a note that is sent twice is written once', async () => {
  const { staff, id } = await caseAt(market, 'visit');
  const send = () =>
    staff.call(brokerageApi.note, { id, body: { text: 'Gate 2' }, idempotencyKey: 'once' });
  const { history } = await send();

  expect((await send()).history).toEqual(history);
});

describe.each([
  ['release', undefined],
  ['scheduleVisit', { date: '2099-01-01', time: '14:00' }],
  ['settleVisit', { at: '2099-01-01T05:00:00.000Z', outcome: 'called_off' }],
  ['plan', { contract: '2099-01-01' }],
  ['tick', { item: 'viewing', isTicked: true }],
])('%s', (name, body) => {
  test('is refused to a colleague', async () => {
    const { id } = await caseAt(market, 'visit');

    const refusal = await refusalOf(work({ id, staff: await market.person('staff') }, name, body));

    expect(refusal).toMatchObject({ status: 403, code: 'not_assignee' });
  });

  test('is refused to the client', async () => {
    const { id, client } = await caseAt(market, 'visit');

    expect((await refusalOf(client.call(brokerageApi[name], { id, body }))).status).toBe(403);
  });

  test('is refused on a cancelled case', async () => {
    const refusal = await refusalOf(work(await caseAt(market, 'cancelled'), name, body));

    expect(refusal).toMatchObject({ status: 409, code: 'case_cancelled' });
  });
});
