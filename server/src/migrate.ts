import { readDatabaseUrl } from './config';
import { migrate } from './database/migrations';
import { exitWith, MIGRATIONS, reasonOf } from './startUp';

const names = await migrate(readDatabaseUrl(), MIGRATIONS).catch((error: Error) =>
  exitWith(`Cannot migrate the database at DATABASE_URL: ${reasonOf(error)}`),
);
console.log(names.length > 0 ? `Ran ${names.join(', ')}.` : 'The database is up to date.');
