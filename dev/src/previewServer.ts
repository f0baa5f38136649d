import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';

import express from 'express';
import Metro from 'metro';

const { resolve } = createRequire(import.meta.url);

/** What a phone has built in or bundled, by the address that the page asks for it at. */
const STATIC_FOLDERS = {
  '/': dirname(resolve('../preview/page/index.html')),
  '/map': join(import.meta.dirname, '../../app/generated/seoul/assets/map'),
  '/maplibre': dirname(resolve('maplibre-gl/dist/maplibre-gl.mjs')),
  '/fonts/roboto': dirname(resolve('@fontsource/roboto')),
  '/fonts/noto-sans-kr': dirname(resolve('@fontsource/noto-sans-kr')),
  '/fonts/icons': dirname(
    resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ),
};

interface PreviewOptions {
  port?: number;
  /** Follows edits and keeps React's warnings. Otherwise the bundle is built once, as for release. */
  isLive?: boolean;
  /** What the side panel shows. */
  panel?: { apiUrl: string; accounts: object[] };
}

/** Serves the app for a browser. It is ready once the first bundle has been built. */
export async function startPreview({
  port = 0,
  isLive = false,
  panel,
}: PreviewOptions = {}): Promise<{ url: string; stop(): Promise<void> }> {
  const config = await Metro.loadConfig({ config: resolve('../preview/metro.config.cjs') });
  const bundlePath = `/dev/preview/index.bundle?platform=web&minify=false&dev=${isLive}`;
  // The page asks for the bundle, and for its hot updates, by one short name.
  const rewriteRequestUrl = (url: string): string => url.replace(/\/app\.js(\?.*)?$/, bundlePath);
  const metro = await Metro.createConnectMiddleware(
    { ...config, server: { ...config.server, rewriteRequestUrl }, reporter: { update() {} } },
    { watch: isLive },
  );

  const app = express();
  for (const [path, folder] of Object.entries(STATIC_FOLDERS))
    app.use(path, express.static(folder));
  app.get('/preview.json', (_request, response) => response.json(panel));
  app.use(metro.middleware);

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  if (isLive) {
    server.on('upgrade', acceptCommandSocket);
    metro.attachHmrServer(server);
  }
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const bundle = await fetch(`${url}/app.js`);
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The app did not bundle: ${text.slice(0, 2000)}`);

  return {
    url,
    async stop() {
      server.close().closeAllConnections();
      await metro.end();
    },
  };
}

/**
 * A live bundle listens for commands from Expo's own server, and Metro refuses that socket. There
 * are no commands here, so it gets one of Metro's, which stays silent until it is spoken to.
 */
function acceptCommandSocket(request: IncomingMessage): void {
  if (request.url === '/message') request.url = '/hot';
}
