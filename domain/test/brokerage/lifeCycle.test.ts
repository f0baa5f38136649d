import { describe, expect, test } from 'vitest';

import { actionsOnOffer } from '../../src/brokerage/lifeCycle';

const enabled = (standing) =>
  actionsOnOffer(standing).flatMap(({ action, refusal }) => (refusal ? [] : [action]));
const whyDisabled = (action, standing) =>
  actionsOnOffer(standing).find((offer) => offer.action === action).refusal.code;

describe('the actions on offer', () => {
  test.each([
    ['client', 'visit', 'write cancel'],
    ['client', 'contract', 'write'],
    ['client', 'done', 'write'],
    ['client', 'cancelled', ''],
    ['otherParty', 'visit', 'write'],
    ['agent', 'visit', ''],
    ['anyStaff', 'visit', 'claim advance note cancel'],
    ['anyStaff', 'contract', 'claim advance note stepBack cancel'],
    ['colleague', 'contract', 'takeOver note'],
    ['assignee', 'visit', 'advance arrangeVisit plan tick note write release cancel'],
    ['assignee', 'contract', 'advance arrangeVisit plan tick note write stepBack release cancel'],
    ['assignee', 'done', 'tick note write'],
    ['assignee', 'cancelled', 'note'],
  ])('to the %s at %s are: %s', (seat, stage, actions) => {
    expect(enabled({ seat, stage }).join(' ')).toBe(actions);
  });

  test.each([
    ['client', 'cancel', 'contract_signed'],
    ['colleague', 'advance', 'not_assignee'],
    ['anyStaff', 'tick', 'case_unclaimed'],
  ])('tell the %s why they cannot %s', (seat, action, code) => {
    expect(whyDisabled(action, { seat, stage: 'contract' })).toBe(code);
  });
});
