import { parseInput } from '@naranhi/domain/api/validation';
import { settings } from '@naranhi/domain/settings/settings';
import { z } from 'zod';

import type { Command } from '../operator/command';
import { changeSetting } from './settings.actions';

const settingName = settings.keyof();

// Number() alone would read an empty argument as 0.
const typedNumber = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

export const settingsCommands: Command[] = [
  {
    name: 'settings',
    parameters: [],
    async run({ database }) {
      const current = await database.settings.read();
      return settingName.options.map((name) => `${name} = ${current[name]}`).join('\n');
    },
  },
  {
    name: 'set-setting',
    parameters: [settingName.options.join(', '), 'value'],
    async run(core, [typedName, typedValue]) {
      const { name } = parseInput(z.object({ name: settingName }), { name: typedName });
      const valueInput = z.object({ value: typedNumber.pipe(settings.shape[name]) });
      const { value } = parseInput(valueInput, { value: typedValue });
      await changeSetting(core, name, value);
      return `${name} is now ${value}.`;
    },
  },
  {
    name: 'settings-history',
    parameters: [],
    async run({ database }) {
      const changes = await database.settings.listChanges();
      const lines = changes.map(({ changedAt, name, value }) => `${changedAt} ${name} = ${value}`);
      return lines.join('\n') || 'No setting has been changed.';
    },
  },
];
