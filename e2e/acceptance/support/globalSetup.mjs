// The .mjs extension keeps Jest from compiling this file and its imports for React Native.
import { startServerProcess } from '../../support/startServerProcess.js';

export default async function startAcceptanceServer() {
  globalThis.stopServerProcess = await startServerProcess({ hasSampleContent: false });
}
