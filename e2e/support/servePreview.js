import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-static';
import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment.mjs';

/**
 * Playwright's global setup. Exports the browser preview to a temporary directory and serves it on
 * a free port, unless PREVIEW_URL names one that is already running, such as `npm run dev`'s.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'swagat-preview-'));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: new URL('../../dev', import.meta.url),
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const serveFile = serveStatic(outputDirectory);
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return function stopPreview() {
    server.close().closeAllConnections();
    rmSync(outputDirectory, { recursive: true });
  };
}
