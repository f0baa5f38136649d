import { isDeepStrictEqual } from 'node:util';

import type { Endpoint, InputOf } from '@naranhi/domain/api/endpoint';
import type { Page } from '@naranhi/domain/api/page';
import { chatApi } from '@naranhi/domain/chat/api';
import type { Message } from '@naranhi/domain/chat/message';
import { dealsApi } from '@naranhi/domain/deals/api';
import type { Deal } from '@naranhi/domain/deals/deal';
import { notificationsApi } from '@naranhi/domain/notifications/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { DEFAULT_SETTINGS } from '@naranhi/domain/settings/settings';
import type { z } from 'zod';

import { type DealEntry, type Entry, type Play, playersOf } from './play';
import type { Player } from './player';

/** What must hold after any play. Each reads through the API, and lists the breaches that it finds. */
export const INVARIANTS: Record<string, (play: Play) => Promise<string[]>> = {
  'every acknowledged write is there once': lostOrRepeatedWrites,
  'no request has two deals': secondDeals,
  'no free user passed the limit': passedLimits,
  'no chat has a gap': gapsInChats,
  'no contact reached a non-party': leakedContacts,
};

async function lostOrRepeatedWrites(play: Play): Promise<string[]> {
  const breaches: string[] = [];
  for (const player of playersOf(play)) {
    const theirs = ({ by }: Entry): boolean => by === player;
    const requests = await readAll(player, requestsApi.mine);
    const offers = await readAll(player, offersApi.mine);
    const deals = await readAll(player, dealsApi.mine);
    breaches.push(
      ...lost(play.requests.filter(theirs), requests, (told, kept) => kept.version >= told.version),
      ...lost(play.offers.filter(theirs), offers),
      ...lost(
        play.deals.filter(theirs),
        deals,
        ({ caseId }, kept) => kept.brokerageCase?.id === caseId,
      ),
      ...unacknowledged(play.requests, requests),
      ...unacknowledged(play.offers, offers),
    );
  }
  for (const { deal, stored } of await readChats(play)) {
    const told = deal.messages.toSorted((a, b) => a.seq - b.seq);
    if (!isDeepStrictEqual(stored, told))
      breaches.push(`Chat ${deal.chatId} is not as acknowledged`);
  }
  return breaches;
}

function lost<Told extends Entry, Kept extends { id: string; status: string }>(
  entries: Told[],
  stored: Kept[],
  agrees: (told: Told, kept: Kept) => boolean = () => true,
): string[] {
  return entries.flatMap((told) => {
    const kept = stored.find(({ id }) => id === told.id);
    const isIntact = kept && (told.endedAs ?? kept.status) === kept.status && agrees(told, kept);
    return isIntact ? [] : `${told.id} is not as acknowledged: ${JSON.stringify(kept)}`;
  });
}

function unacknowledged(entries: Entry[], stored: { id: string }[]): string[] {
  const told = new Set(entries.map(({ id }) => id));
  return stored.filter(({ id }) => !told.has(id)).map(({ id }) => `${id} was never acknowledged`);
}

async function secondDeals(play: Play): Promise<string[]> {
  const deals = await readDeals(play);
  return deals
    .filter((deal) => deal !== deals.find(({ requestId }) => requestId === deal.requestId))
    .map(({ requestId }) => `Request ${requestId} has a second deal`);
}

async function passedLimits({ freeOpenCounts }: Play): Promise<string[]> {
  return freeOpenCounts
    .filter((count) => count > DEFAULT_SETTINGS.freeOpenRequestLimit)
    .map((count) => `A free user had ${count} open requests`);
}

async function gapsInChats(play: Play): Promise<string[]> {
  return (await readChats(play))
    .filter(({ stored }) => stored.some(({ seq }, index) => seq !== index + 1))
    .map(({ deal }) => `Chat ${deal.chatId} has a gap`);
}

/** A name or number may appear only beside the id of a deal between its owner and its reader. */
async function leakedContacts(play: Play): Promise<string[]> {
  for (const player of playersOf(play)) {
    await readAll(player, notificationsApi.list);
    await readAll(player, offersApi.mine);
  }
  const deals = [
    ...(await readDeals(play)),
    ...play.deals.map(({ id, by, offerer }) => ({ id, partyIds: [by.id, offerer.id] })),
  ];

  return play.players.flatMap((reader) => {
    const texts = reader.received.flatMap(itemsOf).map((item) => JSON.stringify(item));
    return play.players
      .filter((other) => other !== reader)
      .flatMap(({ id, displayName, phone, email }) => {
        const shared = deals.filter(
          ({ partyIds }) => partyIds.includes(id) && partyIds.includes(reader.id),
        );
        return texts
          .filter((text) => [displayName, phone, email].some((it) => it && text.includes(it)))
          .filter((text) => !shared.some((deal) => text.includes(deal.id)))
          .map((text) => `${reader.displayName} learnt of ${displayName} from ${text}`);
      });
  });
}

function itemsOf(reply: unknown): unknown[] {
  return (reply as Partial<Page<unknown>>).items ?? [reply];
}

type List<Item> = Endpoint & { query: z.ZodType; reply: z.ZodType<Page<Item>> };

async function readAll<Item>(player: Player, list: List<Item>): Promise<Item[]> {
  return readPages((cursor) => {
    const input = { query: { cursor, limit: 100 } } as InputOf<List<Item>>;
    return player.attempt(list, input);
  });
}

async function readPages<Item>(
  readPage: (cursor?: string) => Promise<Page<Item> | undefined>,
  cursor?: string,
): Promise<Item[]> {
  const page = await readPage(cursor);
  if (!page) throw new Error("A list of the reader's own was refused");
  const rest = page.nextCursor ? await readPages(readPage, page.nextCursor) : [];
  return [...page.items, ...rest];
}

async function readDeals(play: Play): Promise<Deal[]> {
  const lists = await Promise.all(playersOf(play).map((it) => readAll(it, dealsApi.mine)));
  return [...new Map(lists.flat().map((deal) => [deal.id, deal])).values()];
}

/** A chat that both parties have left is erased, and so is left out. */
async function readChats(play: Play): Promise<{ deal: DealEntry; stored: Message[] }[]> {
  const chats = [];
  for (const deal of play.deals) {
    const reader = [deal.by, deal.offerer].find(({ hasLeft }) => !hasLeft);
    if (!reader) continue;
    const stored = await readPages((after = '0') =>
      reader.attempt(chatApi.messages, { id: deal.chatId, query: { after: Number(after) } }),
    );
    chats.push({ deal, stored });
  }
  return chats;
}
