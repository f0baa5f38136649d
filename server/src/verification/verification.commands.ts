import { parseInput } from '@naranhi/domain/api/validation';
import { reasonInput } from '@naranhi/domain/common/text';

import { type Command, userNamed } from '../operator/command';
import { transact } from '../work';
import { revokeVerification } from './deciding.actions';

export const verificationCommands: Command[] = [
  {
    name: 'revoke-verification',
    parameters: ['phone or e-mail', 'reason, in quotes'],
    async run(core, [contact, typedReason]) {
      const { reason } = parseInput(reasonInput, { reason: typedReason });
      const user = await userNamed(core, contact);
      await transact(core, (work) => revokeVerification(work, user.id, reason));
      return `${user.displayName} is no longer verified, and can apply again.`;
    },
  },
];
