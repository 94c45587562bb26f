import { openSync } from 'node:fs';
import { devNull } from 'node:os';

import { expect, onTestFinished, test } from 'vitest';

import { createBufferedOutput, createLogger } from './logger.js';

test('a log that cannot be written throws no error', () => {
  const output = createBufferedOutput(openSync(devNull, 'r'));
  onTestFinished(() => output.destroy());
  createLogger('info', output).info('request');

  expect(() => output.flush()).not.toThrow();
});
