import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Waits until a server that was just told to listen does, and gives its port. */
export async function listeningPort(server: Server): Promise<number> {
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}
