import { enforce, found, Refusal } from '@naranhi/domain/api/refusal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalUnlessLive } from '@naranhi/domain/offers/lifeCycle';
import type { OfferDetail } from '@naranhi/domain/offers/offer';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import type { LockedOffer } from './offers.repository';
import { readOffer } from './reading.actions';

export async function withdrawOffer(core: Core, sender: User, id: string): Promise<OfferDetail> {
  await transact(core, async (work) => {
    const locked = found(await work.offers.lock(id));
    const { offer, request } = locked;
    if (offer.offererId !== sender.id) throw new Refusal('not_offer_sender');
    // Withdrawing again is a retry after a lost reply.
    if (offer.status !== 'withdrawn') enforce(refusalUnlessLive(offer, request, work.now));
    await withdrawIfLive(work, locked);
  });
  return readOffer(core, sender, id);
}

/** The sender must be locked, so that no new offer slips in behind. */
export async function withdrawOffersOf(work: Work, senderId: string): Promise<void> {
  const live = await work.offers.listLiveBy(senderId);
  const locked = await Promise.all(live.map(({ id }) => work.offers.lock(id).then(found)));
  await Promise.all(locked.map((each) => withdrawIfLive(work, each)));
}

export async function withdrawIfLive(work: Work, { offer, request }: LockedOffer): Promise<void> {
  if (offer.status !== 'sent') return;
  const { version, terms, ownerAlias } = request;
  await Promise.all([
    work.offers.withdraw(offer.id, { version, terms, ownerAlias }),
    work.requests.save({ ...request, offerCount: request.offerCount - 1 }),
  ]);
  work.notify(request.ownerId, {
    kind: 'offer_withdrawn',
    link: { to: 'request', id: request.id },
    subject: subjectOf(terms),
    values: { alias: offer.alias },
  });
}
