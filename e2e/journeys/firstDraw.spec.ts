import { formatPhone } from '@naranhi/domain/accounts/contact';
import { dealsApi } from '@naranhi/domain/deals/api';
import { caseAt, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { agentOffer, sellRequest } from '@naranhi/domain/test/builders';
import { writtenPost } from '@naranhi/domain/test/community/steps';
import { activeDeal, requestWithOffers } from '@naranhi/domain/test/steps';
import { sendMessage } from '@naranhi/server/chat/chat.actions';
import { expect } from '@playwright/test';

import { test } from '../support/journey';
import { holdReplies } from '../support/replies';

const A_SALE = { terms: sellRequest(), role: 'agent', offers: [agentOffer(), agentOffer()] };

async function partyToAChat(market) {
  const { owner, sender, deal } = await activeDeal(market);
  await sendMessage(market.deps, sender, { chatId: deal.chatId, body: 'Welcome' });
  return owner;
}

/** The app starts on these. `cached` holds a part of each reply's key in the stored cache. */
const FIRST_SCREENS = {
  'a consumer’s Home': {
    userIn: async (market) => (await requestWithOffers(market)).owner,
    calls: ['/me/requests', '/me/deals', '/me/membership', '/me/notifications/unread'],
    cached: ['"state":"open"', '"state":"past"', '"deals"', '"membership"'],
    shows: ['Galaxy S26', /1 of \d+ used/],
  },
  'a professional’s Home': {
    userIn: async (market) => (await requestWithOffers(market)).sender,
    calls: [
      '/me/offers',
      '/me/offers/counts',
      '/me/deals',
      '/me/verification',
      '/me/notifications/unread',
    ],
    cached: ['"offers"', '"offerCounts"', '"deals"'],
    shows: ['Galaxy S26'],
  },
  'the Console': {
    userIn: async (market) => (await waitingCase(market)).staff,
    calls: ['/brokerage-cases', '/brokerage-case-counts', '/me/notifications/unread'],
    cached: ['"caseQueue"'],
    shows: ['잠실엘스'],
  },
};

/** Each is opened from Home, by a tap on `way`. */
const INNER_SCREENS = {
  Browse: {
    userIn: async (market) => (await requestWithOffers(market)).sender,
    way: ['tab', 'Browse'],
    calls: ['/requests'],
    cached: ['"browse"'],
    shows: ['1 open request'],
  },
  Community: {
    userIn: async (market) => (await writtenPost(market)).reader,
    way: ['tab', 'Community'],
    calls: ['/posts'],
    cached: ['"feed"'],
    shows: ['전세 계약 전에 확인할 것'],
  },
  'Request detail': {
    userIn: async (market) => (await requestWithOffers(market, A_SALE)).owner,
    way: ['button', /잠실엘스/],
    calls: ['/requests/:id', '/requests/:id/offers', '/requests/:id/matches/count'],
    cached: ['"request",', '"receivedOffers"', '"matchCount"'],
    shows: ['0.4% commission', 'None yet'],
  },
  'the deal room': {
    userIn: partyToAChat,
    way: ['button', /Galaxy S26/],
    calls: ['/deals/:id', '/chats/:id/messages'],
    cached: ['"chat"'],
    shows: ['Welcome'],
  },
  'the tracker': {
    userIn: async (market) => (await caseAt(market, 'done')).client,
    way: ['button', /Brokerage tracker/],
    calls: ['/brokerage-cases/:id'],
    cached: ['"case"'],
    shows: ['The deal is completed'],
  },
};

async function seesAll(phone, texts) {
  for (const text of texts) await phone.sees(text);
}

/** Answers only once all the calls have been made, and answers none that is made later. */
async function answerTogether(replies, calls) {
  await expect.poll(() => replies.paths).toEqual(expect.arrayContaining(calls));
  await replies.release();
}

async function restartUnanswered(phone, cached) {
  for (const part of cached) await phone.hasCached(part);
  await holdReplies(phone);
  await phone.restart();
}

for (const [name, { userIn, calls, cached, shows }] of Object.entries(FIRST_SCREENS)) {
  test(`${name} makes all its calls at once`, async ({ market, openPhone }) => {
    const phone = await openPhone(await userIn(market));
    await seesAll(phone, shows);
    await phone.page.addInitScript(() => localStorage.removeItem('naranhi.cache'));
    const replies = await holdReplies(phone);

    await phone.restart();
    await answerTogether(replies, calls);

    await seesAll(phone, shows);
  });

  test(`${name} draws from the cache before any reply`, async ({ market, openPhone }) => {
    const phone = await openPhone(await userIn(market));

    await restartUnanswered(phone, cached);

    await seesAll(phone, shows);
  });
}

for (const [name, { userIn, way, calls, cached, shows }] of Object.entries(INNER_SCREENS)) {
  test(`${name} makes all its calls at once`, async ({ market, openPhone }) => {
    const phone = await openPhone(await userIn(market));
    await phone.control(...way).waitFor();
    const replies = await holdReplies(phone);

    await phone.control(...way).click();
    await answerTogether(replies, calls);

    await seesAll(phone, shows);
  });

  test(`${name} draws from the cache before any reply`, async ({ market, openPhone }) => {
    const phone = await openPhone(await userIn(market));
    await phone.control(...way).click();

    await restartUnanswered(phone, cached);
    await phone.control(...way).click();

    await seesAll(phone, shows);
  });
}

test('Compare draws from what Request detail fetched', async ({ market, openPhone }) => {
  const phone = await openPhone((await requestWithOffers(market, A_SALE)).owner);
  await phone.tap(/잠실엘스/);
  await phone.sees('0.4% commission');
  await holdReplies(phone);

  await phone.tap('Compare 2 offers');

  await phone.sees('Show differences only');
});

test('a new deal’s room draws from the reply to the selection', async ({ market, openPhone }) => {
  const { owner, offer, sender } = await requestWithOffers(market, A_SALE);
  const phone = await openPhone(owner);
  await phone.tap(/잠실엘스/);
  await phone.tap('Compare 2 offers');
  await phone.tap(`Select ${offer.alias}`);
  const replies = await holdReplies(phone);

  await phone.tap('Select and open deal room');
  await answerTogether(replies, [dealsApi.select.path]);

  await phone.sees(formatPhone(sender.phone));
});
