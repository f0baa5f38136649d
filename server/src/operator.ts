import { readDatabaseUrl } from './config';
import { createPool } from './database/pool';
import { postgresDatabase } from './database/postgres';
import { systemClock } from './dependencies';
import { shareEvents } from './events/sharing';
import { createSocketServer } from './events/socketServer';
import { createLog } from './log';
import { runCommand } from './operator/commands';
import { checkDatabase } from './startUp';

const databaseUrl = readDatabaseUrl();
const log = createLog('error');
const pool = createPool(databaseUrl, log);
await checkDatabase(pool);
// No socket connects here. This one only passes events on to the running servers.
const io = createSocketServer();
const sharing = await shareEvents(io, databaseUrl, log);

const core = { database: postgresDatabase(pool), clock: systemClock, events: sharing.events };
const { succeeded, output } = await runCommand(core, process.argv.slice(2));
if (succeeded) console.log(output);
else console.error(output);
process.exitCode = succeeded ? 0 : 1;

await pool.end();
await sharing.stop();
