// The release entry point. Debug builds start from dev/index.ts.
import { parseReleaseApiUrl } from './src/data/releaseApiUrl';
import { createNativeServices } from './src/platform/native';
import { registerApp } from './src/registerApp';

registerApp({
  connection: { baseUrl: parseReleaseApiUrl(process.env.CREWPIN_API_URL) },
  services: createNativeServices(),
});
