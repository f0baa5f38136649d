import { subjectOf } from '@naranhi/domain/notifications/notification';
import type { RequestTerms } from '@naranhi/domain/requests/request';

import type { RequestRecord } from '../requests/requests.repository';
import type { Work } from '../work';

/** Tells the seekers whom a listing matches. After an edit, only those whom it did not before. */
export async function announceMatches(
  work: Work,
  { id, ownerId, terms }: RequestRecord,
  termsBefore?: RequestTerms,
): Promise<void> {
  const alreadyTold = new Set(termsBefore && (await seekersOf(work, ownerId, termsBefore)));
  for (const seekerId of await seekersOf(work, ownerId, terms)) {
    if (alreadyTold.has(seekerId)) continue;
    work.notify(seekerId, {
      kind: 'listing_matched',
      link: { to: 'listing', id },
      subject: subjectOf(terms),
    });
  }
}

async function seekersOf(work: Work, sellerId: string, terms: RequestTerms): Promise<string[]> {
  if (terms.category !== 'apt_sell' || !terms.directVisible) return [];
  // A seeker who takes no direct offers can still send one.
  return work.matches.listOwnerIds({ terms, viewerId: sellerId, directOnly: false, now: work.now });
}
