import { accountsApi } from '@naranhi/domain/accounts/api';
import { membershipApi } from '@naranhi/domain/membership/api';
import { offersApi } from '@naranhi/domain/offers/api';
import { requestsApi } from '@naranhi/domain/requests/api';
import { pendingPlusRequest } from '@naranhi/domain/test/membership/steps';
import { requestWithOffers } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';

test.each(['staff', 'moderator'])('grant-role gives an account the role %s', async (role) => {
  const person = await market.person('consumer');

  await operator('grant-role', person.email, role);

  expect(await person.call(accountsApi.me)).toMatchObject({ role });
});

test('an account is found by its number as people write it', async () => {
  await market.person('consumer', { displayName: '이도윤', phone: '+821012345678' });

  const result = await operator('grant-role', '010-1234-5678', 'staff');

  expect(result).toEqual({ succeeded: true, output: '이도윤 now has the role staff.' });
});

test('an address that no account has is refused', async () => {
  expect(await operator('grant-role', 'nobody@example.com', 'staff')).toEqual({
    succeeded: false,
    output: 'No account has nobody@example.com. Its owner must sign up first.',
  });
});

test('grant-role refuses a role that is chosen at sign-up', async () => {
  const person = await market.person('consumer');

  const result = await operator('grant-role', person.email, 'agent');

  expect(result).toEqual({ succeeded: false, output: expect.stringMatching(/^role: /) });
});

test("a new staff member's open requests close", async () => {
  const { owner, sender, offer } = await requestWithOffers(market);

  await operator('grant-role', owner.email, 'staff');

  expect(await sender.call(offersApi.read, { id: offer.id })).toMatchObject({ status: 'declined' });
});

test("a new staff member's offers are withdrawn", async () => {
  const { owner, sender, request } = await requestWithOffers(market);

  await operator('grant-role', sender.email, 'staff');

  expect(await owner.call(requestsApi.read, { id: request.id })).toMatchObject({ offerCount: 0 });
});

test('a new staff member does not find their own request for Plus in the queue', async () => {
  const { member } = await pendingPlusRequest(market);

  await operator('grant-role', member.email, 'staff');

  expect((await member.call(membershipApi.queue)).items).toEqual([]);
});

test('a command with an argument missing prints its usage', async () => {
  expect(await operator('grant-role', 'nobody@example.com')).toEqual({
    succeeded: false,
    output: 'Usage:\n  npm run operator -- grant-role <phone or e-mail> <staff or moderator>',
  });
});

test('an unknown command lists them all', async () => {
  const result = await operator('help');

  expect(result).toEqual({
    succeeded: false,
    output: expect.stringMatching(/grant-role.*grant-plus.*end-plus.*set-setting/s),
  });
});
