import { clientOf } from '@naranhi/dev/client';
import { applyWithLicence, uploadImage } from '@naranhi/dev/uploading';
import { authApi } from '@naranhi/domain/accounts/api';
import { brokerageApi } from '@naranhi/domain/brokerage/api';
import { moderationApi } from '@naranhi/domain/moderation/api';
import { handOver } from '@naranhi/domain/test/brokerageSteps';
import {
  agentOffer,
  findRequest,
  inDays,
  monthly,
  movingRequest,
  sellRequest,
} from '@naranhi/domain/test/builders';
import {
  commentOn,
  hiddenPost,
  report,
  suspend,
  targetOf,
  write,
} from '@naranhi/domain/test/community/steps';
import { askForPlus, plusFor } from '@naranhi/domain/test/membership/steps';
import { offerOn, post, select } from '@naranhi/domain/test/steps';

import { startSession } from '../../../src/auth/sessions.actions';

/** One caller of each kind, and one of everything that a call can be about. */
export async function setScene(market) {
  const session = await startSession(market.deps, 'newcomer@example.com');
  const callers = {
    visitor: market.visitor,
    newcomer: clientOf(market.url, () => session.accessToken),
    owner: await market.person('consumer', plusFor(30)),
    neighbour: await market.person('consumer'),
    agent: await market.person('agent'),
    applicant: await market.person('agent', { verification: 'pending' }),
    seller: await market.person('phone_seller'),
    mover: await market.person('provider', { providerCategory: 'moving' }),
    staff: await market.person('staff'),
    colleague: await market.person('staff'),
    moderator: await market.person('moderator'),
  };

  const phone = '+821023456789';
  await market.visitor.call(authApi.sendCode, { body: { phone } });
  return {
    callers,
    session,
    proof: { phone, code: market.codes.lastTo(phone) },
    licence: await uploadImage(callers.applicant, 'licence'),
    application: await applyWithLicence(await market.person('agent', { verification: 'pending' })),
    plusRequest: await askForPlus(callers.neighbour),
    ...(await trade(callers)),
    ...(await community(market, callers)),
  };
}

async function trade({ owner, agent, staff }) {
  async function offerOnAFlat() {
    const terms = agentOffer({ priceKrw: 100_000_000, monthlyRentKrw: 1_500_000 });
    return offerOn(await post(owner, sellRequest(monthly())), agent, terms);
  }
  const brokerageCase = await handOver(owner, await select(owner, await offerOnAFlat()));
  const { id } = brokerageCase;
  const visit = { date: inDays(3), time: '14:00' };
  await staff.call(brokerageApi.claim, { id });
  await staff.call(brokerageApi.scheduleVisit, { id, body: visit });

  return {
    search: await post(owner, findRequest(monthly())),
    phoneWanted: await post(owner),
    removal: await post(owner, movingRequest()),
    offer: await offerOnAFlat(),
    deal: await select(owner, await offerOnAFlat()),
    brokerageCase,
    visit,
  };
}

async function community(market, { owner, agent, moderator }) {
  const photo = await uploadImage(agent, 'post');
  const article = await write(agent, { photoUrls: [photo.url] });
  const reported = targetOf('post', article);
  await report(owner, reported);
  await suspend(moderator, (await hiddenPost(market)).target);

  return {
    photo,
    article,
    reported,
    comment: await commentOn(article, owner),
    hidden: (await hiddenPost(market)).target,
    suspension: (await moderator.call(moderationApi.suspensions)).items[0],
  };
}
