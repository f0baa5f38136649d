// Steps that every suite's membership tests share.
import { after, DAY } from '../../src/common/time';
import { membershipApi } from '../../src/membership/api';
import { phoneRequest } from '../builders';
import { post } from '../steps';

export const membershipOf = (person) => person.call(membershipApi.mine);

export const historyOf = async (person) => (await person.call(membershipApi.history)).items;

export const askForPlus = (person, months = 1) =>
  person.call(membershipApi.request, { body: { months } });

export const grant = (staff, { id }, months = 1) =>
  staff.call(membershipApi.grant, { id, body: { months } });

export const decline = (staff, { id }, reason = 'Try Free first.') =>
  staff.call(membershipApi.decline, { id, body: { reason } });

/** Details for `market.person`: on Plus, with so many days left. */
export const plusFor = (days) => ({ plusUntil: after(new Date().toISOString(), days * DAY) });

/** A consumer with open requests for "Phone 1", "Phone 2" and so on, oldest first. */
export async function consumerWithOpen(market, count, details) {
  const owner = await market.person('consumer', details);
  const requests = [];
  for (let number = 1; number <= count; number++) {
    requests.push(await post(owner, phoneRequest({ model: `Phone ${number}` })));
  }
  return { owner, requests };
}

/** A consumer's request for Plus, and a staff member who could decide it. */
export async function pendingPlusRequest(market, details) {
  const member = await market.person('consumer', details);
  return { member, request: await askForPlus(member), staff: await market.person('staff') };
}
