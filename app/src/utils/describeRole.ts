import type { Account } from '@naranhi/domain/accounts/account';

import type { Words } from '../i18n/words';

/** A provider is named by what they provide. */
export function describeRole(
  { t }: Words,
  { role, providerCategory }: Pick<Account, 'role' | 'providerCategory'>,
): string {
  return providerCategory ? t(`signUp.providers.${providerCategory}`) : t(`market.roles.${role}`);
}
