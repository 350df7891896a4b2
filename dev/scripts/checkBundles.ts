import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_OFFLINE_VARIABLES, PROJECT_DIRECTORY } from './environment';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|node_modules\/(sql\.js|react-native-web)\//;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no Linux build for Arm, and the source maps do not depend on it.
  const exportArguments = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...platformArguments, ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: 'https://api.wegbuch.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readSourceMap(outputDirectory: string, platform: string): SourceMap {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`No source map in ${bundleDirectory}`);
  return JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'));
}

function checkSourceMap({ sources, sourcesContent }: SourceMap, platform: string): void {
  if (!sources.includes('/src/App.tsx')) throw new Error(`The ${platform} bundle lacks /src/App.tsx`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains dev code: ${devSources.join(', ')}`);
  // A Metro process that starts during the export empties NativeWind's style cache.
  const styles = sourcesContent[sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`))];
  if (!styles?.includes('flex-row')) throw new Error(`The ${platform} bundle lacks the NativeWind styles`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wegbuch-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkSourceMap(readSourceMap(outputDirectory, platform), platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
