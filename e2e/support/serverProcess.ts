import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { Client } from 'pg';

import { waitUntilServing } from '../../scripts/devServer';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/crewpin_dev';
const LOG_TAIL_LENGTH = 20_000;

export interface ServerProcess {
  getLog: () => string;
  stop: () => Promise<void>;
  url: string;
}

/** The address of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts crewpin-dev on a free loopback port, with a new database that `stop` drops. */
export async function startServerProcess(
  flags: string[],
): Promise<ServerProcess> {
  const databaseName = `crewpin_e2e_${randomBytes(6).toString('hex')}`;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(String(process.env.E2E_SERVER_EXECUTABLE), flags, {
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      NO_COLOR: '1',
      PORT: String(port),
    },
  });
  const exit = once(child, 'close');

  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => {
      log = (log + chunk.toString()).slice(-LOG_TAIL_LENGTH);
    });
  }

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await dropDatabase(databaseName);
  }

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  if (!(await waitUntilServing(`${url}/health`, isRunning))) {
    await Promise.allSettled([stop()]);
    throw new Error(`crewpin-dev exited before it was ready:\n${log}`);
  }
  return { getLog: () => log, stop, url };
}
