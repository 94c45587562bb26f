import { startServerProcess } from '../../support/startServerProcess.js';
import { servePreview } from './servePreview.js';

export default async function startServerAndPreview() {
  const stopFunctions = await Promise.all([
    startServerProcess({ hasSampleContent: true }),
    servePreview(),
  ]);
  return () => Promise.all(stopFunctions.map((stop) => stop()));
}
