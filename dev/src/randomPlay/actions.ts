import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { addDays, seoulDay } from '@naranhi/domain/common/time';
import { dealsApi } from '@naranhi/domain/deals/api';
import { membershipApi } from '@naranhi/domain/membership/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import { type DealEntry, type OfferEntry, type Play, playersOf, type RequestEntry } from './play';
import type { Player } from './player';

type Action = (play: Play) => Promise<void>;
type Deed<Subject> = (play: Play, subject: Subject) => Promise<void>;

const PRICE = 900_000_000;

/** Does the deed to one of the subjects, if there is any yet. */
function toOneOf<Subject>(subjects: (play: Play) => Subject[], deed: Deed<Subject>): Action {
  return async (play) => {
    const subject = play.dice.pick(subjects(play));
    if (subject) await deed(play, subject);
  };
}

// Only the latest, so that people often meet on the same one.
const requests = (play: Play): RequestEntry[] => play.requests.filter(isGoing).slice(-8);
const offers = (play: Play): OfferEntry[] => play.offers.slice(-6);
const deals = (play: Play): DealEntry[] => play.deals.slice(-4);
const consumers = (play: Play): Player[] => playersOf(play, 'consumer');
const isGoing = ({ endedAs }: RequestEntry): boolean => !endedAs;

/** Mostly the person whose business it is, and now and then anybody. */
function mostly(play: Play, rightful: Player): Player {
  const anybody = play.dice.pick(playersOf(play)) ?? rightful;
  return rightful.hasLeft || play.dice.below(8) === 0 ? anybody : rightful;
}

function termsOf({ dice }: Play, category: RequestEntry['category']): RequestTerms {
  if (category === 'phone') {
    const model = `Galaxy S${dice.below(30)}`;
    return { category, notes: '', phoneFields: { model, capacityGb: 256, subscription: 'new' } };
  }
  const flat = { complexName: '잠실엘스', lat: 37.514, lng: 127.081, areaM2: 40 + dice.below(90) };
  const moveInDate = addDays(seoulDay(new Date().toISOString()), 365);
  const sale = { method: 'sale', priceMin: PRICE, priceMax: PRICE, moveInDate } as const;
  return { category, notes: '', directVisible: true, aptFields: { ...flat, ...sale } };
}

const post = toOneOf(consumers, async (play, by) => {
  const category = play.dice.below(2) === 0 ? 'phone' : 'apt_sell';
  const request = await by.attempt(requestsApi.post, { body: termsOf(play, category) });
  if (!request) return;
  play.requests.push({ id: request.id, by, category, version: request.version });

  const open = await by.attempt(requestsApi.mine, { query: { state: 'open' } });
  if (open && !by.hasAskedForPlus) play.freeOpenCounts.push(open.items.length);
});

const edit = toOneOf(requests, async (play, entry) => {
  const input = { id: entry.id, body: termsOf(play, entry.category) };
  const request = await mostly(play, entry.by).attempt(requestsApi.edit, input);
  if (request) entry.version = Math.max(entry.version, request.version);
});

const close = toOneOf(
  (play) => play.requests.filter(isGoing),
  async (play, entry) => {
    const request = await mostly(play, entry.by).attempt(requestsApi.close, { id: entry.id });
    if (request) entry.endedAs = request.status;
  },
);

const offer = toOneOf(requests, async (play, { id, by: to, category }) => {
  const isPhone = category === 'phone';
  const by = play.dice.pick(
    isPhone ? playersOf(play, 'phone_seller') : playersOf(play, 'agent', 'consumer'),
  );
  if (!by) return;
  const body = isPhone
    ? { priceKrw: 600_000, monthlyFeeKrw: 50_000, contractMonths: 24 }
    : { priceKrw: PRICE, commissionPct: by.role === 'agent' ? 0.4 : undefined };
  const sent = await by.attempt(offersApi.send, { id, body });
  if (sent) play.offers.push({ id: sent.id, by, to });
});

const withdraw = toOneOf(offers, async (play, entry) => {
  const withdrawn = await mostly(play, entry.by).attempt(offersApi.withdraw, { id: entry.id });
  if (withdrawn) entry.endedAs = withdrawn.status;
});

const select = toOneOf(offers, async (play, entry) => {
  const deal = await mostly(play, entry.to).attempt(dealsApi.select, { id: entry.id });
  if (!deal || play.deals.some(({ id }) => id === deal.id)) return;
  play.deals.push({
    id: deal.id,
    by: entry.to,
    offerer: entry.by,
    chatId: deal.chatId,
    messages: [],
  });
  const request = play.requests.find(({ id }) => id === deal.requestId);
  if (request) request.endedAs = 'selected';
});

const chat = toOneOf(deals, async (play, deal) => {
  const party = play.dice.below(2) === 0 ? deal.by : deal.offerer;
  const message = await mostly(play, party).say(deal.chatId, '언제 뵐까요?');
  if (message) deal.messages.push(message);
});

const handOver = toOneOf(deals, async (play, deal) => {
  const opened = await mostly(play, deal.by).attempt(brokerageApi.handOver, {
    id: deal.id,
    body: {},
  });
  if (opened) deal.caseId = opened.id;
});

const cancel = toOneOf(deals, async (play, deal) => {
  const input = { id: deal.id, body: { reason: '사정이 바뀌었어요' } };
  const cancelled = await mostly(play, deal.offerer).attempt(dealsApi.cancel, input);
  if (cancelled) deal.endedAs = cancelled.status;
});

// Every other consumer stays on Free throughout, so that the limit is always being tried.
const wouldBeMembers = (play: Play): Player[] =>
  consumers(play).filter((consumer) => play.players.indexOf(consumer) % 2 === 1);

const joinPlus = toOneOf(wouldBeMembers, async (play, member) => {
  member.hasAskedForPlus = true;
  const body = { months: 1 } as const;
  const asked = await member.attempt(membershipApi.request, { body });
  const staff = play.dice.pick(playersOf(play, 'staff'));
  if (asked) await staff?.attempt(membershipApi.grant, { id: asked.id, body });
});

const leavePlus = toOneOf(wouldBeMembers, async (_play, member) => {
  await member.attempt(membershipApi.leave, {});
});

/** Reads whatever is going on, whether or not it is the reader's business. */
const pry = toOneOf(playersOf, async (play, reader) => {
  const { pick } = play.dice;
  const reads = [
    [requestsApi.read, pick(play.requests.slice(-8))?.id],
    [offersApi.received, pick(play.requests.filter(({ by }) => by === reader))?.id],
    [offersApi.read, pick(offers(play))?.id],
    [dealsApi.read, pick(deals(play))?.id],
    [brokerageApi.read, pick(deals(play))?.caseId],
  ] as const;
  await reader.attempt(reader.role === 'staff' ? brokerageApi.queue : requestsApi.browse, {});
  for (const [endpoint, id] of reads) if (id) await reader.attempt(endpoint, { id });
});

const ODDS: [Action, number][] = [
  [post, 8],
  [edit, 2],
  [close, 2],
  [offer, 12],
  [withdraw, 2],
  [select, 5],
  [chat, 9],
  [handOver, 2],
  [cancel, 1],
  [joinPlus, 1],
  [leavePlus, 1],
  [pry, 4],
];
const HAT = ODDS.flatMap(([action, odds]) => Array<Action>(odds).fill(action));

export async function actAtRandom(play: Play): Promise<void> {
  await play.dice.pick(HAT)?.(play);
}
