import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv, promisify } from 'node:util';
import which from 'which';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** For `beforeAll`: with a cold Go build cache, the build takes minutes. */
export const GO_SERVER_START_TIMEOUT_MS = 400_000;

export interface GoServer {
  url: string;
  databaseUrl: string;
  /** Sends SIGKILL to the server process. */
  kill(): Promise<void>;
  /** Starts a killed server again, on the same port and database. */
  restart(): Promise<void>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** `process.loadEnvFile` has no effect on the copy of `process.env` that Jest gives a test. */
function readEnvironment(): NodeJS.ProcessEnv {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  return { ...(existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {}), ...process.env };
}

/** Resolves to the first match of `pattern` in the output, or rejects with stderr if the process ends before. */
function waitForOutput(child: ChildProcessWithoutNullStreams, pattern: RegExp): Promise<string> {
  let errorOutput = '';
  child.stderr.on('data', (data) => (errorOutput += data));
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = pattern.exec(line);
      if (match) resolve(match[0]);
    });
    child.on('error', reject);
    child.on('close', () => reject(new Error(`${path.basename(child.spawnfile)} ended: ${errorOutput}`)));
  });
}

/** Builds `server/dev` and runs it on a free loopback port, with a temporary database. Requires Go and PostgreSQL. */
export async function startGoServer(): Promise<GoServer> {
  if (!which.sync('go', { nothrow: true })) throw new Error('Go is not on PATH. These tests build and run server/dev.');
  const env = readEnvironment();
  const binaryDirectory = mkdtempSync(path.join(tmpdir(), 'wegbuch-server-'));
  const buildArguments = ['-C', path.join(PROJECT_DIRECTORY, 'server'), 'build', '-o', binaryDirectory];
  let databaseProcess: ChildProcessWithoutNullStreams | undefined;
  let serverProcess: ChildProcessWithoutNullStreams | undefined;

  function launchServer(databaseUrl: string, port: string): Promise<string> {
    const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: port, REDIS_URL: '' };
    serverProcess = spawn(path.join(binaryDirectory, 'dev'), { env: { ...env, ...settings } });
    return waitForOutput(serverProcess, /http:\/\/\S+/);
  }

  async function kill(): Promise<void> {
    if (serverProcess?.kill('SIGKILL')) await once(serverProcess, 'close');
  }

  async function stop(): Promise<void> {
    await kill();
    if (databaseProcess?.exitCode === null) {
      databaseProcess.stdin.end();
      await once(databaseProcess, 'close');
    }
    rmSync(binaryDirectory, { recursive: true });
  }

  try {
    await promisify(execFile)('go', [...buildArguments, './dev', './dev/tempdb'], { env });
    databaseProcess = spawn(path.join(binaryDirectory, 'tempdb'), { env });
    const databaseUrl = await waitForOutput(databaseProcess, /^postgres.*/);
    const url = await launchServer(databaseUrl, '0');
    return {
      url,
      databaseUrl,
      kill,
      async restart() {
        await launchServer(databaseUrl, new URL(url).port);
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
