import { createServer, type Server } from 'node:net';

/**
 * Holds a loopback port as a lock that the system releases even after a crash.
 * Resolves to null when another process holds it.
 */
export function acquireInstanceLock(port: number): Promise<Server | null> {
  return new Promise((resolve, reject) => {
    const server = createServer((socket) => socket.destroy());
    server.on('error', (error: NodeJS.ErrnoException) => (error.code === 'EADDRINUSE' ? resolve(null) : reject(error)));
    server.listen(port, '127.0.0.1', () => resolve(server.unref()));
  });
}
