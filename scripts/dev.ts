// Starts the server's dev entry point, Metro and the browser preview, and stops them together.
import { spawn, type ChildProcess } from 'node:child_process';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { DevApi } from '../dev/DevApi';
import { buildDevServer, PROJECT_ROOT, waitUntilServing } from './devServer';

const LOOPBACK = '127.0.0.1';

const {
  LAN_ADDRESS,
  METRO_PORT = '8081',
  PORT = '4000',
  PREVIEW_PORT = '5173',
} = process.env;

const apiUrl = `http://${LOOPBACK}:${PORT}`;
const previewUrl = `http://${LOOPBACK}:${PREVIEW_PORT}`;
const metroUrl = `http://${LAN_ADDRESS ?? LOOPBACK}:${METRO_PORT}`;

const children = new Set<ChildProcess>();
let isStopping = false;

function stopAll(exitCode: number): void {
  if (isStopping) {
    return;
  }
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) {
    child.kill('SIGTERM');
  }
}

function startProcess(command: string, commandArguments: string[]): void {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: {
      CREWPIN_API_URL: `http://${LAN_ADDRESS ?? 'localhost'}:${PORT}`,
      ...process.env,
      PORT,
      PREVIEW_PORT,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  children.add(child);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

/** The dev server listens only on loopback, which an iPhone cannot reach. */
function forwardApiFromLan(address: string): void {
  createServer((socket) => {
    socket.unref();
    pipeline(socket, connect(Number(PORT), LOOPBACK), socket, () =>
      socket.destroy(),
    );
  })
    .listen(Number(PORT), address)
    .unref();
}

async function printSummary(): Promise<void> {
  const logins = await new DevApi(apiUrl).readLogins();
  const lines = [
    '',
    `  Preview  ${previewUrl}`,
    `  API      ${apiUrl}`,
    `  Metro    ${metroUrl}`,
    '',
    '  Test logins (the code appears beside the preview, and in this log)',
    ...logins.map(
      ({ identifier, name, role }) =>
        `  ${role.padEnd(8)} ${identifier}  (${name})`,
    ),
    '',
    '  Press Ctrl-C to stop.',
    '',
  ];
  console.log(lines.join('\n'));
}

async function startAll(): Promise<void> {
  const isRunning = (): boolean => !isStopping;
  const serverExecutable = buildDevServer();
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  startProcess(serverExecutable, []);
  if (!(await waitUntilServing(`${apiUrl}/health`, isRunning))) {
    return;
  }
  if (LAN_ADDRESS !== undefined) {
    forwardApiFromLan(LAN_ADDRESS);
  }
  startProcess('react-native', [
    'start',
    '--no-interactive',
    '--host',
    LAN_ADDRESS ?? LOOPBACK,
    '--port',
    METRO_PORT,
  ]);
  startProcess('vite', [
    '--config',
    'dev/preview/vite.config.mts',
    '--logLevel',
    'warn',
  ]);
  if (
    (await waitUntilServing(previewUrl, isRunning)) &&
    (await waitUntilServing(`${metroUrl}/status`, isRunning))
  ) {
    await printSummary();
  }
}

startAll().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  stopAll(1);
});
