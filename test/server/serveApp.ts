import { createServer, type RequestListener, type Server } from 'node:http';
import { listeningPort } from '@/dev/server/ports';

const servers: Server[] = [];
afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

/** Serves an app on loopback for one test. With `peer`, its connections seem to come from that address. */
export async function serveApp(app: RequestListener, peer?: string) {
  const server = createServer(app).listen(0, '127.0.0.1');
  if (peer)
    server.on('connection', (socket) => Object.defineProperty(socket, 'remoteAddress', { value: peer }));
  servers.push(server);
  return `http://127.0.0.1:${await listeningPort(server)}`;
}
