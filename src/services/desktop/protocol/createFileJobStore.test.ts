import { randomBytes } from 'node:crypto';
import path from 'node:path/posix';

import type { DesktopJob } from '../DesktopJobStore';
import { createFileJobStore } from './createFileJobStore';
import { encryptRecord } from './envelope';

const CREDENTIALS = { deviceId: 'device-1', desktopId: 'desktop-1', secret: 'ab'.repeat(32), directoryUri: null };
const REGISTRATION = { deviceName: 'iPhone', scannedAt: '2027-01-09T10:00:00Z' };
const REGISTRATION_PATH = 'devices/device-1.json';
const JOB_PATH = 'jobs/device-1/job-1.json';
const JOB: DesktopJob = {
  jobId: 'job-1',
  deviceId: 'device-1',
  articleId: 'article-1',
  url: 'https://example.com/tea',
  title: 'Tea',
  text: 'Tea needs soft water.',
  language: 'en',
  categoryNames: [],
  existingTagNames: [],
  createdAt: '2027-01-09T10:01:00Z',
  status: 'queued',
};

function createTestContext() {
  /** Null content is a file that is listed but not downloaded. */
  const files = new Map<string, string | null>();
  const directory = {
    listFileNames: jest.fn(async (directoryPath: string) =>
      [...files.keys()].filter((key) => path.dirname(key) === directoryPath).map((key) => path.basename(key)),
    ),
    readFile: jest.fn(async (filePath: string) => files.get(filePath) ?? null),
    writeFile: jest.fn(async (filePath: string, content: string) => void files.set(filePath, content)),
    deleteFile: async (filePath: string) => void files.delete(filePath),
  };

  function writeAsDesktop(filePath: string, record: object): void {
    const { secret } = CREDENTIALS;
    files.set(
      filePath,
      encryptRecord(record, { secret, filePath, writer: 'desktop', generateRandomBytes: randomBytes }),
    );
  }

  function answerRegistration(status: string, finishedJobIds: string[] = []): void {
    writeAsDesktop(REGISTRATION_PATH, { ...REGISTRATION, desktopId: 'desktop-1', status, finishedJobIds });
  }

  function finishJobs(jobIds: string[]): void {
    for (const jobId of jobIds) writeAsDesktop(`jobs/device-1/${jobId}.json`, { ...JOB, jobId, status: 'done' });
    answerRegistration('acknowledged', jobIds);
  }

  const truncateFile = (filePath: string) => files.set(filePath, String(files.get(filePath)).slice(0, 90));
  const store = createFileJobStore({ directory, credentials: CREDENTIALS, generateRandomBytes: randomBytes });
  return { store, files, directory, answerRegistration, finishJobs, truncateFile };
}

function createJobIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `job-${index}`);
}

describe('putJob', () => {
  it.each(['complete', 'undownloaded'])('does not overwrite a result that is %s', async (syncState) => {
    const { store, files, directory, finishJobs } = createTestContext();
    finishJobs(['job-1']);
    if (syncState === 'undownloaded') files.set(JOB_PATH, null);

    await store.putJob(JOB);

    expect(directory.writeFile).not.toHaveBeenCalled();
  });

  it('replaces its own interrupted write', async () => {
    const { store, directory, truncateFile } = createTestContext();
    await store.putJob(JOB);
    truncateFile(JOB_PATH);

    await store.putJob(JOB);

    expect(directory.writeFile).toHaveBeenCalledTimes(2);
  });

  it('rejects when the cloud refuses', async () => {
    const { store, directory } = createTestContext();
    directory.listFileNames.mockRejectedValue(new Error('No account'));

    await expect(store.putJob(JOB)).rejects.toThrow('No account');
  });
});

describe('listResults', () => {
  it('reads two files when one of 1,000 jobs is finished', async () => {
    const { store, files, directory, finishJobs } = createTestContext();
    for (const jobId of createJobIds(1000)) files.set(`jobs/device-1/${jobId}.json`, null);
    finishJobs(['job-700']);

    expect(await store.listResults('device-1')).toMatchObject([{ jobId: 'job-700', status: 'done' }]);
    expect(directory.readFile).toHaveBeenCalledTimes(2);
  });

  it('returns a backlog in batches of 50', async () => {
    const { store, finishJobs } = createTestContext();
    finishJobs(createJobIds(60));

    for (const { jobId } of await store.listResults('device-1')) await store.deleteJob(jobId);

    expect(await store.listResults('device-1')).toHaveLength(10);
  });

  it('skips a partial result', async () => {
    const { store, finishJobs, truncateFile } = createTestContext();
    finishJobs(['job-1', 'job-2']);
    truncateFile(JOB_PATH);

    expect(await store.listResults('device-1')).toMatchObject([{ jobId: 'job-2' }]);
  });

  it('skips a job whose result syncs later than the registration', async () => {
    const { store, answerRegistration } = createTestContext();
    await store.putJob(JOB);
    answerRegistration('acknowledged', ['job-1']);

    expect(await store.listResults('device-1')).toEqual([]);
  });
});

describe('registration', () => {
  it('is missing before putRegistration', async () => {
    expect(await createTestContext().store.getRegistrationStatus()).toBe('missing');
  });

  it('is missing after an interrupted write', async () => {
    const { store, truncateFile } = createTestContext();
    await store.putRegistration(REGISTRATION);
    truncateFile(REGISTRATION_PATH);

    expect(await store.getRegistrationStatus()).toBe('missing');
  });

  it('is unanswered while its file is not downloaded', async () => {
    const { store, files } = createTestContext();
    files.set(REGISTRATION_PATH, null);

    expect(await store.getRegistrationStatus()).toBe('unanswered');
  });

  it.each([
    ['acknowledged', 'acknowledged'],
    ['removed', 'unanswered'],
  ])('keeps the answer %s after a repeated putRegistration', async (answer, expectedStatus) => {
    const { store, directory, answerRegistration } = createTestContext();
    answerRegistration(answer);

    await store.putRegistration(REGISTRATION);

    expect(directory.writeFile).not.toHaveBeenCalled();
    expect(await store.getRegistrationStatus()).toBe(expectedStatus);
  });
});

describe('deleteDeviceData', () => {
  it('deletes the files of this device only', async () => {
    const { store, files, finishJobs } = createTestContext();
    finishJobs(['job-1', 'job-2']);
    files.set('devices/device-2.json', null).set('jobs/device-2/job-3.json', null);

    await store.deleteDeviceData();

    expect([...files.keys()]).toEqual(['devices/device-2.json', 'jobs/device-2/job-3.json']);
  });
});
