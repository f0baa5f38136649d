import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { enforce } from '@naranhi/domain/api/refusal';
import { after } from '@naranhi/domain/common/time';
import { refusalToAutoRepost, refusalToTakeSlot } from '@naranhi/domain/membership/tiers';
import { drawAlias, ownerWord, readAlias, writeAlias } from '@naranhi/domain/offers/alias';
import { withDistrict } from '@naranhi/domain/requests/district';
import {
  refusalOfNewCategory,
  refusalOfPastDate,
  refusalToEdit,
  REQUEST_LIFETIME,
} from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest, RequestInput } from '@naranhi/domain/requests/request';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Dependencies } from '../dependencies';
import { announceMatches } from '../matches/announcing.actions';
import { allowanceOf } from '../membership/allowance';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import { ownedBy } from './access';
import { readOwnRequest } from './reading.actions';
import { followOn } from './reposting.actions';
import type { RequestRecord } from './requests.repository';

export async function postRequest(
  deps: Dependencies,
  caller: User,
  input: RequestInput,
  attempt?: Attempt,
): Promise<OwnRequest> {
  await countCall(deps, ACCOUNT_LIMITS.requests, caller.id);
  const placed = withDistrict(input, deps.borders);
  return transact(deps, async (work) => {
    const owner = await lockActor(work, caller);
    const id = await createOnce(work, attempt, (id) => openRequest(work, owner, id, placed));
    return readOwnRequest(work, id);
  });
}

/** The owner must be locked, so that two posts cannot both take the last slot. */
export async function openRequest(
  work: Work,
  owner: User,
  id: string,
  { autoRepost, repostOf, ...terms }: RequestInput,
): Promise<void> {
  const allowance = await allowanceOf(work, owner);
  enforce(refusalOfPastDate(terms, work.now));
  enforce(refusalToTakeSlot(allowance, await work.requests.countOpen(owner.id, work.now)));
  if (autoRepost) enforce(refusalToAutoRepost(allowance));

  const request: RequestRecord = {
    id,
    ownerId: owner.id,
    ownerAlias: drawAlias(ownerWord(terms), [], randomInt),
    status: 'open',
    version: 1,
    terms,
    autoRepost,
    repostOf: repostOf ?? null,
    offerCount: 0,
    offersSeenAt: null,
    createdAt: work.now,
    expiresAt: after(work.now, REQUEST_LIFETIME),
  };
  if (repostOf) await followOn(work, owner, repostOf, request);
  await work.requests.add(request);
  await announceMatches(work, request);
}

export async function editRequest(
  deps: Dependencies,
  owner: User,
  id: string,
  input: RequestInput,
): Promise<OwnRequest> {
  await countCall(deps, ACCOUNT_LIMITS.requests, owner.id);
  return transact(deps, async (work) => {
    const request = ownedBy(owner, await work.requests.lock(id));
    const placed = withDistrict(input, deps.borders, request.terms);
    const { autoRepost, repostOf: _fixedAtPosting, ...terms } = placed;
    enforce(refusalToEdit(request, work.now));
    enforce(refusalOfPastDate(terms, work.now));
    enforce(refusalOfNewCategory(request.terms, terms));
    if (autoRepost && !request.autoRepost) {
      enforce(refusalToAutoRepost(await allowanceOf(work, owner)));
    }

    // A buyer who now wants to rent keeps the number, and becomes a tenant.
    const ownerAlias = writeAlias(ownerWord(terms), readAlias(request.ownerAlias).number);
    // Saving the same terms again must not turn away an offer that is being written.
    const version = request.version + (isDeepStrictEqual(terms, request.terms) ? 0 : 1);
    const edited = { ...request, terms, autoRepost, ownerAlias, version };
    await work.requests.save(edited);
    await announceMatches(work, edited, request.terms);
    return readOwnRequest(work, id);
  });
}
