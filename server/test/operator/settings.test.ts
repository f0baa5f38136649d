import { settingsApi } from '@naranhi/domain/settings/api';
import { DEFAULT_SETTINGS } from '@naranhi/domain/settings/settings';
import { agentOffer, sellRequest } from '@naranhi/domain/test/builders';
import { offerOn, post } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';

const settingsServed = async () => (await market.person('consumer')).call(settingsApi.read);

test('settings prints the defaults until one is changed', async () => {
  const { output } = await operator('settings');

  expect(output.split('\n')).toEqual([
    'commissionCapPct = 0.9',
    'freeOpenRequestLimit = 3',
    'brokerageSharePct = 50',
  ]);
});

test.each([
  ['freeOpenRequestLimit', 5],
  ['freeOpenRequestLimit', 0],
  ['commissionCapPct', 0.57],
  ['brokerageSharePct', 40],
])('setting %s to %d changes that alone, with no restart', async (name, value) => {
  await operator('set-setting', name, String(value));

  expect(await settingsServed()).toEqual({ ...DEFAULT_SETTINGS, [name]: value });
});

test('the latest change holds', async () => {
  await operator('set-setting', 'freeOpenRequestLimit', '5');

  await operator('set-setting', 'freeOpenRequestLimit', '2');

  expect(await settingsServed()).toMatchObject({ freeOpenRequestLimit: 2 });
});

test('a lowered commission cap holds for the very next offer', async () => {
  const listing = await post(await market.person('consumer'), sellRequest());
  const agent = await market.person('agent');

  await operator('set-setting', 'commissionCapPct', '0.3');

  const refusal = await refusalOf(offerOn(listing, agent, agentOffer({ commissionPct: 0.4 })));
  expect(refusal.fields).toHaveProperty('commissionPct');
});

test.each(['consumer', 'agent', 'staff'])('a change reaches the open app of a %s', async (role) => {
  const socket = await connect(await market.person(role));

  await operator('set-setting', 'brokerageSharePct', '40');

  expect(await socket.heard('mine:changed')).toHaveLength(1);
});

test.each([
  ['freeOpenRequestLimit', '-1', 'value: Enter 0 or more.'],
  ['freeOpenRequestLimit', '2.5', 'value: Enter a whole number.'],
  ['freeOpenRequestLimit', '', 'value: This is required.'],
  ['freeOpenRequestLimit', 'many', 'value: This is not a valid value.'],
  ['commissionCapPct', '0.905', 'value: This is not a valid value.'],
  ['brokerageSharePct', '101', 'value: Enter 100 or less.'],
  ['freeLimit', '3', 'name: This is not a valid value.'],
])('setting %s to "%s" is refused, and changes nothing', async (name, value, why) => {
  const result = await operator('set-setting', name, value);

  expect(result).toEqual({ succeeded: false, output: expect.stringContaining(why) });
  expect(await settingsServed()).toEqual(DEFAULT_SETTINGS);
});

test('settings-history lists each change with its time, oldest first', async () => {
  market.clock.set('2031-03-01T03:00:00.000Z');
  await operator('set-setting', 'freeOpenRequestLimit', '5');
  await operator('set-setting', 'commissionCapPct', '0.7');

  const { output } = await operator('settings-history');

  expect(output.split('\n')).toEqual([
    expect.stringMatching(/^2031-03-01T\S+ freeOpenRequestLimit = 5$/),
    expect.stringMatching(/^2031-03-01T\S+ commissionCapPct = 0.7$/),
  ]);
});
