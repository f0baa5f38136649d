import { ROLES } from '@naranhi/domain/accounts/roles';
import type { Settings } from '@naranhi/domain/settings/settings';

import type { Core } from '../dependencies';
import { transact } from '../work';

export function readSettings({ database }: Core): Promise<Settings> {
  return database.settings.read();
}

/** No server keeps a copy of the settings, so a change holds from the next call on. */
export function changeSetting(core: Core, name: keyof Settings, value: number): Promise<void> {
  return transact(core, async (work) => {
    await work.settings.record({ name, value, changedAt: work.now });
    for (const role of ROLES) work.refresh({ role });
  });
}
