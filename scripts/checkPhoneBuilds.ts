// Runs the steps of the iOS and Android release builds that need no SDK, and checks their output.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './devServer';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/phone');
const API_URL = 'https://api.crewpin.example';
const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE =
  /^(dev|e2e|scripts|test)\/|^src\/.*\.test\.|node_modules\/react-(native-web|dom)\//;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, null | object> }>
  >;
}

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, CREWPIN_API_URL: API_URL },
    maxBuffer: Infinity,
  });
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName)).some(
    (name) => name.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(
    runCommand('react-native', ['config']),
  ) as AutolinkingConfig;
  const { dependencies } = readJson(
    path.join(PROJECT_ROOT, 'package.json'),
  ) as { dependencies: object };
  const nativePackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(
      (name) => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinked.length > 0) {
      throw new Error(
        `autolinking on ${platform} misses ${unlinked.join(', ')}`,
      );
    }
  }
  console.log(
    `autolinking: ${nativePackages.length} native libraries on both platforms`,
  );
}

function checkCodegen(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    directory,
  ]);
  const headerCount = existsSync(directory)
    ? readdirSync(directory, { encoding: 'utf8', recursive: true }).filter(
        (name) => name.endsWith('.h'),
      ).length
    : 0;
  if (headerCount === 0) {
    throw new Error(`codegen for ${platform} wrote no header to ${directory}`);
  }
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  // Release builds leave minification to hermesc.
  runCommand('react-native', [
    'bundle',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `assets-${platform}`)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundleContent(bundlePath: string): void {
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  const modules = sources.map((source) => path.relative(PROJECT_ROOT, source));
  // Without this check, a change in the form of source paths would let every module pass.
  if (!modules.includes('src/App.tsx')) {
    throw new Error(
      `the source map of ${bundlePath} does not list src/App.tsx`,
    );
  }
  const forbiddenModules = modules.filter((module) =>
    FORBIDDEN_SOURCE.test(module),
  );
  if (forbiddenModules.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenModules.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error(
      `${bundlePath} does not contain the value of CREWPIN_API_URL`,
    );
  }
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const hermesc = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform] ?? '',
  );
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkBundleContent(bundlePath);
  checkBytecode(platform, bundlePath);
}
