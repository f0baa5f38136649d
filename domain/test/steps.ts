// Steps that bring a market to the state that a test starts from. They work with any `market`
// that can make a person, so the server, screen and journey suites all share them.
import { dealsApi } from '../src/deals/api';
import { notificationsApi } from '../src/notifications/api';
import { offersApi } from '../src/offers/api';
import { profileApi } from '../src/profile/api';
import { requestsApi } from '../src/requests/api';
import { phoneOffer, phoneRequest } from './builders';

export const post = (owner, body = phoneRequest()) => owner.call(requestsApi.post, { body });

export const offerOn = (request, sender, body = phoneOffer()) =>
  sender.call(offersApi.send, { id: request.id, body });

export const select = (owner, offer) => owner.call(dealsApi.select, { id: offer.id });

export const withdraw = (sender, offer) => sender.call(offersApi.withdraw, { id: offer.id });

export const close = (owner, request) => owner.call(requestsApi.close, { id: request.id });

export const deleteAccount = (person) => person.call(profileApi.deleteAccount);

export async function noticesOf(person) {
  return (await person.call(notificationsApi.list)).items;
}

export async function kindsToldTo(person) {
  return (await noticesOf(person)).map(({ kind }) => kind);
}

/** A new consumer's request. */
export async function openRequest(market, terms) {
  const owner = await market.person('consumer');
  return { owner, request: await post(owner, terms) };
}

/** The same, with one offer for each of `offers`, each from a new sender. */
export async function requestWithOffers(
  market,
  { terms = phoneRequest(), role = 'phone_seller', offers: bodies = [phoneOffer()] } = {},
) {
  const { owner, request } = await openRequest(market, terms);
  const details = role === 'provider' ? { providerCategory: terms.category } : {};
  const senders = [];
  const offers = [];
  for (const body of bodies) {
    senders.push(await market.person(role, details));
    offers.push(await offerOn(request, senders.at(-1), body));
  }
  return { owner, request, senders, offers, sender: senders[0], offer: offers[0] };
}

/** The same, with the first offer selected. */
export async function activeDeal(market, options) {
  const scene = await requestWithOffers(market, options);
  return { ...scene, deal: await select(scene.owner, scene.offer) };
}
