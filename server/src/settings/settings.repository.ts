import type { Instant } from '@naranhi/domain/common/time';
import { DEFAULT_SETTINGS, type Settings } from '@naranhi/domain/settings/settings';
import sql from 'sql-template-tag';

import type { Connection } from '../database/connection';

export interface SettingChange {
  name: keyof Settings;
  value: number;
  changedAt: Instant;
}

export interface SettingsRepository {
  read(): Promise<Settings>;
  record(change: SettingChange): Promise<void>;
  /** Oldest first. */
  listChanges(): Promise<SettingChange[]>;
}

export function settingsRepository(db: Connection): SettingsRepository {
  return {
    async read() {
      const latest = await db.all<Pick<SettingChange, 'name' | 'value'>>(sql`
        SELECT DISTINCT ON (name) name, value FROM setting_changes ORDER BY name, id DESC`);
      return {
        ...DEFAULT_SETTINGS,
        ...Object.fromEntries(latest.map((it) => [it.name, it.value])),
      };
    },

    async record({ name, value, changedAt }) {
      await db.run(sql`
        INSERT INTO setting_changes (name, value, changed_at)
        VALUES (${name}, ${value}, ${changedAt})`);
    },

    listChanges: () =>
      db.all(sql`SELECT name, value, changed_at AS "changedAt" FROM setting_changes ORDER BY id`),
  };
}
