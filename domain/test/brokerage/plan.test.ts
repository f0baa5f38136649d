import { describe, expect, test } from 'vitest';

import { refusalOfPlan } from '../../src/brokerage/plan';
import { atContract, atVisit } from './progress';

describe('planned dates', () => {
  test('keep the order of the stages', () => {
    const plan = { contract: '2027-02-01', registration: '2027-01-31' };

    expect(refusalOfPlan(atVisit(), plan).fields).toHaveProperty('registration');
  });

  test('follow the day that a stage really happened, not its old plan', () => {
    const progress = atContract({ plannedDates: { contract: '2027-02-01' } });

    expect(
      refusalOfPlan(progress, { contract: '2027-02-01', registration: '2027-01-31' }),
    ).toBeNull();
  });
});
