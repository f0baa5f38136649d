import { parseInput } from '@naranhi/domain/api/validation';
import { seoulDay, seoulTime } from '@naranhi/domain/common/time';
import { termInput } from '@naranhi/domain/membership/api';
import { PLUS_TERMS } from '@naranhi/domain/membership/plus';

import { type Command, CommandError, userNamed } from '../operator/command';
import { grantPlus } from './deciding.actions';
import { revokePlus } from './ending.actions';

export const membershipCommands: Command[] = [
  {
    name: 'grant-plus',
    parameters: ['phone or e-mail', `months: ${PLUS_TERMS.join(', ')}`],
    async run(core, [contact, typedMonths]) {
      const { months } = parseInput(termInput, { months: Number(typedMonths) });
      const user = await userNamed(core, contact);
      if (user.role !== 'consumer') {
        throw new CommandError(`Plus is for consumers, and ${user.displayName} is not one.`);
      }
      const end = await grantPlus(core, user.id, months);
      return `${user.displayName} is on Plus until ${seoulDay(end)} ${seoulTime(end)} in Seoul.`;
    },
  },
  {
    name: 'end-plus',
    parameters: ['phone or e-mail'],
    async run(core, [contact]) {
      const user = await userNamed(core, contact);
      await revokePlus(core, user.id);
      return `${user.displayName} is on Free. Their open requests stay open.`;
    },
  },
];
