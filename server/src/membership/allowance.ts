import { type Allowance, allowances, tierAt } from '@naranhi/domain/membership/tiers';

import type { User } from '../accounts/users.repository';
import type { Work } from '../work';

export async function allowanceOf({ settings, now }: Work, owner: User): Promise<Allowance> {
  return allowances(await settings.read())[tierAt(owner.plusUntil, now)];
}
