import type { Role } from '@naranhi/domain/accounts/roles';
import { found } from '@naranhi/domain/api/refusal';

import { releaseCasesOf } from '../brokerage/departure.actions';
import type { Core } from '../dependencies';
import { transact } from '../work';
import { leaveMarket } from './departure.actions';

/** Staff and moderators do not trade, so whatever they had on the market comes off it. */
export function grantRole(core: Core, userId: string, role: Role): Promise<void> {
  return transact(core, async (work) => {
    const user = found(await work.users.lock(userId));
    await leaveMarket(work, userId);
    if (role !== 'staff') await releaseCasesOf(work, userId);
    await work.users.save({
      ...user,
      role,
      providerCategory: null,
      verification: 'none',
      plusUntil: null,
    });
    // The app reconnects with a new token, which carries the new role.
    work.disconnect({ userId });
  });
}
