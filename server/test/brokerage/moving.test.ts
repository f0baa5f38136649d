import {
  caseAt,
  monthlyRent,
  move,
  readCase,
  waitingCase,
} from '@naranhi/domain/test/brokerageSteps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';
import { countsOf, dayIn, goTo, setShare } from './support';

const sign = ({ staff, id }, facts) => move(staff, id, 'visit', 'contract', facts);

describe('moving forward', () => {
  test('shows the client the new stage with its date', async () => {
    const scene = await caseAt(market, 'visit');
    goTo(dayIn(5));

    await sign(scene, { date: dayIn(-1) });

    expect(await readCase(scene.client, scene.id)).toMatchObject({
      stage: 'contract',
      stageDates: { contract: dayIn(-1) },
    });
  });

  test('is dated today in Seoul unless a date is given', async () => {
    const scene = await caseAt(market, 'visit');
    const day = dayIn(2);
    goTo(day, '00:30');

    expect((await sign(scene)).stageDates.contract).toBe(day);
  });

  test('claims a case that nobody holds', async () => {
    const scene = await waitingCase(market);

    expect((await sign(scene)).staffId).toBe(scene.staff.id);
  });

  test('happens once on a double tap', async () => {
    const scene = await caseAt(market, 'visit');

    const outcomes = await outcomesOf([sign(scene), sign(scene)]);

    expect(outcomes.sort()).toEqual(['case_moved', 'ok']);
    expect((await readCase(scene.staff, scene.id)).stage).toBe('contract');
  });

  test('is announced to both parties and staff, and to nobody else', async () => {
    const scene = await caseAt(market, 'visit');
    const { id, deal, client, other, staff } = scene;
    const people = [client, other, staff, await market.person('consumer')];
    const sockets = await Promise.all(people.map(connect));

    await sign(scene);

    const news = { caseId: id, dealId: deal.id, stage: 'contract' };
    const heard = await Promise.all(sockets.map((socket) => socket.heard('brokerage:stage')));
    expect(heard).toEqual([[news], [news], [news], []]);
  });

  test('notifies both parties, and not the mover', async () => {
    const { client, other, staff } = await caseAt(market, 'contract');

    expect(await countsOf('case_advanced', [client, other, staff])).toEqual([1, 1, 0]);
  });

  test('can carry a note for the parties', async () => {
    const scene = await caseAt(market, 'visit');

    await sign(scene, { note: 'Bring your seal certificate.' });

    expect((await readCase(scene.other, scene.id)).notes).toBe('Bring your seal certificate.');
  });

  test.each([
    ['date', 1, 'date_in_future'],
    ['date', -6, 'date_before_previous_stage'],
    ['balanceDate', -1, 'date_before_previous_stage'],
  ])('five days in, refuses a %s %i days from today as %s', async (field, days, code) => {
    const scene = await caseAt(market, 'visit');
    goTo(dayIn(5));

    const refusal = await refusalOf(sign(scene, { [field]: dayIn(days) }));

    expect(refusal).toMatchObject({ status: 422, fields: { [field]: { code } } });
  });
});

describe('the fee', () => {
  test('is fixed from the signed price', async () => {
    const signed = await sign(await caseAt(market, 'visit'), { signedPriceKrw: 1_200_000_000 });

    expect(signed).toMatchObject({ feeKrw: 3_600_000, transaction: { priceKrw: 1_200_000_000 } });
  });

  test('is fixed from the deal’s price when no other is given', async () => {
    expect((await sign(await caseAt(market, 'visit'))).feeKrw).toBe(2_962_500);
  });

  test('counts the signed rent on a monthly lease', async () => {
    const scene = await caseAt(market, 'visit', monthlyRent());

    expect((await sign(scene, { signedRentKrw: 3_000_000 })).feeKrw).toBe(600_000);
  });

  test('keeps the share that was quoted, though the setting has risen', async () => {
    const scene = await caseAt(market, 'visit');
    await setShare(80);

    expect((await sign(scene)).feeKrw).toBe(2_962_500);
  });

  test('cannot be changed by a price given after the contract', async () => {
    const { staff, id } = await caseAt(market, 'contract');

    const call = move(staff, id, 'contract', 'registration', { signedPriceKrw: 1 });

    expect((await refusalOf(call)).fields.signedPriceKrw.code).toBe('not_applicable');
  });
});

describe('going back', () => {
  const unsign = ({ staff, id }) => move(staff, id, 'contract', 'visit', { reason: 'Wrong case' });

  test('to visit drops the contract’s date', async () => {
    const reopened = await unsign(await caseAt(market, 'contract'));

    expect(reopened.stageDates).not.toHaveProperty('contract');
  });

  test('to visit estimates the fee from the deal’s price again', async () => {
    const scene = await caseAt(market, 'visit');
    await sign(scene, { signedPriceKrw: 1_200_000_000 });

    expect((await unsign(scene)).feeKrw).toBe(2_962_500);
  });

  test('adds to the history and takes nothing out', async () => {
    const scene = await caseAt(market, 'contract');
    const before = await readCase(scene.staff, scene.id);

    const [added, ...rest] = (await unsign(scene)).history;

    expect(added).toMatchObject({ event: { kind: 'stepped_back' }, text: 'Wrong case' });
    expect(rest).toEqual(before.history);
  });
});

test.each(['visit', 'cancelled'])('staff need a reason to move from contract to %s', async (to) => {
  const { staff, id } = await caseAt(market, 'contract');

  const refusal = await refusalOf(move(staff, id, 'contract', to));

  expect(refusal).toMatchObject({ status: 422, fields: { reason: { code: 'required' } } });
});

test('the assignee is told when the client cancels', async () => {
  const { client, staff, id } = await caseAt(market, 'visit');

  await move(client, id, 'visit', 'cancelled');

  expect(await countsOf('case_cancelled', [client, staff])).toEqual([0, 1]);
});
