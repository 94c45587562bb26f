// The .mjs extension keeps Jest from compiling this file and its imports for React Native.
import { startServerProcess } from '../../support/startServerProcess.js';

export default async function startAcceptanceServer() {
  const { env, stop } = await startServerProcess({ hasSampleContent: false });
  Object.assign(process.env, env);
  globalThis.stopServerProcess = stop;
}
