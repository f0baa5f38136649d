import { caseAt, readCase } from '@naranhi/domain/test/brokerageSteps';
import { expect, test } from 'vitest';

import { market } from '../support/market';
import { operator } from '../support/operator';

test('the cases of a staff member who becomes a moderator go back to the queue', async () => {
  const { id, client, staff } = await caseAt(market, 'contract');

  await operator('grant-role', staff.email, 'moderator');

  expect(await readCase(client, id)).toMatchObject({ staffId: null });
});

test('a staff member who is granted that role again keeps their cases', async () => {
  const { id, client, staff } = await caseAt(market, 'contract');

  await operator('grant-role', staff.email, 'staff');

  expect(await readCase(client, id)).toMatchObject({ staffId: staff.id });
});

test('a client who becomes a moderator keeps their case and its assignee', async () => {
  const { id, client, staff } = await caseAt(market, 'contract');

  await operator('grant-role', client.email, 'moderator');

  expect(await readCase(client, id)).toMatchObject({ seat: 'client', staffId: staff.id });
});
