import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

const POLL_INTERVAL_MS = 100;

/** Builds the server's dev entry point and returns the path of its executable. */
export function buildDevServer(): string {
  const cwd = path.join(PROJECT_ROOT, 'server');
  execFileSync('cargo', ['build', '--workspace'], { cwd, stdio: 'inherit' });
  const metadata = JSON.parse(
    execFileSync('cargo', ['metadata', '--no-deps', '--format-version=1'], {
      cwd,
      encoding: 'utf8',
    }),
  ) as { target_directory: string };
  return path.join(metadata.target_directory, 'debug', 'crewpin-dev');
}

/** Resolves to true once `url` answers with success, or to false once `isRunning` returns false. */
export async function waitUntilServing(
  url: string,
  isRunning: () => boolean,
): Promise<boolean> {
  while (isRunning()) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
