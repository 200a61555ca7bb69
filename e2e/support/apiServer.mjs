import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { createInterface } from 'node:readline';
import pg from 'pg';

const BASE_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';
// A Sunday. Plans and seasons follow the calendar, so results must not depend on today's date.
const CLOCK_START = '2026-01-11T12:00:00Z';

function buildDatabaseUrl(databaseName) {
  const url = new URL(BASE_DATABASE_URL);
  url.pathname = databaseName;
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function dropDatabase(databaseName) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function readListeningUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return url;
    }
  }
  throw new Error('The API server exited before it listened; its output is above.');
}

/** Starts the dev server on a free port, with a new database that `stop` drops. */
export async function startApiServer(smtpPort) {
  const databaseName = `stridehold_e2e_${randomUUID().replaceAll('-', '')}`;
  const serverProcess = spawn(process.env.API_SERVER_PATH, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      API_PORT: '0',
      CLOCK_START,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      PREVIEW_ORIGIN: process.env.PREVIEW_URL,
      SEED_DEMO: 'false',
      SMTP_PORT: String(smtpPort),
    },
  });
  const exit = once(serverProcess, 'exit');

  return {
    url: await readListeningUrl(serverProcess),
    async stop() {
      serverProcess.kill('SIGKILL');
      await exit;
      await dropDatabase(databaseName);
    },
  };
}
