import { randomUUID } from 'node:crypto';

import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, readCase, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf, refusalOf } from '../support/refusals';
import { countsOf } from './support';

const claim = (staff, id) => staff.call(brokerageApi.claim, { id });
const takeOver = (staff, id, reason = 'On leave') =>
  staff.call(brokerageApi.takeOver, { id, body: { reason } });

test('claiming shows the client their staff member, by alias', async () => {
  const { id, client, staff } = await waitingCase(market);

  await claim(staff, id);

  expect(await readCase(client, id)).toMatchObject({
    staffId: staff.id,
    staffAlias: expect.stringMatching(/^Staff #\d+$/),
  });
});

test('a staff member keeps one alias from case to case', async () => {
  const { id, staff } = await waitingCase(market);
  const { staffAlias } = await claim(staff, id);

  expect(await claim(staff, (await waitingCase(market)).id)).toMatchObject({ staffAlias });
});

test('two staff claiming at once give one assignee', async () => {
  const { id, client, staff } = await waitingCase(market);
  const rivals = [staff, await market.person('staff')];

  const outcomes = await outcomesOf(rivals.map((rival) => claim(rival, id)));

  expect(outcomes.toSorted()).toEqual(['case_claimed', 'ok']);
  expect((await readCase(client, id)).staffId).toBe(rivals[outcomes.indexOf('ok')].id);
});

test('claiming again changes nothing', async () => {
  const { id, staff } = await waitingCase(market);
  const claimed = await claim(staff, id);

  expect(await claim(staff, id)).toEqual(claimed);
});

test.each(['consumer', 'moderator'])('a %s cannot claim', async (role) => {
  const { id } = await waitingCase(market);

  expect((await refusalOf(claim(await market.person(role), id))).status).toBe(403);
});

test('a case that does not exist cannot be claimed', async () => {
  expect((await refusalOf(claim(await market.person('staff'), randomUUID()))).status).toBe(404);
});

test('releasing leaves the case at its stage with no staff', async () => {
  const { id, staff } = await caseAt(market, 'contract');

  expect(await staff.call(brokerageApi.release, { id })).toMatchObject({
    stage: 'contract',
    staffId: null,
  });
});

test('colleagues are told of a released case', async () => {
  const { id, staff } = await caseAt(market, 'visit');
  const colleague = await market.person('staff');

  await staff.call(brokerageApi.release, { id });

  expect(await countsOf('case_waiting', [colleague])).toEqual([1]);
});

test('a colleague takes a case over', async () => {
  const { id } = await caseAt(market, 'contract');
  const colleague = await market.person('staff');

  expect((await takeOver(colleague, id)).staffId).toBe(colleague.id);
});

test('whoever held the case is told that it was taken over', async () => {
  const { id, staff } = await caseAt(market, 'contract');

  await takeOver(await market.person('staff'), id);

  expect(await countsOf('case_taken_over', [staff])).toEqual([1]);
});

test('taking over needs a reason', async () => {
  const { id } = await caseAt(market, 'visit');

  expect((await refusalOf(takeOver(await market.person('staff'), id, ' '))).status).toBe(422);
});

test('a case that is done cannot be taken over', async () => {
  const { id } = await caseAt(market, 'done');

  expect((await refusalOf(takeOver(await market.person('staff'), id))).code).toBe('case_done');
});
