import { startServerProcess } from '../../support/startServerProcess.js';
import { servePreview } from './servePreview.js';

// An account stores its language, so workers cannot share the sample members of one server.
export default async function startServersAndPreview({ workers }) {
  const [stopPreview, ...servers] = await Promise.all([
    servePreview(),
    ...Array.from({ length: workers }, () => startServerProcess({ hasSampleContent: true })),
  ]);
  process.env.E2E_WORKER_ENVS = JSON.stringify(servers.map(({ env }) => env));
  return () => Promise.all([stopPreview(), ...servers.map(({ stop }) => stop())]);
}
