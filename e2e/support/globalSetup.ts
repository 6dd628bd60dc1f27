import path from 'node:path';

import { buildDevServer, PROJECT_ROOT } from '../../scripts/devServer';

/** Builds the server and the preview once, and serves the preview. Workers inherit the variables. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  process.env.E2E_SERVER_EXECUTABLE = buildDevServer();

  const vite = await import('vite');
  const config = {
    configFile: path.join(PROJECT_ROOT, 'dev/preview/vite.config.mts'),
    logLevel: 'warn',
  } as const;
  await vite.build(config);
  const previewServer = await vite.preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls?.local[0];

  return () => previewServer.close();
}
