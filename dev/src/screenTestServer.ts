// The app's screen tests run under Jest's own module system, so their servers are in a process apart.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { startSandbox } from './sandbox';
import { openThrowawayPostgres } from './throwawayStore';

const cleanUps: (() => Promise<void>)[] = [];

const server = express()
  .post('/markets', async (_request, response) => {
    const store = await openThrowawayPostgres();
    const sandbox = await startSandbox({ database: store.database });
    cleanUps.push(sandbox.stop, store.close);
    response.set('Connection', 'close').json({ url: sandbox.url });
  })
  .listen(0, '127.0.0.1');
await once(server, 'listening');
process.send?.(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

await once(process, 'disconnect');
server.close();
for (const cleanUp of cleanUps) await cleanUp();
