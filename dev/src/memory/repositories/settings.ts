import { DEFAULT_SETTINGS } from '@naranhi/domain/settings/settings';
import type { SettingsRepository } from '@naranhi/server/settings/settings.repository';

import type { Tables } from '../tables';

export function settingsRepository({ settingChanges }: Tables): SettingsRepository {
  return {
    async read() {
      const settings = { ...DEFAULT_SETTINGS };
      for (const { name, value } of settingChanges.all()) settings[name] = value;
      return settings;
    },

    record: async (change) => settingChanges.add(change),

    listChanges: async () => settingChanges.all(),
  };
}
