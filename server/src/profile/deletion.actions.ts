import { lockActor } from '../accounts/actor';
import { leaveMarket } from '../accounts/departure.actions';
import type { User } from '../accounts/users.repository';
import { signOutEverywhere } from '../auth/sessions.actions';
import { leaveCasesOf } from '../brokerage/departure.actions';
import { leaveCommunity } from '../community/departure.actions';
import type { Dependencies } from '../dependencies';
import { removeUploads } from '../uploads/uploads.actions';
import { transact } from '../work';

export function deleteAccount(deps: Dependencies, caller: User): Promise<void> {
  return transact(deps, async (work) => {
    const user = await lockActor(work, caller);
    await leaveMarket(work, user.id);
    await leaveCommunity(work, user.id);
    await signOutEverywhere(work, user.id);

    await work.erasure.removeUnansweredRequests(user.id);
    await work.erasure.eraseUser(user, work.now);
    await work.erasure.eraseAbandonedDeals(user.id);
    // Their deals are locked by now, so no hand-over can open a case behind this.
    await leaveCasesOf(work, user.id);
    // Last, since a rollback cannot bring a file back.
    await removeUploads(work, deps.fileStore, await work.uploads.lockUnattachedOf(user.id));
  });
}
