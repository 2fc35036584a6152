import { execFile } from 'node:child_process';

const MAX_OUTPUT_BYTES = 1024 * 1024;

interface ProcessOptions {
  input?: string;
  timeoutMs: number;
}

/** Resolves to stdout. Rejects on a non-zero exit, and kills the process after `timeoutMs` or MAX_OUTPUT_BYTES. */
export function runProcess(
  executablePath: string,
  commandArguments: string[],
  { input, timeoutMs }: ProcessOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = execFile(executablePath, commandArguments, { maxBuffer: MAX_OUTPUT_BYTES }, (error, stdout) => {
      clearTimeout(timer);
      if (error) reject(new Error(`${executablePath} failed: ${error.message}`, { cause: error }));
      else resolve(stdout);
    });
    // The timeout option of execFile waits for the exit, which a process that is blocked in the kernel can delay.
    const timer = setTimeout(() => {
      child.kill('SIGKILL');
      reject(new Error(`${executablePath} exceeded timeoutMs (${timeoutMs})`));
    }, timeoutMs);
    child.stdin?.on('error', reject).end(input);
  });
}
