import { createServer } from 'node:net';

/** Binds a loopback port and releases it. Port 0 chooses a free one; a busy port rejects. */
export function probePort(port = 0) {
  return new Promise((resolve, reject) => {
    const server = createServer().once('error', reject);
    server.listen(port, '127.0.0.1', () => {
      const boundPort = server.address().port;
      server.close(() => resolve(boundPort));
    });
  });
}
