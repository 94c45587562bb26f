import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnExpo } from '@guzhi/dev/expoCli.js';
import { serveOnLoopback } from '@guzhi/dev/server/network.js';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// A development bundle, because React logs faults such as a duplicate key only there. By default,
// Metro uses one core of a two-core machine.
const EXPORT_OPTIONS = ['--platform', 'web', '--dev', '--max-workers', '2'];

const exportPreview = async (outputDirectory) => {
  const args = ['export', ...EXPORT_OPTIONS, '--output-dir', outputDirectory];
  const [exitCode] = await once(spawnExpo('dev', args, { stdout: 'ignore' }), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
};

/** Exports and serves the preview, and publishes its address. Resolves to its stop function. */
export const servePreview = async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'guzhi-preview-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  await exportPreview(outputDirectory);

  const preview = await serveOnLoopback(new Hono().use(serveStatic({ root: outputDirectory })));
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
};
