import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { reservePort } from '../../backend/test/support/ports.js';

/** A network link to a service on loopback, which can be cut. `url` reaches the service through it. */
export async function linkTo(serviceUrl) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port) || 5432 };
  const sockets = new Set();
  const server = createServer((near) => {
    const far = connect(service);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.setNoDelay().pipe(to);
      from.on('error', () => {});
      from.on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
    }
  });
  const port = await reservePort();
  const listen = () => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen();
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    async cut() {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.resetAndDestroy();
      await closed;
    },
    mend: listen,
  };
}
