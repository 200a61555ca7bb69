// Starts the API server, a local mail inbox, Metro and the browser preview, all on loopback.
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { concurrently } from 'concurrently';
import { probePort } from '../dev/tools/ports.mjs';

const HOST = '127.0.0.1';
const SERVER_PATH = resolve('build/dev-server');
const DEFAULT_PORTS = {
  API_PORT: 8080,
  PREVIEW_PORT: 5173,
  METRO_PORT: 8081,
  SMTP_PORT: 1025,
  INBOX_PORT: 1080,
};

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function readFreePorts() {
  const ports = {};
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(process.env[name] ?? defaultPort);
    ports[name] = await probePort(port).catch(() =>
      exitWithMessage(`Port ${port} is in use: stop the program that holds it, or set ${name}.`),
    );
  }
  return ports;
}

function compileServer() {
  console.log('Compiling the server (a few minutes the first time)…');
  const goArguments = ['-C', 'server', 'build', '-o', SERVER_PATH, './dev/server'];
  const { error, status } = spawnSync('go', goArguments, { stdio: 'inherit' });
  if (error) {
    exitWithMessage('Go is not on PATH: install Go 1.26 and a C compiler.');
  }
  if (status !== 0) {
    exitWithMessage('The server did not compile. It needs Go 1.26 and a C compiler.');
  }
}

const ports = await readFreePorts();
compileServer();

const previewUrl = `http://${HOST}:${ports.PREVIEW_PORT}`;
const { commands, result } = concurrently(
  [
    {
      name: 'api',
      command: JSON.stringify(SERVER_PATH),
      env: { PREVIEW_ORIGIN: `${previewUrl},http://localhost:${ports.PREVIEW_PORT}` },
    },
    {
      name: 'inbox',
      command: `maildev --silent --ip ${HOST} --smtp ${ports.SMTP_PORT} --web-ip ${HOST} --web ${ports.INBOX_PORT}`,
    },
    {
      name: 'metro',
      command: `react-native start --host ${HOST} --port ${ports.METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mjs --port ${ports.PREVIEW_PORT} --logLevel warn`,
      env: { VITE_API_URL: `http://${HOST}:${ports.API_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], hide: ['metro'] },
);

commands[0].stdout.subscribe(output => {
  if (output.includes('listening on')) {
    console.log(`
  App preview    ${previewUrl}
  State gallery  ${previewUrl}/gallery.html
  Mail inbox     http://${HOST}:${ports.INBOX_PORT}
  Metro          http://${HOST}:${ports.METRO_PORT}

  Test logins, each with the password "stridehold":
    new@stridehold.test      starts at onboarding
    free@stridehold.test     in the free first month
    premium@stridehold.test  training for a 10 km race
    rival@stridehold.test    competes for their cells

  Ctrl-C stops everything.
`);
  }
});
commands[2].stderr.subscribe(output => process.stderr.write(output));

await result.catch(() => {
  // Each command has already printed why it stopped.
  process.exitCode = 1;
});
