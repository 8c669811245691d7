import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { noop } from 'es-toolkit';

type Direction = 'toServer' | 'toClient';

/** Returns false to drop `chunk` and cut its connection. Its duration delays the chunk. */
export type ChunkFilter = (chunk: Buffer, direction: Direction) => boolean | Promise<boolean>;

export interface TcpProxy {
  /** `targetUrl` with the proxy's host and port. */
  url: string;
  stop: () => void;
}

export async function startTcpProxy(
  targetUrl: string,
  filterChunk: ChunkFilter,
): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  // An HTTP test server always has a port, so only PostgreSQL's can be absent.
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets: Socket[] = [];

  async function forwardChunks(
    source: Socket,
    destination: Socket,
    direction: Direction,
  ): Promise<void> {
    try {
      for await (const chunk of source as AsyncIterable<Buffer>) {
        if (!(await filterChunk(chunk, direction))) {
          return;
        }
        destination.write(chunk);
      }
    } finally {
      destination.end();
    }
  }

  const server = createServer({ noDelay: true }, (client) => {
    // A reset by either side is the fault that the proxy exists to cause.
    const upstream = connect(target).on('error', noop);
    sockets.push(client.on('error', noop), upstream);
    forwardChunks(client, upstream, 'toServer').catch(noop);
    forwardChunks(upstream, client, 'toClient').catch(noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.toString(),
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
