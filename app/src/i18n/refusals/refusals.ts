import { type RefusalCode, REFUSALS } from '@naranhi/domain/api/refusal';

import { accounts } from './accounts';
import { brokerage } from './brokerage';
import { common } from './common';
import { community } from './community';
import { deals } from './deals';
import { membership } from './membership';
import { moderation } from './moderation';
import { offers } from './offers';
import { requests } from './requests';
import { uploads } from './uploads';
import { verification } from './verification';

type RefusalTexts = Record<RefusalCode, string>;

// The English is the server's own. The files beside this one hold the Korean.
const en = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, { message }]) => [code, message]),
) as RefusalTexts;

const ko: RefusalTexts = {
  ...accounts,
  ...brokerage,
  ...common,
  ...community,
  ...deals,
  ...membership,
  ...moderation,
  ...offers,
  ...requests,
  ...uploads,
  ...verification,
};

export const refusals = { en, ko };
