// Steps that bring a brokerage case to the state that a test starts from.
import { brokerageApi } from '../src/brokerage/api';
import { stepAfter } from '../src/brokerage/stages';
import { agentOffer, directOffer, monthly, sellRequest } from './builders';
import { activeDeal } from './steps';

export const sale = (aptFields = {}) => ({
  terms: sellRequest(aptFields),
  role: 'consumer',
  offers: [directOffer()],
});

export const jeonse = (aptFields = {}) => ({
  terms: sellRequest({ method: 'jeonse', price: 950_000_000, ...aptFields }),
  role: 'consumer',
  offers: [directOffer({ priceKrw: 950_000_000 })],
});

export const monthlyRent = (aptFields = {}) => ({
  terms: sellRequest({ ...monthly(100_000_000, 3_200_000), ...aptFields }),
  role: 'consumer',
  offers: [directOffer({ priceKrw: 100_000_000, monthlyRentKrw: 3_200_000 })],
});

export const saleByAgent = (terms = {}) => ({
  terms: sellRequest(),
  role: 'agent',
  offers: [agentOffer(terms)],
});

export const handOver = (client, deal) => client.call(brokerageApi.handOver, { id: deal.id });

export const readCase = (viewer, id) => viewer.call(brokerageApi.read, { id });

export const move = (mover, id, from, to, facts = {}) =>
  mover.call(brokerageApi.move, { id, body: { from, to, ...facts } });

/** A case that the request's owner has just handed over, and a staff member who has not touched it. */
export async function waitingCase(market, kind = sale()) {
  const staff = await market.person('staff');
  const { owner: client, sender: other, deal, offer } = await activeDeal(market, kind);
  const { id } = await handOver(client, deal);
  return { id, deal, offer, client, other, staff };
}

/** The same, claimed by its `staff` and taken to `stage` today. */
export async function caseAt(market, stage, kind = sale()) {
  const scene = await waitingCase(market, kind);
  await takeTo(scene.staff, scene.id, stage);
  return scene;
}

export async function takeTo(staff, id, stage) {
  await staff.call(brokerageApi.claim, { id });
  if (stage === 'cancelled') return move(staff, id, 'visit', stage, { reason: 'Withdrawn' });
  for (let at = 'visit'; at !== stage; at = stepAfter(at)) await move(staff, id, at, stepAfter(at));
}
