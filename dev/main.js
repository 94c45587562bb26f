import { runCommand } from '@guzhi/server/src/runCommand.js';

import { checkNode, checkPostgres } from './prerequisites.js';
import { TEST_LOGINS } from './sampleContent/memberProfiles.js';
import { compilePreview } from './server/compilePreview.js';
import { createDevToolsApp } from './server/createDevToolsApp.js';
import { findFreePort, LOOPBACK_ADDRESS, serveOnLoopback } from './server/network.js';
import { startDevelopmentServer } from './server/startDevelopmentServer.js';
import { startMetro } from './server/startMetro.js';
import { waitForStopRequest } from './server/waitForStopRequest.js';

const PREFERRED_PHONE_PORT = 8081;
const PREFERRED_PREVIEW_PORT = 8082;

const printAddresses = ({ publicUrl, previewUrl, phonePort }) =>
  console.log(`
Guzhi is running. Ctrl-C stops it.

  Preview      ${previewUrl}
  API          ${publicUrl}
  Phone        On this network, open the development build (docs/development.md)
               and connect it to http://${new URL(publicUrl).hostname}:${phonePort}
  Test logins  ${TEST_LOGINS.map(({ email }) => email).join(', ')}

Sign-in codes are printed here.
`);

await runCommand(async () => {
  await checkNode();
  await checkPostgres();

  const server = await startDevelopmentServer();
  const { publicUrl } = server.config;
  const phonePort = await findFreePort(PREFERRED_PHONE_PORT);
  const previewPort = await findFreePort(PREFERRED_PREVIEW_PORT);
  const previewUrl = `http://localhost:${previewPort}`;
  const previewOrigins = [previewUrl, `http://${LOOPBACK_ADDRESS}:${previewPort}`];
  const devTools = await serveOnLoopback(createDevToolsApp(server, previewOrigins));

  console.log('Compiling the preview…');
  const bundlers = [
    startMetro('mobile', {
      port: phonePort,
      flags: ['--dev-client'],
      env: {
        EXPO_PUBLIC_API_URL: publicUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(publicUrl).hostname,
      },
    }),
    startMetro('dev', {
      port: previewPort,
      flags: ['--localhost'],
      env: { EXPO_PUBLIC_API_URL: server.baseUrl, EXPO_PUBLIC_DEV_TOOLS_URL: devTools.url },
      // It repeats the browser's console, which would bury the sign-in codes.
      stdout: 'ignore',
    }),
  ];
  Promise.all(bundlers.map((bundler) => bundler.waitUntilListening()))
    .then(() => compilePreview(previewUrl))
    .then(() => printAddresses({ publicUrl, previewUrl, phonePort }))
    .catch((error) => console.error(`${previewUrl} was not compiled: ${error.message}`));

  process.exitCode = await Promise.race([
    waitForStopRequest().then(() => 0),
    ...bundlers.map((bundler) => bundler.exitCode),
  ]);
  devTools.stop();
  await Promise.all([server.stop(), ...bundlers.map((bundler) => bundler.stop())]);
});
