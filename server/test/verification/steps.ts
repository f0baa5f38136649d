import { applyWithLicence } from '@naranhi/dev/uploading';
import { offerOn, post } from '@naranhi/domain/test/steps';
import { verificationApi } from '@naranhi/domain/verification/api';

import { market } from '../support/market';

export const business = { businessName: '강변모바일', registrationNumber: '214-86-01234' };
export const reason = 'The number cannot be read.';

export const newSeller = () => market.person('phone_seller', { verification: 'pending' });

export async function pendingApplication() {
  const seller = await newSeller();
  const { id } = await applyWithLicence(seller, business);
  return { seller, id, moderator: await market.person('moderator') };
}

export const approve = ({ moderator, id }) => moderator.call(verificationApi.approve, { id });
export const reject = ({ moderator, id }) =>
  moderator.call(verificationApi.reject, { id, body: { reason } });

export const queueOf = async (moderator) => (await moderator.call(verificationApi.queue)).items;
export const offerFrom = async (seller) =>
  offerOn(await post(await market.person('consumer')), seller);
