import type { Page } from '@naranhi/domain/api/page';
import { enforce } from '@naranhi/domain/api/refusal';
import type { MessagesQuery } from '@naranhi/domain/chat/api';
import type { Message, MessageInput } from '@naranhi/domain/chat/message';
import { refusalToChat } from '@naranhi/domain/deals/lifeCycle';

import type { User } from '../accounts/users.repository';
import { asParty } from '../deals/parties';
import type { Core } from '../dependencies';
import { transact } from '../work';

/** Messages reach a party wherever they are in the app, so joining only says where the chat is. */
export async function joinChat(
  { database }: Core,
  user: User,
  chatId: string,
): Promise<{ lastSeq: number }> {
  const { deal } = asParty(user, await database.deals.findByChat(chatId));
  return { lastSeq: deal.lastSeq };
}

export function sendMessage(core: Core, sender: User, input: MessageInput): Promise<Message> {
  const { chatId, body, clientId = null } = input;
  return transact(core, async (work) => {
    const { deal, side } = asParty(sender, await work.deals.lockByChat(chatId));
    const sentBefore = clientId && (await work.messages.findSent(chatId, sender.id, clientId));
    if (sentBefore) return sentBefore;
    enforce(refusalToChat(deal));

    const seq = deal.lastSeq + 1;
    const message = { chatId, seq, senderId: sender.id, clientId, body, createdAt: work.now };
    await work.messages.add(message);
    await work.deals.save({ ...deal, lastSeq: seq, [`${side}ReadSeq`]: seq });
    for (const userId of [deal.ownerId, deal.offererId]) {
      work.announce({ userId }, 'message:new', { ...message, dealId: deal.id });
    }
    return message;
  });
}

export async function listMessages(
  { database: { deals, messages } }: Core,
  user: User,
  chatId: string,
  { after, before = Infinity, limit }: MessagesQuery,
): Promise<Page<Message>> {
  const { lastSeq } = asParty(user, await deals.findByChat(chatId)).deal;

  if (after !== undefined) {
    const last = Math.min(after + limit, lastSeq);
    const items = await messages.listBetween(chatId, after + 1, last);
    return { items, nextCursor: last < lastSeq ? String(last) : null };
  }
  const last = Math.min(before - 1, lastSeq);
  const first = last - limit + 1;
  const items = await messages.listBetween(chatId, first, last);
  return { items, nextCursor: first > 1 ? String(first) : null };
}

export function markRead(core: Core, reader: User, chatId: string, seq: number): Promise<void> {
  return transact(core, async ({ deals }) => {
    const { deal, side } = asParty(reader, await deals.lockByChat(chatId));
    const readSeq = Math.max(deal[`${side}ReadSeq`], Math.min(seq, deal.lastSeq));
    await deals.save({ ...deal, [`${side}ReadSeq`]: readSeq });
  });
}
