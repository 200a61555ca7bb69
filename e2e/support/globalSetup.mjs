import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { startBuiltPreview } from '../../dev/tools/previewServer.mjs';

/** Builds the preview and the dev server once. The workers find both through the environment. */
export default async function setUpEndToEndTests() {
  process.env.API_SERVER_PATH = resolve('build/e2e-server');
  const goArguments = ['-C', 'server', 'build', '-o', process.env.API_SERVER_PATH, './dev/server'];
  await promisify(execFile)('go', goArguments);

  const preview = await startBuiltPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
