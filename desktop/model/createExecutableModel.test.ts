import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createExecutableModel } from './createExecutableModel';

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'moonmark-model-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeExecutable(fileName: string, script: string): string {
  const executablePath = path.join(temporaryDirectory, fileName);
  writeFileSync(executablePath, `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  return executablePath;
}

describe('createExecutableModel', () => {
  it('reads the availability from stdout', async () => {
    const executablePath = writeExecutable('status', `[ "$1" = availability ] && echo '{"availability":"turnedOff"}'`);

    expect(await createExecutableModel(executablePath).getAvailability()).toBe('turnedOff');
  });

  it('rejects an unknown availability', async () => {
    const executablePath = writeExecutable('unknown', `echo '{"availability":"maybe"}'`);

    await expect(createExecutableModel(executablePath).getAvailability()).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('writes the request to stdin and resolves to stdout', async () => {
    const model = createExecutableModel(writeExecutable('echo', '[ "$1" = generate ] && cat'));

    expect(await model.generateResponse('{"prompt":"東京 $(id) 🍜"}')).toBe('{"prompt":"東京 $(id) 🍜"}');
  });

  it('rejects with stderr when the executable crashes', async () => {
    const model = createExecutableModel(
      writeExecutable('crash', 'cat >/dev/null; echo "Fatal error" >&2; kill -KILL $$'),
    );

    await expect(model.generateResponse('{}')).rejects.toThrow('Fatal error');
  });

  it('rejects when the executable exits without reading stdin', async () => {
    const model = createExecutableModel(writeExecutable('exit', 'exit 1'));

    await expect(model.generateResponse('a'.repeat(500_000))).rejects.toMatchObject({
      message: expect.stringMatching(/EPIPE|failed/),
    });
  });

  it('rejects when the executable hangs', async () => {
    const model = createExecutableModel(writeExecutable('hang', 'exec sleep 600'), 100);

    await expect(model.generateResponse('{}')).rejects.toThrow('exceeded timeoutMs (100)');
  });

  it('rejects when the executable is missing', async () => {
    await expect(createExecutableModel(path.join(temporaryDirectory, 'absent')).getAvailability()).rejects.toThrow(
      'ENOENT',
    );
  });
});
