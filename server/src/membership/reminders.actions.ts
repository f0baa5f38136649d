import { after } from '@naranhi/domain/common/time';
import { isEndingSoon, PLUS_NOTICE_PERIOD } from '@naranhi/domain/membership/plus';
import { tierAt } from '@naranhi/domain/membership/tiers';

import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { recordLapse } from './history.actions';

/** Tells each member once that Plus is about to end, and once that it has. */
export async function remindOfPlusEnding(core: Core): Promise<void> {
  const now = core.clock.now();
  const ids = await core.database.memberships.idsToTellOfEnd(now, after(now, PLUS_NOTICE_PERIOD));
  for (const id of ids) await transact(core, (work) => tellOfEnd(work, id));
}

async function tellOfEnd(work: Work, userId: string): Promise<void> {
  // Since the list was read, the member may have renewed, left or been told by another process.
  const member = await work.users.lock(userId);
  if (!member?.plusUntil) return;
  const { plusUntil } = member;

  if (tierAt(plusUntil, work.now) === 'free') {
    await work.users.save({ ...member, plusUntil: null });
    await recordLapse(work, userId, plusUntil);
    work.notify(userId, { kind: 'plus_ended', link: { to: 'membership' } });
  } else if (isEndingSoon(plusUntil, work.now) && (await work.memberships.markReminded(userId))) {
    work.notify(userId, {
      kind: 'plus_ending',
      link: { to: 'membership' },
      values: { at: plusUntil },
    });
  }
}
