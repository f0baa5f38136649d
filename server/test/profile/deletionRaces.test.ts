import { clientOf } from '@naranhi/dev/client';
import { authApi } from '@naranhi/domain/accounts/api';
import { dealsApi } from '@naranhi/domain/deals/api';
import { handOver, readCase, sale } from '@naranhi/domain/test/brokerageSteps';
import { activeDeal, deleteAccount } from '@naranhi/domain/test/steps';
import { expect, test } from 'vitest';

import { codeFor } from '../support/codes';
import { market } from '../support/market';
import { SEVERAL_TIMES } from '../support/races';
import { refusalOf } from '../support/refusals';

test('a sign-in at the moment of deletion does not reach the account', SEVERAL_TIMES, async () => {
  const { owner, deal } = await activeDeal(market);
  const body = { phone: owner.phone, code: await codeFor({ phone: owner.phone }) };

  const [, { accessToken }] = await Promise.all([
    deleteAccount(owner),
    market.visitor.call(authApi.verify, { body }),
  ]);

  const latecomer = clientOf(market.url, () => accessToken);
  const refusal = await refusalOf(latecomer.call(dealsApi.read, { id: deal.id }));
  expect(refusal.code).toBeOneOf(['signed_out', 'sign_up_unfinished']);
});

test('a case opened as its other party leaves does not keep them', SEVERAL_TIMES, async () => {
  const staff = await market.person('staff');
  const { owner, sender, deal } = await activeDeal(market, sale());

  const [, { id }] = await Promise.all([deleteAccount(sender), handOver(owner, deal)]);

  expect((await readCase(staff, id)).threads).toMatchObject([{ side: 'owner' }]);
});
