import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** One phone's own way to the server, which a journey can cut while other phones carry on. */
export async function networkTo(serverUrl) {
  const links = new Set();
  let isCut = false;

  const relay = createServer((phone) => {
    if (isCut) return phone.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const drop = () => {
      phone.destroy();
      server.destroy();
      links.delete(drop);
    };
    links.add(drop);
    phone.on('error', drop).on('close', drop).pipe(server);
    server.on('error', drop).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut() {
      isCut = true;
      for (const drop of links) drop();
    },
    restore() {
      isCut = false;
    },
    close() {
      this.cut();
      relay.close();
    },
  };
}
