import { fileURLToPath } from 'node:url';

import { readDatabaseUrl } from './config';
import { migrate } from './database/migrations';

const folder = fileURLToPath(new URL('../migrations', import.meta.url));
const names = await migrate(readDatabaseUrl(), folder);
console.log(names.length > 0 ? `Ran ${names.join(', ')}.` : 'The database is up to date.');
