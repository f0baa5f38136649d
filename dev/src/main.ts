import { fileURLToPath } from 'node:url';

import { createPool } from '@naranhi/server/database/pool';
import { postgresDatabase } from '@naranhi/server/database/postgres';
import { diskFileStore } from '@naranhi/server/gateways/fileStore';
import { pino } from 'pino';

import { develop } from './develop';
import { DATABASE_URL, prepareDatabase } from './localDatabase';
import { exitOnSetUpProblem } from './setUpProblems';

const UPLOADS = fileURLToPath(new URL('../.cache/uploads', import.meta.url));

try {
  const url = await prepareDatabase(new URL(DATABASE_URL).pathname.slice(1) || 'naranhi');
  await develop(postgresDatabase(createPool(url, pino())), await diskFileStore(UPLOADS));
} catch (error) {
  exitOnSetUpProblem(error);
}
