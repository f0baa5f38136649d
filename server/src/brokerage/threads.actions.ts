import type { Page } from '@naranhi/domain/api/page';
import { found } from '@naranhi/domain/api/refusal';
import type { CaseMessage, CaseMessageInput, ThreadQuery } from '@naranhi/domain/brokerage/thread';
import type { Side } from '@naranhi/domain/deals/deal';

import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import { readPage } from '../database/paging';
import type { Core, Dependencies } from '../dependencies';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import type { CaseParty, CaseRecord } from './caseRecord';
import { enforceLifeCycle, saveCase } from './changing';
import { aliasOf, hasAssigneeLeft, threadsOpenTo } from './seats';
import { refreshScreens, staffIdsOf, tell } from './telling';

type Reader = keyof CaseParty['unread'];

export async function listThread(
  { database }: Core,
  user: User,
  caseId: string,
  query: ThreadQuery,
): Promise<Page<CaseMessage>> {
  const { side } = partyOfThread(found(await database.cases.find(caseId)), user, query.side);
  return readPage(
    query,
    (slice) => database.caseMessages.listIn({ caseId, side }, slice),
    (message) => message,
  );
}

export async function writeInThread(
  deps: Dependencies,
  sender: User,
  caseId: string,
  { side, body }: CaseMessageInput,
  attempt?: Attempt,
): Promise<CaseMessage> {
  await countCall(deps, ACCOUNT_LIMITS.caseMessages, sender.id);
  return transact(deps, async (work) => {
    const record = found(await work.cases.lock(caseId));
    const party = partyOfThread(record, sender, side);

    const messageId = await createOnce(work, attempt, async (id) => {
      enforceLifeCycle('write', record, sender);
      const isFromParty = sender.id === party.userId;
      const alias = await aliasOf(work, record, sender.id);
      const staffAlias = isFromParty ? null : alias;
      await work.caseMessages.add({ caseId, side }, { id, staffAlias, body, createdAt: work.now });

      const reader = isFromParty ? 'byStaff' : 'byParty';
      await setUnread(work, record, party, reader, party.unread[reader] + 1);
      // One notification stands for a run of unread messages, unless nobody is left to end the run.
      const hasReaderLeft = isFromParty && (await hasAssigneeLeft(work, record));
      if (party.unread[reader] > 0 && !hasReaderLeft) return;
      const readerIds = isFromParty ? await staffIdsOf(work, record) : [party.userId];
      tell(work, record, readerIds, { kind: 'case_message', values: { alias } });
    });
    return found(await work.caseMessages.find(messageId));
  });
}

/** A colleague who looks in leaves the messages unread for whoever has to answer them. */
export function markThreadRead(core: Core, user: User, caseId: string, side: Side): Promise<void> {
  return transact(core, async (work) => {
    const record = found(await work.cases.lock(caseId));
    const party = partyOfThread(record, user, side);
    if (user.id === party.userId) await setUnread(work, record, party, 'byParty', 0);
    if (user.id === record.staffId) await setUnread(work, record, party, 'byStaff', 0);
  });
}

function partyOfThread(record: CaseRecord, user: User, side: Side): CaseParty {
  return found(threadsOpenTo(record, user).find((party) => party.side === side));
}

async function setUnread(
  work: Work,
  record: CaseRecord,
  party: CaseParty,
  reader: Reader,
  count: number,
): Promise<void> {
  const counted = { ...party, unread: { ...party.unread, [reader]: count } };
  const parties = record.parties.map((each) => (each.side === party.side ? counted : each));
  await saveCase(work, { ...record, parties });
  refreshScreens(work, [party]);
}
