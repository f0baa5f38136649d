import { randomInt } from 'node:crypto';

import { isMarketRole } from '@naranhi/domain/accounts/roles';
import { enforce, found, Refusal } from '@naranhi/domain/api/refusal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { drawAlias, offererWord } from '@naranhi/domain/offers/alias';
import { refusalOfOneMore, refusalToOffer } from '@naranhi/domain/offers/eligibility';
import type { OfferDetail, OfferInput } from '@naranhi/domain/offers/offer';
import { refusalOfTerms, withTotal } from '@naranhi/domain/offers/terms';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Core } from '../dependencies';
import type { RequestRecord } from '../requests/requests.repository';
import { transact, type Work } from '../work';
import type { OfferRecord } from './offers.repository';
import { readOffer } from './reading.actions';

export async function sendOffer(
  core: Core,
  caller: User,
  requestId: string,
  input: OfferInput,
  attempt?: Attempt,
): Promise<OfferDetail> {
  const id = await transact(core, async (work) => {
    const sender = await lockActor(work, caller);
    const request = found(await work.requests.lock(requestId));
    return createOnce(work, attempt, (id) => placeOffer(work, { id, sender, request }, input));
  });
  return readOffer(core, caller, id);
}

async function placeOffer(
  work: Work,
  { id, sender, request }: { id: string; sender: User; request: RequestRecord },
  { requestVersion = request.version, ...terms }: OfferInput,
): Promise<void> {
  const { now } = work;
  const { role } = sender;
  if (!isMarketRole(role)) throw new Refusal('wrong_role');

  const earlier = await work.offers.listSendersOn(request.id);
  const ownEarlier = earlier.filter((offer) => offer.offererId === sender.id);
  const myOffer = ownEarlier.find((offer) => offer.status !== 'withdrawn');
  const isMine = request.ownerId === sender.id;
  const settings = await work.settings.read();

  enforce(refusalToOffer(sender, { ...request, ...request.terms, isMine, myOffer }, now));
  enforce(refusalOfOneMore(earlier.length, ownEarlier.length));
  if (requestVersion !== request.version) throw new Refusal('request_changed');
  enforce(refusalOfTerms(terms, { role, request: request.terms, settings, now }));

  const taken = [request.ownerAlias, ...earlier.map((offer) => offer.alias)];
  const offer: OfferRecord = {
    id,
    requestId: request.id,
    offererId: sender.id,
    offererRole: role,
    alias: ownEarlier[0]?.alias ?? drawAlias(offererWord(role, request.terms), taken, randomInt),
    status: 'sent',
    terms: withTotal(terms),
    createdAt: now,
  };
  await work.offers.add(offer);
  await work.requests.save({ ...request, offerCount: request.offerCount + 1 });

  work.announce({ userId: request.ownerId }, 'offer:new', { requestId: request.id, offerId: id });
  work.notify(request.ownerId, {
    kind: 'offer_received',
    link: { to: 'request', id: request.id },
    subject: subjectOf(request.terms),
    values: { alias: offer.alias },
  });
}
