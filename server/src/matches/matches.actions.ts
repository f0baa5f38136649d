import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { Match } from '@naranhi/domain/matches/match';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import { isApartment } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { ownedBy } from '../requests/access';
import type { MatchSearch } from './matches.repository';
import { matchView } from './matches.views';

export async function listMatches(
  core: Core,
  owner: User,
  requestId: string,
  query: PageQuery,
): Promise<Page<Match>> {
  const search = await searchFor(core, owner, requestId);
  if (!search) return { items: [], nextCursor: null };
  return readPage(
    query,
    (slice) => core.database.matches.list(search, slice),
    (listing) => matchView(listing, search),
  );
}

export async function countMatches(
  core: Core,
  owner: User,
  requestId: string,
): Promise<{ count: number }> {
  const search = await searchFor(core, owner, requestId);
  return { count: search ? await core.database.matches.count(search) : 0 };
}

/** Only an open apartment request has matches. */
async function searchFor(
  { database, clock }: Core,
  owner: User,
  requestId: string,
): Promise<MatchSearch | null> {
  const now = clock.now();
  const request = ownedBy(owner, await database.requests.find(requestId));
  if (!isApartment(request.terms) || statusAt(request, now) !== 'open') return null;
  return { terms: request.terms, viewerId: owner.id, directOnly: true, now };
}
