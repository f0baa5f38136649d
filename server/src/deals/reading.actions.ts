import type { Page, PageQuery } from '@naranhi/domain/api/page';
import type { Deal } from '@naranhi/domain/deals/deal';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { dealView } from './deals.views';

export async function readDeal({ database }: Core, party: User, id: string): Promise<Deal> {
  return dealView(await database.deals.find(id), party);
}

export function listMyDeals(
  { database }: Core,
  party: User,
  query: PageQuery,
): Promise<Page<Deal>> {
  return readPage(
    query,
    (slice) => database.deals.listOf(party.id, slice),
    (deal) => dealView(deal, party),
  );
}
