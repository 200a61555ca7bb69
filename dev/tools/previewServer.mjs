import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { probePort } from './ports.mjs';

/** Builds the preview into a temporary directory and serves it on a free loopback port. */
export async function startBuiltPreview() {
  const outDir = mkdtempSync(join(tmpdir(), 'stridehold-preview-'));
  const config = {
    configFile: 'dev/vite.config.mjs',
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
    preview: { port: await probePort() },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: `http://127.0.0.1:${config.preview.port}`,
    async stop() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
