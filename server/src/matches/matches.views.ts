import { fitOf, type Match } from '@naranhi/domain/matches/match';

import { listedView } from '../requests/requests.views';
import type { ApartmentListing, MatchSearch } from './matches.repository';

export function matchView(listing: ApartmentListing, { terms, now }: MatchSearch): Match {
  const mine = terms.aptFields;
  const theirs = listing.terms.aptFields;
  const fit = terms.category === 'apt_sell' ? fitOf(mine, theirs) : fitOf(theirs, mine);
  return { ...listedView(listing, now), fit };
}
