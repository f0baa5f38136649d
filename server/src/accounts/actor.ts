import { Refusal } from '@naranhi/domain/api/refusal';

import type { Work } from '../work';
import type { User } from './users.repository';

/**
 * The caller as they are now. Until the commit, their other actions wait, and so do a change of
 * tier, a revocation, a suspension and a deletion.
 */
export async function lockActor(work: Work, caller: User): Promise<User> {
  const user = await work.users.lock(caller.id);
  if (!user || user.suspendedAt) throw new Refusal('signed_out');
  return user;
}
