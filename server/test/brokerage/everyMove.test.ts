import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { caseAt, move, saleByAgent } from '@naranhi/domain/test/brokerageSteps';
import { describe, expect, test } from 'vitest';

import { market } from '../support/market';
import { outcomesOf } from '../support/refusals';

async function actorOnCase(actor, stage) {
  const scene = await caseAt(market, stage, actor === 'agent' ? saleByAgent() : undefined);
  const { id, client, other, staff } = scene;
  if (actor === 'staff, while unclaimed') await staff.call(brokerageApi.release, { id });

  const onCase = { assignee: staff, client, 'other party': other, agent: other };
  const roles = { moderator: 'moderator', stranger: 'consumer' };
  return { id, person: onCase[actor] ?? (await market.person(roles[actor] ?? 'staff')) };
}

async function outcomeOf(actor, from, to) {
  const { id, person } = await actorOnCase(actor, from);
  const [outcome] = await outcomesOf([move(person, id, from, to, { reason: 'As agreed' })]);
  return outcome;
}

const ONLOOKERS = [
  ['other party', 'not_yours_to_do'],
  ['agent', 'not_yours_to_do'],
  ['moderator', 'not_found'],
  ['stranger', 'not_found'],
];

describe.each`
  from              | to                | byStaff            | byClient
  ${'visit'}        | ${'contract'}     | ${'ok'}            | ${'not_yours_to_do'}
  ${'visit'}        | ${'registration'} | ${'not_one_stage'} | ${'not_yours_to_do'}
  ${'visit'}        | ${'done'}         | ${'not_one_stage'} | ${'not_yours_to_do'}
  ${'visit'}        | ${'cancelled'}    | ${'ok'}            | ${'ok'}
  ${'contract'}     | ${'visit'}        | ${'ok'}            | ${'not_yours_to_do'}
  ${'contract'}     | ${'contract'}     | ${'not_one_stage'} | ${'not_yours_to_do'}
  ${'contract'}     | ${'registration'} | ${'ok'}            | ${'not_yours_to_do'}
  ${'contract'}     | ${'done'}         | ${'not_one_stage'} | ${'not_yours_to_do'}
  ${'contract'}     | ${'cancelled'}    | ${'ok'}            | ${'contract_signed'}
  ${'registration'} | ${'visit'}        | ${'not_one_stage'} | ${'not_yours_to_do'}
  ${'registration'} | ${'contract'}     | ${'ok'}            | ${'not_yours_to_do'}
  ${'registration'} | ${'done'}         | ${'ok'}            | ${'not_yours_to_do'}
  ${'registration'} | ${'cancelled'}    | ${'ok'}            | ${'contract_signed'}
`('a move from $from to $to', ({ from, to, byStaff, byClient }) => {
  test.each([
    ['assignee', byStaff],
    ['staff, while unclaimed', byStaff],
    ['colleague', 'not_assignee'],
    ['client', byClient],
    ...ONLOOKERS,
  ])('by %s: %s', async (actor, outcome) => {
    expect(await outcomeOf(actor, from, to)).toBe(outcome);
  });
});

describe.each([
  ['done', 'registration'],
  ['done', 'cancelled'],
  ['cancelled', 'visit'],
  ['cancelled', 'done'],
])('%s is final, so a move to %s', (from, to) => {
  test.each([['assignee', `case_${from}`], ['colleague', `case_${from}`], ...ONLOOKERS])(
    'by %s: %s',
    async (actor, outcome) => {
      expect(await outcomeOf(actor, from, to)).toBe(outcome);
    },
  );
});

test('the client cannot cancel a case that is done', async () => {
  expect(await outcomeOf('client', 'done', 'cancelled')).toBe('case_done');
});

test('the client cannot reopen a cancelled case', async () => {
  expect(await outcomeOf('client', 'cancelled', 'visit')).toBe('not_yours_to_do');
});
