import type { Account } from '@naranhi/domain/accounts/account';
import { contactIn, type ContactProof } from '@naranhi/domain/accounts/contact';
import { Refusal } from '@naranhi/domain/api/refusal';
import type { Activity, NamesInput } from '@naranhi/domain/profile/profile';

import { accountView } from '../accounts/accounts.views';
import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { redeemCode } from '../auth/codes.actions';
import type { Core, Dependencies } from '../dependencies';
import { transact } from '../work';

export async function countActivity({ database, clock }: Core, user: User): Promise<Activity> {
  const [openRequests, offers] = await Promise.all([
    database.requests.countOpen(user.id, clock.now()),
    database.offers.countSentBy(user.id, clock.now()),
  ]);
  const sentOffers = Object.values(offers).reduce((sum, count) => sum + count, 0);
  return { openRequests, sentOffers, selectedOffers: offers.selected };
}

export function rename(core: Core, caller: User, names: NamesInput): Promise<Account> {
  return transact(core, async (work) => {
    const renamed = { ...(await lockActor(work, caller)), ...names };
    await work.users.save(renamed);
    return accountView(renamed, work.now);
  });
}

export async function changeContact(
  deps: Dependencies,
  caller: User,
  proof: ContactProof,
): Promise<Account> {
  const kind = proof.phone ? 'phone' : 'email';
  const contact = contactIn(proof);
  // Changing to what it is already is a retry after a lost reply, whose code has been spent.
  if (caller[kind] === contact) return accountView(caller, deps.clock.now());
  await redeemCode(deps, { contact, code: proof.code, field: 'code' });

  return transact(deps, async (work) => {
    const changed = { ...(await lockActor(work, caller)), [kind]: contact };
    if (await work.users.findByContact(contact)) throw Refusal.ofField(kind, `${kind}_taken`);
    await work.users.save(changed);
    return accountView(changed, work.now);
  });
}
