import { CONSOLE_ROLES } from '@naranhi/domain/accounts/roles';
import { parseInput } from '@naranhi/domain/api/validation';
import { z } from 'zod';

import { type Command, userNamed } from '../operator/command';
import { grantRole } from './roles.actions';

const grant = z.object({ role: z.enum(CONSOLE_ROLES) });

export const accountCommands: Command[] = [
  {
    name: 'grant-role',
    parameters: ['phone or e-mail', 'staff or moderator'],
    async run(core, [contact, typedRole]) {
      const { role } = parseInput(grant, { role: typedRole });
      const user = await userNamed(core, contact);
      await grantRole(core, user.id, role);
      return `${user.displayName} now has the role ${role}.`;
    },
  },
];
