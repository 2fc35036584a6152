import type { AddressInfo } from 'node:net';

import { acquireInstanceLock } from './acquireInstanceLock';

it('resolves to null while the lock is held', async () => {
  const lock = await acquireInstanceLock(0);
  const { port } = lock?.address() as AddressInfo;

  const secondLock = await acquireInstanceLock(port);
  lock?.close();

  expect(secondLock).toBeNull();
});
