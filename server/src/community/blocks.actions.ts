import { randomUUID } from 'node:crypto';

import type { Page, PageQuery } from '@naranhi/domain/api/page';
import { enforce } from '@naranhi/domain/api/refusal';
import type { Block } from '@naranhi/domain/community/api';
import type { WritingTarget } from '@naranhi/domain/community/post';
import { refusalToBlock } from '@naranhi/domain/community/rules';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { transact } from '../work';
import { lockWriting } from './access';
import { writingView } from './community.views';

export function blockAuthorOf(core: Core, caller: User, target: WritingTarget): Promise<void> {
  return transact(core, async (work) => {
    const blocker = await lockActor(work, caller);
    const { writing } = await lockWriting(work, blocker, target);
    enforce(refusalToBlock(writingView(writing, blocker)));
    await work.blocks.add({
      id: randomUUID(),
      blockerId: blocker.id,
      blockedId: writing.authorId,
      createdAt: work.now,
    });
  });
}

export function listBlocks(
  { database }: Core,
  blocker: User,
  query: PageQuery,
): Promise<Page<Block>> {
  return readPage(
    query,
    (slice) => database.blocks.listBy(blocker.id, slice),
    (block) => block,
  );
}

export function unblock({ database }: Core, blocker: User, blockId: string): Promise<void> {
  return database.blocks.remove(blockId, blocker.id);
}
