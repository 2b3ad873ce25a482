import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Systems give out ports from 32768 up, to outgoing connections and to servers that ask for port 0.
const UNASSIGNED = [20000, 32768];

/**
 * A loopback port that nothing else in the test run takes while this process lives, even when no
 * server is on it. For programs that cannot take port 0, or that must come back on the same port.
 * The claim is a UDP socket of the same number: it shuts out other claims, and leaves TCP free.
 */
export async function reservePort() {
  for (;;) {
    const port = randomInt(...UNASSIGNED);
    const claim = createSocket('udp4').unref();
    try {
      await once(claim.bind(port, '127.0.0.1'), 'listening');
      const probe = createServer();
      await once(probe.listen(port, '127.0.0.1'), 'listening');
      await once(probe.close(), 'close');
      return port;
    } catch (error) {
      claim.close();
      if (error.code !== 'EADDRINUSE') throw error;
    }
  }
}
