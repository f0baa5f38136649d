import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkInput } from '../../src/api/validation';
import { offerInput } from '../../src/offers/offer';
import { fieldsFor, refusalOfTerms, withTotal } from '../../src/offers/terms';
import { DEFAULT_SETTINGS } from '../../src/settings/settings';
import {
  agentOffer,
  directOffer,
  findRequest,
  internetOffer,
  internetRequest,
  monthly,
  movingOffer,
  movingRequest,
  phoneOffer,
  phoneRequest,
  sellRequest,
} from '../builders';

// Half past midnight on 8 January in Seoul.
const now = '2027-01-07T15:30:00.000Z';

/** The code of each refused field. */
function faultsOf(terms, role = 'agent', request = sellRequest(), settings = DEFAULT_SETTINGS) {
  const fields = refusalOfTerms(terms, { role, request, settings, now })?.fields ?? {};
  return Object.fromEntries(Object.entries(fields).map(([field, { code }]) => [field, code]));
}

test.each([
  ['an agent to a seller', 'agent', sellRequest(), ['commissionPct', 'consultNotes', 'visitTimes']],
  [
    'an agent to a seeker',
    'agent',
    findRequest(),
    ['commissionPct', 'consultNotes', 'visitTimes', 'proposedFlat'],
  ],
  ['a consumer to a seller', 'consumer', sellRequest(), []],
  ['a consumer to a landlord', 'consumer', sellRequest(monthly()), ['monthlyRentKrw']],
  ['a consumer to a seeker', 'consumer', findRequest(), ['proposedFlat']],
  [
    'a phone seller',
    'phone_seller',
    phoneRequest(),
    [
      'monthlyFeeKrw',
      'contractMonths',
      'carrier',
      'planName',
      'requiredPlan',
      'addOns',
      'instalmentMonths',
    ],
  ],
  ['an internet provider', 'provider', internetRequest(), ['monthlyFeeKrw', 'contractMonths']],
  ['a mover', 'provider', movingRequest(), ['includes']],
])('an offer from %s has its own fields', (_, role, request, fields) => {
  const asked = fieldsFor(role, request);

  expect(Object.keys(asked).filter((field) => asked[field])).toEqual(fields);
});

test('an agent must name a commission', () => {
  expect(faultsOf(directOffer())).toEqual({ commissionPct: 'required' });
});

test('a consumer cannot charge a commission', () => {
  expect(faultsOf(agentOffer(), 'consumer')).toEqual({ commissionPct: 'not_applicable' });
});

test('an offer of monthly rent names the rent', () => {
  const faults = faultsOf(agentOffer(), 'agent', sellRequest(monthly()));

  expect(faults).toEqual({ monthlyRentKrw: 'required' });
});

test('every commission from 0 to the cap is taken, to a hundredth', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 90 }), (hundredths) => {
      expect(faultsOf(agentOffer({ commissionPct: hundredths / 100 }))).toEqual({});
    }),
    { examples: [[0], [90]] },
  );
});

test('a commission a hundredth over the cap is refused', () => {
  const faults = faultsOf(agentOffer({ commissionPct: 0.91 }));

  expect(faults).toEqual({ commissionPct: 'over_commission_cap' });
});

test('the cap comes from the settings', () => {
  const settings = { ...DEFAULT_SETTINGS, commissionCapPct: 0.3 };

  const faults = faultsOf(agentOffer({ commissionPct: 0.4 }), 'agent', sellRequest(), settings);

  expect(faults).toEqual({ commissionPct: 'over_commission_cap' });
});

test('a commission has at most two decimal places', () => {
  const faults = faultsOf(agentOffer({ commissionPct: 0.405 }));

  expect(faults).toEqual({ commissionPct: 'too_many_decimals' });
});

test.each([
  ['a device', phoneOffer, 'phone_seller', phoneRequest()],
  ['setting up internet', internetOffer, 'provider', internetRequest()],
])('%s may cost nothing', (_, offer, role, request) => {
  expect(faultsOf(offer({ priceKrw: 0 }), role, request)).toEqual({});
});

test.each([
  ['a flat', agentOffer, 'agent', sellRequest()],
  ['a move', movingOffer, 'provider', movingRequest()],
])('%s cannot cost nothing', (_, offer, role, request) => {
  expect(faultsOf(offer({ priceKrw: 0 }), role, request)).toEqual({ priceKrw: 'too_low' });
});

test('someone porting from KT cannot be offered KT', () => {
  const request = phoneRequest({ subscription: 'port', currentCarrier: 'KT' });

  const faults = faultsOf(phoneOffer({ carrier: 'KT' }), 'phone_seller', request);

  expect(faults).toEqual({ carrier: 'carrier_does_not_fit' });
});

test("a visit may be today by Seoul's calendar, and no earlier", () => {
  const visitTimes = [
    { date: '2027-01-08', time: 'morning' },
    { date: '2027-01-07', time: 'evening' },
  ];

  expect(faultsOf(agentOffer({ visitTimes }))).toEqual({ 'visitTimes.1.date': 'date_in_past' });
});

test('a visit time is offered once', () => {
  const visit = { date: '2027-01-09', time: 'morning' };

  const faults = faultsOf(
    agentOffer({ visitTimes: [visit, { ...visit, time: 'evening' }, visit] }),
  );

  expect(faults).toEqual({ 'visitTimes.2.date': 'listed_twice' });
});

test('a moving service is listed once', () => {
  const terms = movingOffer({ includes: ['packing', 'packing'] });

  expect(faultsOf(terms, 'provider', movingRequest())).toEqual({ includes: 'listed_twice' });
});

test('a proposed flat is available from today or later', () => {
  const terms = agentOffer({ proposedFlat: { availableDate: '2027-01-07' } });

  const faults = faultsOf(terms, 'agent', findRequest());

  expect(faults).toEqual({ 'proposedFlat.availableDate': 'date_in_past' });
});

test.each([
  ['priceKrw', -1, 'too_low'],
  ['priceKrw', 0.5, 'not_whole'],
  ['priceKrw', '600000', 'not_a_number'],
  ['priceKrw', 1e15, 'too_high'],
  ['commissionPct', -0.1, 'too_low'],
  ['contractMonths', 0, 'too_low'],
  ['contractMonths', 49, 'too_high'],
])('%s of %j is refused as %s', (field, value, code) => {
  expect(checkInput(offerInput, phoneOffer({ [field]: value }))[field].code).toBe(code);
});

test('a fourth visit time is refused', () => {
  const visitTimes = ['09', '10', '11', '12'].map((day) => ({
    date: `2027-01-${day}`,
    time: 'morning',
  }));

  expect(checkInput(offerInput, agentOffer({ visitTimes })).visitTimes.code).toBe('too_many');
});

test('the total is the price and the monthly fee for every month', () => {
  const terms = { priceKrw: 300_000, monthlyFeeKrw: 65_000, contractMonths: 24 };

  expect(withTotal(terms).totalCostKrw).toBe(1_860_000);
});

test('an offer with no contract has no total', () => {
  expect(withTotal(movingOffer())).not.toHaveProperty('totalCostKrw');
});
