import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './environment';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY [TEST_FILE…]');
  process.exit(2);
}

// Each `checkScreen` call of the end-to-end tests saves its screenshots when SCREENSHOT_DIRECTORY is set.
const { status } = spawnSync('npx', ['playwright', 'test', ...playwrightArguments], {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory) },
  stdio: 'inherit',
});
process.exit(status ?? 1);
