import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import {
  caseAt,
  handOver,
  move,
  readCase,
  sale,
  saleByAgent,
} from '@naranhi/domain/test/brokerageSteps';
import { activeDeal } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { refusalOf } from '../support/refusals';
import { connect } from '../support/sockets';
import { dayIn, goTo } from './support';

/** Works a whole case, and gives all that reached one viewer by route, event or notification. */
async function allThatReaches(viewerName, kind = sale()) {
  const { owner: client, sender: other, deal } = await activeDeal(market, kind);
  const [firstStaff, staff] = [await market.person('staff'), await market.person('staff')];
  const viewer = { client, other, staff }[viewerName];
  const socket = await connect(viewer);

  const { id } = await handOver(client, deal);
  await firstStaff.call(brokerageApi.claim, { id });
  await staff.call(brokerageApi.takeOver, { id, body: { reason: 'STAFF-ONLY reason' } });
  await staff.call(brokerageApi.scheduleVisit, { id, body: { date: dayIn(2), time: '14:00' } });
  await client.call(brokerageApi.write, { id, body: { side: 'owner', body: 'CLIENT-ONLY words' } });
  await move(staff, id, 'visit', 'contract', { balanceDate: dayIn(3) });
  await staff.call(brokerageApi.note, { id, body: { text: 'STAFF-ONLY note', isInternal: true } });
  const events = await socket.heard();
  goTo(dayIn(1));
  await market.runJobs();

  const paths = [
    `/brokerage-cases`,
    `/brokerage-cases/${id}`,
    `/brokerage-cases/${id}/messages?side=owner`,
    `/brokerage-cases/${id}/messages?side=offerer`,
    `/deals/${deal.id}`,
    `/chats/${deal.chatId}/messages`,
    `/offers/${deal.offerId}`,
    `/me/deals`,
    `/me/notifications?limit=100`,
  ];
  const replies = await Promise.all(paths.map(async (path) => (await viewer.http.get(path)).data));
  return { client, other, seen: JSON.stringify([events, replies]) };
}

test('staff read internal notes, and the reason for a take-over', async () => {
  const { seen } = await allThatReaches('staff');

  expect(seen).toMatch(/STAFF-ONLY note.*STAFF-ONLY reason/);
});

test.each(['client', 'other'])('nothing internal reaches the %s party', async (viewer) => {
  expect((await allThatReaches(viewer)).seen).not.toContain('STAFF-ONLY');
});

test('the client does not even hear that an internal note was written', async () => {
  const { id, client, staff } = await caseAt(market, 'visit');
  const socket = await connect(client);

  await staff.call(brokerageApi.note, { id, body: { text: 'Check the lien', isInternal: true } });

  expect(await socket.heard()).toEqual([]);
});

test.each(['client', 'staff'])('the fee reaches the %s', async (viewer) => {
  expect((await allThatReaches(viewer)).seen).toContain('"feeKrw":2962500');
});

test.each([
  ['other party', sale(), /feeKrw|\b(2962500|3258750)\b/],
  ['replaced agent', saleByAgent(), /feeKrw|\b(3630000|3993000)\b/],
])('the fee never reaches the %s', async (_, kind, fee) => {
  expect((await allThatReaches('other', kind)).seen).not.toMatch(fee);
});

test('what the client writes to staff never reaches the other party', async () => {
  expect((await allThatReaches('other')).seen).not.toContain('CLIENT-ONLY');
});

test.each(['id', 'displayName', 'phone', 'email'])(
  'no party’s %s reaches staff',
  async (detail) => {
    const { client, other, seen } = await allThatReaches('staff');

    expect(seen).not.toContain(client[detail]);
    expect(seen).not.toContain(other[detail]);
  },
);

test('the reason that one party gives the other for cancelling does not reach staff', async () => {
  const { id, deal, client, staff } = await caseAt(market, 'visit');

  await client.call(dealsApi.cancel, { id: deal.id, body: { reason: 'Sorry, Minji' } });

  expect(JSON.stringify(await readCase(staff, id))).not.toContain('Minji');
});

test.each(['consumer', 'agent', 'moderator'])(
  'to any other %s, the case does not exist',
  async (role) => {
    const { id } = await caseAt(market, 'visit');

    expect((await refusalOf(readCase(await market.person(role), id))).status).toBe(404);
  },
);
