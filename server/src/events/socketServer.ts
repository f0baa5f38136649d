import { Server } from 'socket.io';

export function createSocketServer(): Server {
  return new Server({ serveClient: false, maxHttpBufferSize: 64 * 1024 });
}
