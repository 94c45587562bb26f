import { checkChromium, checkFfmpeg, checkNode, checkPostgres } from './prerequisites.js';

for (const check of [checkNode, checkPostgres, checkChromium, checkFfmpeg]) {
  await check().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
